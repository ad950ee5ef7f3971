import { FRAME_VIEW } from '../../constants/frameView';
import type { Calculation } from '../../models/Calculation';
import type { Drawing, Figure } from '../../models/Drawing';
import type { Solid } from '../../models/Geometry';
import type { LayoutRun } from '../../models/Member';
import type { DisplaySettings } from '../../models/Settings';
import type { DrawingView } from '../../models/Solver';
import { runAllSteps, type Steps } from '../drawing';
import { replacePlaceholders } from './engine/placeholders';
import { getVariant, type VariantReference } from './lookup';
import { describeAnnotation } from './wording/describeAnnotation';

interface ViewTab {
  id: string;
  label: string;
}

export function drawView(calculation: Calculation, view: DrawingView, selectedKey?: string) {
  return view.buildDrawing(calculation.completeInputs, calculation.solution, selectedKey);
}

export function hasKey({ shapes, annotations }: Drawing, key: string): boolean {
  return (
    annotations.some((annotation) => annotation.key === key) ||
    shapes.some((shape) => shape.keys?.includes(key))
  );
}

function listResultViews(reference: VariantReference): DrawingView[] {
  return getVariant(reference).solver.views.filter((view) => !view.isGuideOnly);
}

/** The flat drawings of the results. The first is the default. */
export function listViews(reference: VariantReference): ViewTab[] {
  return listResultViews(reference).map(({ id, label }) => ({ id, label }));
}

/** The flat drawings, then the 3-D frame if there is one. It does not build the frame's solids. */
export function listViewTabs({ request, solution }: Calculation): ViewTab[] {
  const isEmptyRoof = solution.members?.length === 0;
  const hasFrame = getVariant(request).solver.buildSolids !== undefined && !isEmptyRoof;
  return [...listViews(request), ...(hasFrame ? [FRAME_VIEW] : [])];
}

/** The view to show for a selected key: the current one, unless only another shows that key. */
export function findViewId(calculation: Calculation, key: string, currentViewId: string): string {
  const views = listResultViews(calculation.request);
  const candidates = [...views.filter(({ id }) => id === currentViewId), ...views];
  return (
    candidates.find((view) => hasKey(drawView(calculation, view, key), key))?.id ?? currentViewId
  );
}

function labelView(
  calculation: Calculation,
  view: DrawingView,
  settings: DisplaySettings,
  selectedKey?: string,
): Figure {
  const { definition } = getVariant(calculation.request);
  const describeKey = (key: string) => describeAnnotation(definition, calculation, key, settings);
  const { shapes, annotations } = drawView(calculation, view, selectedKey);
  const labels: Record<string, string> = {};
  // The layout reserves space for hidden annotations, and no result row selects an input's.
  const isInputOnly = (key: string) =>
    key !== selectedKey &&
    !(key in calculation.values) &&
    definition.inputs.some((input) => input.key === key);
  const resultAnnotations = annotations.filter(
    ({ key, isPermanent }) => isPermanent || !isInputOnly(key),
  );
  const labeledAnnotations = resultAnnotations.map((annotation) => {
    const text = annotation.text ?? describeKey(annotation.key);
    // The cells of a selected station are shown and highlighted with it.
    if (annotation.key.startsWith(`${selectedKey}.`) && selectedKey && text) {
      return { ...annotation, key: selectedKey, text };
    }
    if (annotation.text === undefined && text) labels[annotation.key] = text;
    return annotation;
  });
  return {
    drawing: { shapes, annotations: labeledAnnotations },
    labels,
    selectedKey,
    description: replacePlaceholders(view.description, (key) => describeKey(key) ?? ''),
  };
}

export function buildFigure(
  calculation: Calculation,
  viewId: string,
  settings: DisplaySettings,
  selectedKey?: string,
): Figure {
  const view = getVariant(calculation.request).solver.views.find(({ id }) => id === viewId);
  if (!view) {
    throw new Error(`"${calculation.request.calculatorId}" has no view with viewId "${viewId}".`);
  }
  return labelView(calculation, view, settings, selectedKey);
}

/** The curves that can be printed at full size. */
export function listTemplates(calculation: Calculation): (ViewTab & { drawing: Drawing })[] {
  const { templates = [] } = getVariant(calculation.request).solver;
  return templates.map((view) => ({
    id: view.id,
    label: view.label,
    drawing: drawView(calculation, view),
  }));
}

/** Yields after each solid, so that a caller can spread a large frame over several tasks. */
export function* buildSolidsInSteps(calculation: Calculation): Steps<Solid[]> {
  const { request, completeInputs, solution } = calculation;
  const solids: Solid[] = [];
  for (const solid of getVariant(request).solver.buildSolids?.(completeInputs, solution) ?? []) {
    solids.push(solid);
    yield;
  }
  return solids;
}

/** Empty when the calculator has no 3-D frame. */
export function buildSolids(calculation: Calculation): Solid[] {
  return runAllSteps(buildSolidsInSteps(calculation));
}

export function buildLayoutRuns({ request, completeInputs, solution }: Calculation): LayoutRun[] {
  return getVariant(request).solver.buildLayoutRuns?.(completeInputs, solution) ?? [];
}
