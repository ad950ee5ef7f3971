import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Point } from '../../../models/Geometry';
import type { PieceOutlines } from '../../../models/Member';

/** In depths of the stock: how long the longest plain stretch is drawn, and any other. */
const MAX_BODY_DEPTHS = 5;
const MAX_TAIL_DEPTHS = 1.8;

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

function listGaps(intervals: Interval[]): Interval[] {
  const gaps: Interval[] = [];
  let reach = intervals[0]?.end ?? 0;
  for (const { start, end } of intervals) {
    if (start > reach) gaps.push({ start: reach, end: start });
    reach = Math.max(reach, end);
  }
  return gaps;
}

/** Shortens each plain stretch of a piece, so that its cuts can be drawn large and true. */
export function shortenPiece(outlines: PieceOutlines, depth: number): Shortening {
  const gaps = listGaps(listCutIntervals(outlines))
    .sort((first, second) => second.end - second.start - (first.end - first.start))
    .map(({ start, end }, index) => ({
      start,
      end,
      removedLength: end - start - depth * (index === 0 ? MAX_BODY_DEPTHS : MAX_TAIL_DEPTHS),
    }))
    .filter(({ removedLength }) => removedLength > 0);
  const moveX = (x: number) =>
    gaps.reduce((movedX, { start, end, removedLength }) => {
      const fractionPassed = Math.min(1, Math.max(0, (x - start) / (end - start)));
      return movedX - fractionPassed * removedLength;
    }, x);
  return {
    movePoint: ({ x, y }) => ({ x: moveX(x), y }),
    breaks: gaps.map(({ start, end }) => moveX((start + end) / 2)),
  };
}
