import type { RoofPlane } from '../../../models/Frame';
import type { LumberSize, Stock } from '../../../models/Member';
import { movePoint } from '../../geometry';
import { getRoofPoint } from './roofPlane';
import { placeStock } from './stock';

interface RidgePlacement extends LumberSize {
  /** Level, from the wall to the center of the stock. */
  run: number;
  /** The wall positions of its square ends. */
  start: number;
  end: number;
}

/**
 * A ridge or ledger parallel to the wall, with the top of its right face in the roof plane. With no
 * thickness it is no member, but still gives the plane where the rafters meet.
 */
export function placeRidge(roofPlane: RoofPlane, placement: RidgePlacement): Stock {
  const { run, start, end, thickness, depth } = placement;
  const getCenter = (position: number) =>
    movePoint(
      getRoofPoint(roofPlane, position, run - thickness / 2),
      roofPlane.inward,
      thickness / 2,
    );
  return placeStock({ from: getCenter(start), to: getCenter(end), thickness, depth });
}
