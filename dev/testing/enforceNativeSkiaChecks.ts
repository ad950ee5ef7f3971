import { type SkCanvas, Skia } from '@shopify/react-native-skia';

/** Makes CanvasKit throw on the arguments that only Skia's native bindings reject. */
export function enforceNativeSkiaChecks(): void {
  const canvasPrototype: SkCanvas = Object.getPrototypeOf(Skia.PictureRecorder().beginRecording());
  const { drawPoints } = canvasPrototype;
  canvasPrototype.drawPoints = function (mode, points, paint) {
    if (points.length === 0) throw new Error('Points array must not be empty');
    drawPoints.call(this, mode, points, paint);
  };

  const parsePath = Skia.Path.MakeFromSVGString.bind(Skia.Path);
  Skia.Path.MakeFromSVGString = (pathData) => {
    const path = parsePath(pathData);
    if (!path) throw new Error('Could not parse Svg path');
    return path;
  };
}
