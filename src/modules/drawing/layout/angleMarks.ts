import type { AngleMark } from '../../../models/Drawing';
import type { Size } from '../../../models/FigureLayout';
import type { Point } from '../../../models/Geometry';
import {
  createBox,
  isLargeForDrawing,
  measureLabel,
  positionBesideDrawing,
  positionLabel,
} from './marks';
import type { LabelPosition, Mark, MarkContext } from './marks';
import { type Bounds, getBoxExtent, getDistance, offsetPoint } from './screenGeometry';

const MINIMUM_RADIUS = 18;
const MAXIMUM_RADIUS = 56;
/** A narrow angle gets a larger radius, so that its arc is about this long. */
const PREFERRED_ARC_LENGTH = 22;
const RAY_OVERSHOOT = 5;
const LABEL_GAP = 2;
const NARROW_RADIANS = 0.3;
/** A label that spans more of the drawing than this also gets room beside it. */
const MAX_COVERED_FRACTION = 0.4;
/** That takes a vertex within this fraction of the drawing's width from its side. */
const MAX_VERTEX_INSET = 0.3;
const RADIANS_PER_SEGMENT = 0.15;

function getUnitVector(radians: number): Point {
  return { x: Math.cos(radians), y: Math.sin(radians) };
}

/** Beside a drawing that the label would cover: level with `vertex`, or below a dimension that ends there. */
function listPositionsBeside(size: Size, vertex: Point, bounds: Bounds): LabelPosition[] {
  const inset = Math.min(vertex.x - bounds.minX, bounds.maxX - vertex.x);
  const isNearSide = inset <= MAX_VERTEX_INSET * (bounds.maxX - bounds.minX);
  if (!isNearSide || !isLargeForDrawing(size, bounds, MAX_COVERED_FRACTION)) return [];
  return [0, size.height].map((drop) =>
    positionBesideDrawing(size, { x: vertex.x, y: vertex.y + drop }, bounds),
  );
}

export function buildAngleMark(angle: AngleMark, context: MarkContext): Mark {
  const vertex = context.toScreen(angle.vertex);
  const from = context.toScreen(angle.from);
  const to = context.toScreen(angle.to);
  const startRadians = Math.atan2(from.y - vertex.y, from.x - vertex.x);
  const difference = Math.atan2(to.y - vertex.y, to.x - vertex.x) - startRadians;
  const sweep = Math.atan2(Math.sin(difference), Math.cos(difference));
  const getRay = (fraction: number) => getUnitVector(startRadians + sweep * fraction);

  const rayLength = Math.max(getDistance(vertex, from), getDistance(vertex, to));
  const radius = Math.max(
    MINIMUM_RADIUS,
    Math.min(MAXIMUM_RADIUS, rayLength * 0.8, PREFERRED_ARC_LENGTH / Math.abs(sweep) + 6),
  );
  const segmentCount = Math.max(1, Math.ceil(Math.abs(sweep) / RADIANS_PER_SEGMENT));
  const arc = Array.from({ length: segmentCount + 1 }, (_, index) =>
    offsetPoint(vertex, getRay(index / segmentCount), radius),
  );
  const rayEnds = [0, 1].map((end) => offsetPoint(vertex, getRay(end), radius + RAY_OVERSHOOT));

  const content = measureLabel(angle, context);
  const getPosition = (point: Point, direction: Point, extraGap = 0) =>
    positionLabel(content, point, direction, LABEL_GAP + extraGap);
  const anchor = offsetPoint(vertex, getRay(0.5), radius);
  const quarterTurn = (Math.sign(sweep) * Math.PI) / 2;
  const onBisector = getPosition(anchor, getRay(0.5));
  // A wide label on a sloping bisector lies far from its arc.
  const levelWithArc = getPosition(
    anchor,
    { x: anchor.x < vertex.x ? -1 : 1, y: 0 },
    RAY_OVERSHOOT,
  );
  const rayNormals = [startRadians - quarterTurn, startRadians + sweep + quarterTurn];
  const besideRays = [0, content.height / 2].flatMap((gap) =>
    rayNormals.map((radians, end) =>
      getPosition(offsetPoint(vertex, getRay(end), radius), getUnitVector(radians), gap),
    ),
  );
  // A narrow angle has room for its label only where its rays have spread.
  const alongBisector = (Math.abs(sweep) < NARROW_RADIANS ? [3, 5] : [])
    .map((heightCount) => heightCount * content.height)
    .filter((gap) => radius + gap + content.width < rayLength)
    .map((gap) => getPosition(anchor, getRay(0.5), gap));
  const besideDrawing = listPositionsBeside(content, vertex, context.bounds);
  const labelExtent = [onBisector, ...besideDrawing.slice(0, 1)].flatMap(({ center }) =>
    getBoxExtent(createBox(content, center)),
  );
  return {
    paths: [
      { role: 'extension', polylines: rayEnds.map((end) => ({ points: [vertex, end] })) },
      {
        role: content.role === 'selected' ? 'selectedDimension' : 'dimension',
        polylines: [{ points: arc }],
      },
    ],
    label: {
      content,
      anchor,
      avoidsLines: true,
      positions: [
        onBisector,
        levelWithArc,
        ...besideDrawing,
        getPosition(anchor, getRay(0.5), content.height),
        ...alongBisector,
        ...besideRays,
        getPosition(vertex, getUnitVector(startRadians + sweep / 2 + Math.PI)),
      ],
    },
    extent: [...arc, ...rayEnds, ...labelExtent],
  };
}
