import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Point } from '../../../models/Geometry';
import type { PieceOutlines } from '../../../models/Member';

interface Interval {
  start: number;
  end: number;
}

export interface Shortening {
  /** Moves a point of the whole piece to its position in the shortened one. */
  movePoint: (point: Point) => Point;
  /** The x, in the shortened piece, of each break where length was taken out. */
  breaks: number[];
}

function listEdges(polygon: Point[]): [Point, Point][] {
  return polygon.map((point, index) => [polygon.at(index - 1) ?? point, point]);
}

/** The stretches of x that hold a cut or a mark, and so must keep their true shape. */
function listCutIntervals(outlines: PieceOutlines): Interval[] {
  const { face, topEdge, shortPointLines, heelLine } = outlines;
  return [
    ...listEdges(face),
    ...listEdges(topEdge),
    ...shortPointLines,
    ...(heelLine ? [heelLine] : []),
  ]
    .filter(([from, to]) => Math.abs(from.y - to.y) > LENGTH_TOLERANCE)
    .map(([from, to]) => ({ start: Math.min(from.x, to.x), end: Math.max(from.x, to.x) }))
    .sort((first, second) => first.start - second.start);
}

function listLongGaps(intervals: Interval[], maxGap: number): Interval[] {
  const gaps: Interval[] = [];
  let reach = intervals[0]?.end ?? 0;
  for (const { start, end } of intervals) {
    if (start - reach > maxGap) gaps.push({ start: reach, end: start });
    reach = Math.max(reach, end);
  }
  return gaps;
}

/** Shortens each plain stretch of a piece to `maxGap`, so that its cuts can be drawn large and true. */
export function shortenPiece(outlines: PieceOutlines, maxGap: number): Shortening {
  const gaps = listLongGaps(listCutIntervals(outlines), maxGap);
  const moveX = (x: number) =>
    gaps.reduce((movedX, { start, end }) => {
      const fractionPassed = Math.min(1, Math.max(0, (x - start) / (end - start)));
      return movedX - fractionPassed * (end - start - maxGap);
    }, x);
  return {
    movePoint: ({ x, y }) => ({ x: moveX(x), y }),
    breaks: gaps.map(({ start, end }) => moveX((start + end) / 2)),
  };
}
