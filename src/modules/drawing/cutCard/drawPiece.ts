import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Annotation, Drawing, Shape } from '../../../models/Drawing';
import type { CutListEntry } from '../../../models/Member';
import { type Shortening, shortenPiece } from './shortenPiece';

/** In depths of the stock: the space between the face and the view of the top edge. */
const VIEW_SPACING = 2.1;

/** The draftsman's zigzag, which says that the piece is longer than it is drawn. */
function drawBreak(x: number, top: number, bottom: number, size: number): Shape {
  const middle = (top + bottom) / 2;
  return {
    role: 'wall',
    points: [
      { x, y: top + size },
      { x, y: middle + size },
      { x: x + size, y: middle + size / 3 },
      { x: x - size, y: middle - size / 3 },
      { x, y: middle - size },
      { x, y: bottom - size },
    ],
  };
}

function drawFace({ outlines, depth }: CutListEntry, { movePoint, breaks }: Shortening): Shape[] {
  const { face, shortPointLines, heelLine } = outlines;
  return [
    { role: 'stock', points: face.map(movePoint), isClosed: true },
    ...shortPointLines.map((line): Shape => ({ role: 'guide', points: line.map(movePoint) })),
    ...(heelLine ? [{ role: 'layoutLine' as const, points: heelLine.map(movePoint) }] : []),
    ...breaks.map((x) => drawBreak(x, 0, -depth, depth / 10)),
  ];
}

function drawLengths(entry: CutListEntry, { movePoint }: Shortening): Annotation[] {
  const hasTail = entry.tailLength > LENGTH_TOLERANCE;
  return (hasTail ? (['cutLength', 'overallLength'] as const) : (['cutLength'] as const)).map(
    (key) => ({
      type: 'dimension',
      key,
      from: movePoint({ x: -entry[key], y: 0 }),
      to: movePoint({ x: 0, y: 0 }),
      side: 'top',
      isPermanent: true,
    }),
  );
}

/**
 * A piece's face, with its top edge below it and its head to the right. Both ends are true to
 * scale and the plain length between them is broken out.
 */
export function drawPiece(entry: CutListEntry): Drawing {
  const { outlines, depth, thickness, head } = entry;
  const shortening = shortenPiece(outlines, depth);
  const { movePoint } = shortening;
  const edgeTop = -depth * (1 + VIEW_SPACING);
  const topEdge = outlines.topEdge.map(({ x, y }) => movePoint({ x, y: edgeTop - thickness + y }));
  const left = Math.min(...topEdge.map(({ x }) => x));
  const right = movePoint({ x: 0, y: 0 }).x;
  const caption = { type: 'caption', isPermanent: true } as const;
  const createFaceCaption = (key: string, x: number): Annotation => ({
    ...caption,
    key,
    point: { x, y: -depth },
    direction: -90,
  });
  const createEdgeCaption = (key: string, x: number, text?: string): Annotation => ({
    ...caption,
    key,
    text,
    point: { x, y: edgeTop },
    direction: 90,
  });

  const captions = [createEdgeCaption('topEdge', left + depth * 0.6, 'Top edge')];
  if (outlines.seatLine) {
    captions.push(createFaceCaption('seatLength', movePoint(outlines.seatLine[0]).x));
  }
  if (head.cheeks.some(({ line }) => line !== 'square')) {
    captions.push(createFaceCaption('miterAngle', right - depth * 0.5));
  }
  if (head.cheeks.some(({ shortFace }) => shortFace)) {
    captions.push(createEdgeCaption('sideCutAngle', right - depth * 0.5));
  }
  return {
    shapes: [...drawFace(entry, shortening), { role: 'stock', points: topEdge, isClosed: true }],
    annotations: [...drawLengths(entry, shortening), ...captions],
  };
}
