import { PaintStyle, Skia, type SkPaint, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

export function createFillPaint(color: string, opacity = 1): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

export function createStrokePaint(color: string, width: number, opacity = 1): SkPaint {
  const paint = createFillPaint(color, opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}
