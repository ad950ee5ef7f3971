import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Plane, Point } from '../../../models/Geometry';
import type { Cheek, EndCut, Stock } from '../../../models/Member';
import { asinDegrees, atan2Degrees, clipPolygon, createRectangle } from '../../geometry';
import { getStation, toLocalPlane } from './localPlanes';
import type { End } from './stock';

/** A component of a unit normal that is below this is rounding error. */
const NORMAL_TOLERANCE = 1e-9;

/** A cut that removes wood, in local coordinates. */
export interface Facet {
  plane: Plane;
  /** The part of the cross section that it cuts: x is local y, and y is local z. */
  region: Point[];
}

/** The cuts of one end that reach the wood, from left to right. */
export function listFacets(stock: Stock, end: End): Facet[] {
  const planes = stock[end].map((plane) => toLocalPlane(stock, plane));
  const section = createRectangle(-stock.thickness / 2, -stock.depth, stock.thickness / 2, 0);
  // Each cut as the reach that it allows: `offset - x × local y - y × local z`.
  const limits = planes.map((plane) => {
    const scale = 1 / Math.abs(plane.normal.x);
    const { y, z } = plane.normal;
    return { plane, x: y * scale, y: z * scale, offset: plane.offset * scale };
  });
  return limits
    .map((limit) => ({
      plane: limit.plane,
      region: clipPolygon(
        section,
        limits
          .filter((other) => other !== limit)
          .map((other) => ({
            x: other.x - limit.x,
            y: other.y - limit.y,
            offset: other.offset - limit.offset,
          })),
      ),
    }))
    .filter(({ region }) => region.length > 0)
    .sort((first, second) => second.plane.normal.y - first.plane.normal.y);
}

/** The point of the top edge that reaches farthest at `end`. A flat's is at its middle. */
export function findLongPoint(facets: Facet[], end: End): { station: number; sideOffset: number } {
  const sign = end === 'head' ? 1 : -1;
  let longPoint = { station: -sign * Infinity, minOffset: 0, maxOffset: 0 };
  for (const { plane, region } of facets) {
    for (const { x: sideOffset, y: height } of region) {
      if (height < -LENGTH_TOLERANCE) continue;
      const station = getStation(plane, sideOffset, 0);
      const gain = sign * (station - longPoint.station);
      if (gain > LENGTH_TOLERANCE) {
        longPoint = { station, minOffset: sideOffset, maxOffset: sideOffset };
      } else if (gain > -LENGTH_TOLERANCE) {
        longPoint.minOffset = Math.min(longPoint.minOffset, sideOffset);
        longPoint.maxOffset = Math.max(longPoint.maxOffset, sideOffset);
      }
    }
  }
  return {
    station: longPoint.station,
    sideOffset: (longPoint.minOffset + longPoint.maxOffset) / 2,
  };
}

function classifyLine(stock: Stock, { normal }: Plane): Cheek['line'] {
  if (Math.abs(normal.z) < NORMAL_TOLERANCE) return 'square';
  const isZero = (value: number) => Math.abs(value) < NORMAL_TOLERANCE;
  if (isZero(normal.x * stock.axis.z + normal.z * stock.up.z)) return 'plumb';
  return isZero(normal.x * stock.up.z - normal.z * stock.axis.z) ? 'level' : 'sloped';
}

export function measureCheek(stock: Stock, { plane }: Facet): Cheek {
  const { x, y, z } = plane.normal;
  const isBeveled = Math.abs(y) > NORMAL_TOLERANCE;
  const cheek: Cheek = {
    line: classifyLine(stock, plane),
    miterAngle: atan2Degrees(Math.abs(z), Math.abs(x)),
    sawBevelAngle: isBeveled ? asinDegrees(Math.min(1, Math.abs(y))) : 0,
    sideCutAngle: isBeveled ? atan2Degrees(Math.abs(x), Math.abs(y)) : 90,
  };
  if (isBeveled) cheek.shortFace = y > 0 ? 'left' : 'right';
  return cheek;
}

/** Undefined unless the end has both a plumb cut and a level cut. */
export function measureLevelCutDrops(stock: Stock, facets: Facet[]): EndCut['levelCutDrops'] {
  const findCut = (line: Cheek['line']) =>
    facets.find(({ plane }) => classifyLine(stock, plane) === line)?.plane;
  const plumbCut = findCut('plumb');
  const levelCut = plumbCut && findCut('level');
  if (!plumbCut || !levelCut) return undefined;
  const measureDrop = (sideOffset: number) => {
    const getGap = (height: number) =>
      getStation(levelCut, sideOffset, height) - getStation(plumbCut, sideOffset, height);
    const height = getGap(0) / (getGap(0) - getGap(1));
    return (
      (-height * Math.hypot(plumbCut.normal.x, plumbCut.normal.z)) / Math.abs(plumbCut.normal.x)
    );
  };
  return { left: measureDrop(stock.thickness / 2), right: measureDrop(-stock.thickness / 2) };
}
