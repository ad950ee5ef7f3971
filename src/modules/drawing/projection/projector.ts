import type { Size } from '../../../models/FigureLayout';
import type { Camera, Magnification } from '../../../models/FrameView';
import type { Point, Solid, Vector3 } from '../../../models/Geometry';
import { cosDegrees, dotProduct, scaleVector, sinDegrees } from '../../geometry';

export const DEFAULT_CAMERA: Camera = { azimuth: 30, elevation: 34 };
export const NO_MAGNIFICATION: Magnification = { zoom: 1, pan: { x: 0, y: 0 } };

const EDGE_PADDING = 14;

/** What a frame covers, in inches, through a full turn at the default elevation. */
export interface FrameExtent extends Size {
  center: Vector3;
}

export interface Projector {
  /** Unit vectors. */
  toCamera: Vector3;
  right: Vector3;
  project: (point: Vector3) => Point;
}

export function isFiniteSolid({ vertices }: Solid): boolean {
  return vertices.every(({ x, y, z }) => Number.isFinite(x + y + z));
}

/** The extent holds for every azimuth, so the frame keeps its size while it turns. */
export function measureFrame(solids: Solid[]): FrameExtent {
  let [minX, maxX, minY, maxY] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { vertices } of solids) {
    for (const { x, y } of vertices) {
      if (x < minX) minX = x;
      if (x > maxX) maxX = x;
      if (y < minY) minY = y;
      if (y > maxY) maxY = y;
    }
  }
  const centerX = (minX + maxX) / 2;
  const centerY = (minY + maxY) / 2;
  const sine = sinDegrees(DEFAULT_CAMERA.elevation);
  const cosine = cosDegrees(DEFAULT_CAMERA.elevation);
  let [maxRadius, bottom, top] = [0, Infinity, -Infinity];
  for (const { vertices } of solids) {
    for (const { x, y, z } of vertices) {
      const radius = Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2);
      if (radius > maxRadius) maxRadius = radius;
      if (z * cosine - radius * sine < bottom) bottom = z * cosine - radius * sine;
      if (z * cosine + radius * sine > top) top = z * cosine + radius * sine;
    }
  }
  const center = { x: centerX, y: centerY, z: (top + bottom) / 2 / cosine };
  return { center, width: 2 * maxRadius, height: top - bottom };
}

export function createProjector(
  extent: FrameExtent,
  viewport: Size,
  { azimuth, elevation }: Camera,
  { zoom, pan }: Magnification = NO_MAGNIFICATION,
): Projector {
  const fitScale = Math.min(
    (viewport.width - 2 * EDGE_PADDING) / extent.width,
    (viewport.height - 2 * EDGE_PADDING) / extent.height,
  );
  const scale = Math.max(0, fitScale) * zoom;
  const right = { x: cosDegrees(azimuth), y: sinDegrees(azimuth), z: 0 };
  const sine = sinDegrees(elevation);
  const cosine = cosDegrees(elevation);
  const toCamera = { x: right.y * cosine, y: -right.x * cosine, z: sine };
  const down = { x: right.y * sine, y: -right.x * sine, z: -cosine };

  const { x: rightX, y: rightY } = scaleVector(right, scale);
  const { x: downX, y: downY, z: downZ } = scaleVector(down, scale);
  const originX = viewport.width / 2 + pan.x - dotProduct(right, extent.center) * scale;
  const originY = viewport.height / 2 + pan.y - dotProduct(down, extent.center) * scale;
  return {
    toCamera,
    right,
    project: ({ x, y, z }) => ({
      x: originX + x * rightX + y * rightY,
      y: originY + x * downX + y * downY + z * downZ,
    }),
  };
}
