import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Plane, Point } from '../../../models/Geometry';
import type { Member, PieceOutlines } from '../../../models/Member';
import { clipPolygon, createRectangle, type HalfPlane } from '../../geometry';
import { getStation, getStationBounds } from './localPlanes';
import type { Facet } from './measureEnd';

type Line = [Point, Point];

/** Bounds the side view of local `planes`: each cut's longer face, and the edge between two cuts. */
function listSilhouetteLimits(planes: Plane[], thickness: number): HalfPlane[] {
  const limits = planes.map(({ normal, offset }) => ({
    x: normal.x,
    y: normal.z,
    offset: offset + (Math.abs(normal.y) * thickness) / 2,
  }));
  for (const left of planes.filter(({ normal }) => normal.y > LENGTH_TOLERANCE)) {
    for (const right of planes.filter(({ normal }) => normal.y < -LENGTH_TOLERANCE)) {
      const leftWeight = -right.normal.y;
      const rightWeight = left.normal.y;
      limits.push({
        x: leftWeight * left.normal.x + rightWeight * right.normal.x,
        y: leftWeight * left.normal.z + rightWeight * right.normal.z,
        offset: leftWeight * left.offset + rightWeight * right.offset,
      });
    }
  }
  return limits;
}

function invertHalfPlane({ x, y, offset }: HalfPlane): HalfPlane {
  return { x: -x, y: -y, offset: -offset };
}

function isOnBoundary({ x, y, offset }: HalfPlane, point: Point): boolean {
  return Math.abs(x * point.x + y * point.y - offset) <= LENGTH_TOLERANCE;
}

/** Starts `polygon` at the end of its edge on the boundary of `halfPlane`, so that it ends there too. */
function openPolygon(polygon: Point[], halfPlane: HalfPlane): Point[] {
  const startIndex = polygon.findIndex(
    (point, index) =>
      isOnBoundary(halfPlane, point) && isOnBoundary(halfPlane, polygon.at(index - 1) ?? point),
  );
  return [...polygon.slice(startIndex), ...polygon.slice(0, startIndex)];
}

function cutBirdsmouth(member: Member, silhouette: Point[], plateHeight: number) {
  const { axis, up, origin, birdsmouth } = member;
  const height = origin.z - plateHeight;
  const aboveSeat = { x: -axis.z, y: -up.z, offset: height };
  const belowHeel = { x: up.z, y: -axis.z, offset: 0 };
  const aboveRip = { x: 0, y: -1, offset: birdsmouth?.tailDepth ?? member.depth };
  const body = clipPolygon(silhouette, [invertHalfPlane(belowHeel), aboveSeat]);
  const tail = clipPolygon(silhouette, [belowHeel, aboveRip]);

  const corner = { x: -height * axis.z, y: -height * up.z };
  const seatEnd = body.find(
    (point) => isOnBoundary(aboveSeat, point) && !isOnBoundary(belowHeel, point),
  );
  return {
    // The tail starts and the body ends at the top of the heel line, which is listed once.
    face: [...openPolygon(tail, belowHeel).slice(1), ...openPolygon(body, belowHeel)],
    heelLine: [{ x: 0, y: 0 }, corner] satisfies Line,
    seatLine: seatEnd && ([corner, seatEnd] satisfies Line),
  };
}

/** How far below the top edge the wood reaches on the plumb line through `station`. */
function getRemainingDepth({ birdsmouth, depth, origin, axis, up }: Member, station: number) {
  if (!birdsmouth) return depth;
  if (station < 0) return birdsmouth.tailDepth ?? depth;
  return (origin.z + station * axis.z - birdsmouth.plateHeight) * up.z;
}

function listShortPointLines(member: Member, facets: Facet[]): Line[] {
  const lines = facets.flatMap(({ plane, region }): Line[] => {
    const sideOffset = (Math.sign(plane.normal.y) * member.thickness) / 2;
    const heights = region
      .filter(({ x }) => Math.abs(x - sideOffset) <= LENGTH_TOLERANCE)
      .map(({ y }) => y);
    if (Math.abs(plane.normal.y) <= LENGTH_TOLERANCE || heights.length === 0) return [];
    const getPoint = (y: number) => ({ x: getStation(plane, sideOffset, y), y });
    const top = getPoint(Math.max(...heights));
    return [[top, getPoint(Math.max(Math.min(...heights), -getRemainingDepth(member, top.x)))]];
  });
  // The two cheeks of a symmetric end leave their lines directly behind one another.
  const findFirstAt = (x: number) => lines.find(([top]) => Math.abs(top.x - x) <= LENGTH_TOLERANCE);
  return lines.filter((line) => findFirstAt(line[0].x) === line);
}

/** Draws `member` from the `facets` of both ends, with x measured from `headStation`. */
export function buildOutlines(member: Member, facets: Facet[], headStation: number): PieceOutlines {
  const { thickness, depth, birdsmouth } = member;
  const planes = facets.map(({ plane }) => plane);
  const { start, end } = getStationBounds(member);
  const silhouette = clipPolygon(
    createRectangle(start, -depth, end, 0),
    listSilhouetteLimits(planes, thickness),
  );
  const topEdge = clipPolygon(
    createRectangle(start, -thickness / 2, end, thickness / 2),
    planes.map(({ normal, offset }) => ({ x: normal.x, y: normal.y, offset })),
  );
  const notched = birdsmouth && cutBirdsmouth(member, silhouette, birdsmouth.plateHeight);

  const shiftPoint = ({ x, y }: Point) => ({ x: x - headStation, y });
  const shiftLine = ([from, to]: Line): Line => [shiftPoint(from), shiftPoint(to)];
  return {
    face: (notched?.face ?? silhouette).map(shiftPoint),
    topEdge: topEdge.map(({ x, y }) => ({ x: x - headStation, y: y + thickness / 2 })),
    shortPointLines: listShortPointLines(member, facets).map(shiftLine),
    heelLine: notched && shiftLine(notched.heelLine),
    seatLine: notched?.seatLine && shiftLine(notched.seatLine),
  };
}
