import type { Annotation, Figure } from '../../../models/Drawing';
import type { Size } from '../../../models/FigureLayout';
import { buildAngleMark } from './angleMarks';
import { buildMarks } from './buildMarks';
import { buildDimensionMark } from './dimensionMarks';
import type { Lane } from './lanes';
import { getAnnotationText } from './marks';
import type { Mark, MarkContext } from './marks';
import type { Bounds } from './screenGeometry';
import { MINIMUM_MARGINS, createTransform, expandMargins } from './viewTransform';
import type { Margins, ViewTransform } from './viewTransform';

const FONT_SIZE = 14;
const MINIMUM_FONT_SIZE = 11;
const FONT_SIZE_STEP = 0.85;
const MAXIMUM_PASS_COUNT = 5;
/** Text shrinks rather than take the drawing below this fraction of its size without text. */
const PREFERRED_SCALE_RATIO = 0.55;
/** Below this fraction, only the selected annotation is drawn. */
const MINIMUM_SCALE_RATIO = 0.2;
/** Space for every selection is reserved while that leaves this fraction of the drawing's size. */
const RESERVED_SCALE_RATIO = 0.82;

interface FitProblem {
  figure: Figure;
  drawingBounds: Bounds;
  viewport: Size;
  fontSize: number;
}

interface Fit {
  margins: Margins;
  transform: ViewTransform;
  laneContext: MarkContext;
  marks: Mark[];
  lanes: Lane[];
}

/** Marks keep their size while the drawing scales, so the margins are found by iteration. */
function fitAnnotations(problem: FitProblem, annotations: Annotation[], initial: Margins): Fit {
  const { figure, drawingBounds, viewport, fontSize } = problem;
  const { labels, selectedKey } = figure;
  let margins = initial;
  for (let passCount = 1; ; passCount += 1) {
    const transform = createTransform(drawingBounds, viewport, margins);
    const { toScreen, bounds } = transform;
    const context = { toScreen, bounds, viewport, fontSize, labels, selectedKey };
    const { marks, lanes, laneContext } = buildMarks(annotations, context);
    const extent = marks.flatMap((mark) => mark.extent);
    const expanded = expandMargins(margins, bounds, extent);
    if (expanded === margins || passCount === MAXIMUM_PASS_COUNT) {
      return { margins, transform, laneContext, marks, lanes };
    }
    margins = expanded;
  }
}

/** Margins that hold any one of `optional` too, so that selecting it does not move the drawing. */
function reserveMargins(problem: FitProblem, fit: Fit, optional: Annotation[]): Margins {
  const extent = optional.flatMap((annotation) => {
    if (annotation.type === 'angle') return buildAngleMark(annotation, fit.laneContext).extent;
    if (annotation.type !== 'dimension') return [];
    return buildDimensionMark(annotation, fit.laneContext, fit.lanes).extent;
  });
  const reserved = expandMargins(fit.margins, fit.transform.bounds, extent);
  const { scale } = createTransform(problem.drawingBounds, problem.viewport, reserved);
  return scale >= fit.transform.scale * RESERVED_SCALE_RATIO ? reserved : fit.margins;
}

/** Chooses the scale, position and text size, and builds the visible annotations' marks there. */
export function fitFigure(
  figure: Figure,
  drawingBounds: Bounds,
  viewport: Size,
  fontScale: number,
) {
  const { annotations } = figure.drawing;
  const hasText = (annotation: Annotation) => getAnnotationText(annotation, figure.labels) !== '';
  const isPermanent = (annotation: Annotation) => !!annotation.isPermanent && hasText(annotation);
  const isSelected = (annotation: Annotation) =>
    annotation.key === figure.selectedKey && hasText(annotation);
  const permanent = annotations.filter(isPermanent);
  const bareScale = createTransform(drawingBounds, viewport, MINIMUM_MARGINS).scale;

  const problem = { figure, drawingBounds, viewport, fontSize: FONT_SIZE * fontScale };
  let permanentFit = fitAnnotations(problem, permanent, MINIMUM_MARGINS);
  while (
    permanentFit.transform.scale < bareScale * PREFERRED_SCALE_RATIO &&
    problem.fontSize > MINIMUM_FONT_SIZE
  ) {
    problem.fontSize = Math.max(MINIMUM_FONT_SIZE, problem.fontSize * FONT_SIZE_STEP);
    permanentFit = fitAnnotations(problem, permanent, MINIMUM_MARGINS);
  }

  const optional = annotations.filter(
    (annotation) => !annotation.isPermanent && hasText(annotation),
  );
  const visible = annotations.filter((item) => isPermanent(item) || isSelected(item));
  const margins = reserveMargins(problem, permanentFit, optional);
  const isUnchanged = margins === permanentFit.margins && visible.length === permanent.length;
  let fit = isUnchanged ? permanentFit : fitAnnotations(problem, visible, margins);
  // In a small viewport, the other dimensions give their lanes to the selected one.
  if (
    fit.transform.scale < bareScale * PREFERRED_SCALE_RATIO &&
    visible.length > permanent.length
  ) {
    const essential = visible.filter((item) => item.type !== 'dimension' || isSelected(item));
    fit = fitAnnotations(problem, essential, MINIMUM_MARGINS);
  }
  if (fit.transform.scale >= bareScale * MINIMUM_SCALE_RATIO) return fit;
  problem.fontSize = Math.min(problem.fontSize, FONT_SIZE);
  return fitAnnotations(problem, annotations.filter(isSelected), MINIMUM_MARGINS);
}
