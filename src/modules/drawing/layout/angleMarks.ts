import type { AngleMark } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import { createBox, measureLabel, positionLabel } from './marks';
import type { Mark, MarkContext } from './marks';
import { getBoxExtent, getDistance, offsetPoint } from './screenGeometry';

const MINIMUM_RADIUS = 18;
const MAXIMUM_RADIUS = 56;
/** A narrow angle gets a larger radius, so that its arc is about this long. */
const PREFERRED_ARC_LENGTH = 22;
const RAY_OVERSHOOT = 5;
const LABEL_GAP = 2;
const NARROW_RADIANS = 0.3;
const RADIANS_PER_SEGMENT = 0.15;

function getUnitVector(radians: number): Point {
  return { x: Math.cos(radians), y: Math.sin(radians) };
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
        getPosition(anchor, getRay(0.5), content.height),
        ...alongBisector,
        ...besideRays,
        getPosition(vertex, getUnitVector(startRadians + sweep / 2 + Math.PI)),
      ],
    },
    extent: [...arc, ...rayEnds, ...getBoxExtent(createBox(content, onBisector.center))],
  };
}
