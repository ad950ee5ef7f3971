import type { Calculation, CalculationRequest } from '../../models/Calculation';
import type { Drawing, Figure } from '../../models/Drawing';
import { calculate } from './calculate';
import { drawView, hasKey } from './figures';
import { getVariant } from './lookup';

const EMPTY_DRAWING: Drawing = { shapes: [], annotations: [] };

function findDrawing(calculation: Calculation, key: string | undefined): Drawing | undefined {
  for (const view of getVariant(calculation.request).solver.views) {
    const drawing = drawView(calculation, view, key);
    if (key === undefined || hasKey(drawing, key)) return drawing;
  }
  return undefined;
}

/** Undefined when the inputs are invalid, or when `key` is zero or absent and so has no picture. */
function drawInputs(request: CalculationRequest, key: string | undefined): Drawing | undefined {
  const result = calculate(request);
  if (result.status !== 'ok') return undefined;
  if (key !== undefined && !result.completeInputs[key]) return undefined;
  return findDrawing(result, key);
}

/** A guide shows one dimension at a time, which leaves that one's name room to stand upright. */
function hideDimensions({ shapes, annotations }: Drawing): Drawing {
  return {
    shapes,
    annotations: annotations.map((annotation) =>
      annotation.type === 'dimension' ? { ...annotation, isPermanent: false } : annotation,
    ),
  };
}

/** The form's drawing: the user's roof once it can be drawn, and the definition's example until then. */
export function buildGuideFigure(request: CalculationRequest, focusedKey?: string): Figure {
  const { calculator, definition } = getVariant(request);
  const exampleRequest = { ...request, inputs: definition.exampleInputs };
  const input = definition.inputs.find(({ key }) => key === focusedKey);
  return {
    drawing: hideDimensions(
      drawInputs(request, focusedKey) ??
        drawInputs(exampleRequest, focusedKey) ??
        drawInputs(exampleRequest, undefined) ??
        EMPTY_DRAWING,
    ),
    labels: input ? { [input.key]: input.label } : {},
    selectedKey: focusedKey,
    description: input
      ? `${calculator.name}, with the ${input.label.toLowerCase()} marked`
      : calculator.name,
  };
}
