import type { Camera } from '../../../models/FrameView';
import type { Solid, Vector3 } from '../../../models/Geometry';
import { cosDegrees, movePoint, scaleVector, sinDegrees } from '../../geometry';
import { DEFAULT_CAMERA, type FrameExtent, getCameraAxes } from './projector';

export function isFiniteSolid({ vertices }: Solid): boolean {
  return vertices.every(({ x, y, z }) => Number.isFinite(x + y + z));
}

function measureAlong(solids: Solid[], axis: Vector3): { middle: number; length: number } {
  let min = Infinity;
  let max = -Infinity;
  for (const { vertices } of solids) {
    for (const { x, y, z } of vertices) {
      const distance = x * axis.x + y * axis.y + z * axis.z;
      if (distance < min) min = distance;
      if (distance > max) max = distance;
    }
  }
  return { middle: (min + max) / 2, length: max - min };
}

/** The tightest extent, for a camera that does not move. */
export function measureFixedFrame(solids: Solid[], camera: Camera): FrameExtent {
  const { right, down } = getCameraAxes(camera);
  const horizontal = measureAlong(solids, right);
  const vertical = measureAlong(solids, down);
  const center = movePoint(scaleVector(right, horizontal.middle), down, vertical.middle);
  return { center, width: horizontal.length, height: vertical.length };
}

/** Holds for every azimuth at the default elevation, so the frame keeps its size while it turns. */
export function measureRotatingFrame(solids: Solid[]): FrameExtent {
  const centerX = measureAlong(solids, { x: 1, y: 0, z: 0 }).middle;
  const centerY = measureAlong(solids, { x: 0, y: 1, z: 0 }).middle;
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
