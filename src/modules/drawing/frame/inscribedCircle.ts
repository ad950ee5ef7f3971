import type { Shape } from '../../../models/Drawing';
import { listPolygonCorners } from '../../geometry';

const CIRCLE_SEGMENTS = 48;

/**
 * A polygon with an odd `sideCount` has a corner opposite each side, so its width across flats is
 * shown on the circle inside it. An even one needs none.
 */
export function drawInscribedCircle(sideCount: number, apothem: number): Shape[] {
  if (sideCount % 2 === 0) return [];
  return [{ role: 'guide', isClosed: true, points: listPolygonCorners(CIRCLE_SEGMENTS, apothem) }];
}
