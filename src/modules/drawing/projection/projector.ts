import type { Size } from '../../../models/FigureLayout';
import type { Camera, Magnification } from '../../../models/FrameView';
import type { Point, Vector3 } from '../../../models/Geometry';
import { cosDegrees, getDotProduct, scaleVector, sinDegrees } from '../../geometry';

export const DEFAULT_CAMERA: Camera = { azimuth: 27, elevation: 40 };
export const NO_MAGNIFICATION: Magnification = { zoom: 1, pan: { x: 0, y: 0 } };

const EDGE_PADDING = 14;

/** The part of a plane facing the camera that is fitted to the viewport, in inches. */
export interface FrameExtent extends Size {
  center: Vector3;
}

export interface Projector {
  /** Unit vectors. */
  toCamera: Vector3;
  right: Vector3;
  /** Points on the screen for each inch. */
  scale: number;
  projectPoint: (point: Vector3) => Point;
}

/** Unit vectors toward the camera, and along the screen's x and y. */
export function getCameraAxes({ azimuth, elevation }: Camera) {
  const right = { x: cosDegrees(azimuth), y: sinDegrees(azimuth), z: 0 };
  const sine = sinDegrees(elevation);
  const cosine = cosDegrees(elevation);
  const toCamera = { x: right.y * cosine, y: -right.x * cosine, z: sine };
  const down = { x: right.y * sine, y: -right.x * sine, z: -cosine };
  return { toCamera, right, down };
}

export function createProjector(
  extent: FrameExtent,
  viewport: Size,
  camera: Camera,
  { zoom, pan }: Magnification = NO_MAGNIFICATION,
): Projector {
  const fitScale = Math.min(
    (viewport.width - 2 * EDGE_PADDING) / extent.width,
    (viewport.height - 2 * EDGE_PADDING) / extent.height,
  );
  const scale = Math.max(0, fitScale) * zoom;
  const { toCamera, right, down } = getCameraAxes(camera);

  const { x: rightX, y: rightY } = scaleVector(right, scale);
  const { x: downX, y: downY, z: downZ } = scaleVector(down, scale);
  const originX = viewport.width / 2 + pan.x - getDotProduct(right, extent.center) * scale;
  const originY = viewport.height / 2 + pan.y - getDotProduct(down, extent.center) * scale;
  return {
    toCamera,
    right,
    scale,
    projectPoint: ({ x, y, z }) => ({
      x: originX + x * rightX + y * rightY,
      y: originY + x * downX + y * downY + z * downZ,
    }),
  };
}
