import { listClippedParts, listOverlappingLabels } from '../../../dev/drawings/layoutFaults';
import { listOrderFaults } from '../../../dev/drawings/rayCast';
import { calculateValid, listVariantCases } from '../../../dev/testing/calculatorCases';
import type { CalculationRequest } from '../../models/Calculation';
import type { Annotation, Figure } from '../../models/Drawing';
import type { FigureLayout, Size } from '../../models/FigureLayout';
import { DEFAULT_SETTINGS, type DisplaySettings } from '../../models/Settings';
import { buildFigure, buildGuideFigure, buildSolids, findViewId, listViews } from '../calculators';
import { DEFAULT_CAMERA, layoutFigure } from '.';
import { ADVANCE_WIDTHS } from './layout/textMetrics';

const SMALLEST_CARD = { width: 288, height: 200 };
const SMALLEST_GUIDE = { width: 288, height: 130 };
const METRIC: DisplaySettings = { ...DEFAULT_SETTINGS, unitSystem: 'metric', angleFormat: 'dms' };

/** Stations are thinned on purpose, and a callout may give way to the selected length. */
function isRequired({ key, type, isPermanent }: Annotation, selectedKey: string | undefined) {
  if (key === selectedKey) return true;
  const isOptional = type === 'station' || (type === 'callout' && selectedKey !== undefined);
  return isPermanent === true && !isOptional;
}

function listMissingLabels(figure: Figure, layout: FigureLayout): string[] {
  return figure.drawing.annotations
    .filter(({ key, text }) => text ?? figure.labels[key])
    .filter((annotation) => isRequired(annotation, figure.selectedKey))
    .map(({ key }) => key)
    .filter((key) => !layout.labels.some((label) => label.key === key));
}

function listLayoutFaults(figures: Figure[], viewport: Size): string[] {
  return figures.flatMap((figure) => {
    const layout = layoutFigure(figure, viewport);
    return [
      ...listOverlappingLabels(layout),
      ...listClippedParts(layout).map((part) => `${part} is clipped`),
      ...listMissingLabels(figure, layout).map((key) => `${key} is missing`),
    ].map((fault) => `${figure.selectedKey ?? figure.description}: ${fault}`);
  });
}

/** Each view alone, and with each result that it can show selected. */
function buildResultFigures(request: CalculationRequest, settings: DisplaySettings): Figure[] {
  const calculation = calculateValid(request);
  return listViews(request).flatMap(({ id }) => [
    buildFigure(calculation, id, settings),
    ...Object.keys(calculation.values)
      .filter((key) => findViewId(calculation, key, id) === id)
      .map((key) => buildFigure(calculation, id, settings, key)),
  ]);
}

describe.each(listVariantCases())('$name', ({ definition, exampleRequest }) => {
  const resultFigures = buildResultFigures(exampleRequest, DEFAULT_SETTINGS);
  const guideFigures = definition.inputs.map(({ key }) => buildGuideFigure(exampleRequest, key));

  test('shows every label of its results clear of the others on the smallest phone', () => {
    expect(listLayoutFaults(resultFigures, SMALLEST_CARD)).toEqual([]);
  });

  test('shows every label of its guides clear of the others on the smallest phone', () => {
    expect(listLayoutFaults(guideFigures, SMALLEST_GUIDE)).toEqual([]);
  });

  test('draws only characters that the font has', () => {
    const figures = [
      ...resultFigures,
      ...buildResultFigures(exampleRequest, METRIC),
      ...guideFigures,
    ];
    const texts = figures.flatMap(({ drawing, labels }) =>
      drawing.annotations.map(({ key, text }) => text ?? labels[key] ?? ''),
    );
    const characters = [...new Set(texts.join(''))];
    expect(characters.filter((character) => !(character in ADVANCE_WIDTHS))).toEqual([]);
  });

  test('draws no member of its frame through another', () => {
    const solids = buildSolids(calculateValid(exampleRequest));
    const faults = [30, 210].flatMap((azimuth) =>
      listOrderFaults(solids, { ...DEFAULT_CAMERA, azimuth }, 1),
    );
    expect(faults).toEqual([]);
  });
});
