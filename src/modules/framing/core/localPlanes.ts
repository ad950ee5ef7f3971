import type { Plane } from '../../../models/Geometry';
import type { Stock } from '../../../models/Member';
import { getDotProduct } from '../../geometry';

/**
 * Rewrites `plane` in the coordinates of `stock`: x along its axis from its origin, y toward its
 * left face, and z out of its top edge.
 */
export function toLocalPlane(stock: Stock, { normal, offset }: Plane): Plane {
  return {
    normal: {
      x: getDotProduct(normal, stock.axis),
      y: getDotProduct(normal, stock.across),
      z: getDotProduct(normal, stock.up),
    },
    offset: offset - getDotProduct(normal, stock.origin),
  };
}

/** The local x at which a local plane crosses the line through local `y` and `z`. */
export function getStation({ normal, offset }: Plane, y: number, z: number): number {
  return (offset - normal.y * y - normal.z * z) / normal.x;
}

/** A range of local x, in inches, that holds the whole of `stock` with room to spare. */
export function getStationBounds(stock: Stock): { start: number; end: number } {
  const getReach = (planes: Plane[]) =>
    Math.min(
      ...planes.map((plane) => {
        const { normal, offset } = toLocalPlane(stock, plane);
        const skew = Math.abs(normal.y) * stock.thickness + Math.abs(normal.z) * stock.depth;
        return (offset + skew) / Math.abs(normal.x);
      }),
    ) + 1;
  return { start: -getReach(stock.foot), end: getReach(stock.head) };
}
