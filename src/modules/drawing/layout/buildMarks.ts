import type { Annotation, Dimension } from '../../../models/Drawing';
import { buildAngleMark } from './angleMarks';
import { buildDimensionMark } from './dimensionMarks';
import type { Lane } from './lanes';
import { getPreferredBox, type Mark, type MarkContext } from './marks';
import { doBoxesOverlap, getBounds, getDistance } from './screenGeometry';
import { buildStationMarks } from './stationMarks';
import { buildCalloutMark, buildCaptionMark } from './textMarks';

function getMeasuredLength({ from, to, side }: Dimension): number {
  if (side === 'aligned') return getDistance(from, to);
  return Math.abs(side === 'top' || side === 'bottom' ? to.x - from.x : to.y - from.y);
}

/**
 * Short dimensions take the inner lanes, so that extension lines cross nothing. One that shows only
 * while selected comes last, so that it moves no other.
 */
function compareDimensions(first: Dimension, second: Dimension): number {
  return (
    Number(!first.isPermanent) - Number(!second.isPermanent) ||
    getMeasuredLength(first) - getMeasuredLength(second)
  );
}

/** Two lengths on one line would be confused, so a callout gives way to the selected length there. */
function isSuperseded({ label }: Mark, lengthMarks: Mark[]): boolean {
  if (!label || label.content.role === 'selected') return false;
  return lengthMarks.some(
    (other) =>
      other.label?.content.role === 'selected' &&
      doBoxesOverlap(getPreferredBox(other.label), getPreferredBox(label)),
  );
}

/** The marks are in the order that their labels choose positions. */
export function buildMarks(
  annotations: Annotation[],
  context: MarkContext,
): { marks: Mark[]; lanes: Lane[]; laneContext: MarkContext } {
  const captionMarks = annotations
    .filter((annotation) => annotation.type === 'caption')
    .map((caption) => buildCaptionMark(caption, context));
  const stations = annotations.filter((annotation) => annotation.type === 'station');
  const textMarks = [...captionMarks, ...buildStationMarks(stations, context)];

  // Dimension lines go outside the captions and station numbers around the drawing.
  const { minX, minY, maxX, maxY } = context.bounds;
  const bounds = getBounds([
    { x: minX, y: minY },
    { x: maxX, y: maxY },
    ...textMarks.flatMap(({ extent }) => extent),
  ]);
  const laneContext = { ...context, bounds };

  const dimensionMarks: Mark[] = [];
  const lanes: Lane[] = [];
  const dimensions = annotations.filter((annotation) => annotation.type === 'dimension');
  for (const dimension of dimensions.sort(compareDimensions)) {
    const mark = buildDimensionMark(dimension, laneContext, lanes);
    dimensionMarks.push(mark);
    lanes.push(mark.lane);
  }
  const angleMarks = annotations
    .filter((annotation) => annotation.type === 'angle')
    .map((angle) => buildAngleMark(angle, context));
  const calloutMarks = annotations
    .filter((annotation) => annotation.type === 'callout')
    .map((callout) => buildCalloutMark(callout, context));
  const lengthMarks = [...dimensionMarks, ...calloutMarks];
  const shownCalloutMarks = calloutMarks.filter((mark) => !isSuperseded(mark, lengthMarks));
  const marks = [...dimensionMarks, ...angleMarks, ...shownCalloutMarks, ...textMarks];
  return { marks, lanes, laneContext };
}
