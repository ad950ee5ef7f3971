import type { Arch } from '../../../models/Curve';
import type { Annotation, Drawing } from '../../../models/Drawing';
import type { DrawingView } from '../../../models/Solver';
import {
  createHeightDimension,
  createWidthDimension,
  drawDiagonalStations,
  drawOrdinates,
  makePermanent,
  mergeDrawings,
  traceArchFromFoot,
} from '../../drawing';
import { createArchTemplate } from '../engine/createArchTemplate';
import type { RibAnnotator } from './ribAnnotations';
import type { GroinRow, VaultInputs, VaultSolution } from './solver';

type VaultView<Inputs = VaultInputs> = DrawingView<Inputs, VaultSolution>;

const ORIGIN = { x: 0, y: 0 };

/** For each arch: the keys of its base and its length, and the column of its stations. */
const ARCH_KEYS = {
  groin: { baseKey: 'groinPlanLength', arcLengthKey: 'groinArcLength', xColumn: 'x' },
  rib: { baseKey: 'span', arcLengthKey: 'ribArcLength', xColumn: 'ribX' },
  crossRib: { baseKey: 'crossSpan', arcLengthKey: 'crossRibArcLength', xColumn: 'crossRibX' },
} satisfies Record<string, { baseKey: string; arcLengthKey: string; xColumn: keyof GroinRow }>;

function drawElevation(
  archName: keyof typeof ARCH_KEYS,
  { arches, tables }: VaultSolution,
  selectedKey: string | undefined,
  annotations: Annotation[],
): Drawing {
  const { baseKey, arcLengthKey, xColumn } = ARCH_KEYS[archName];
  const curve = traceArchFromFoot(arches[archName]);
  const baseLength = 2 * arches[archName].halfWidth;
  const elevation: Drawing = {
    shapes: [
      { role: 'surface', points: curve, isClosed: true },
      { role: 'wall', points: [ORIGIN, { x: baseLength, y: 0 }] },
      { role: 'beam', points: curve },
    ],
    annotations: [
      makePermanent(createWidthDimension(baseKey, [0, baseLength])),
      { type: 'callout', key: arcLengthKey, points: curve },
      ...annotations,
    ],
  };
  return mergeDrawings(
    elevation,
    drawOrdinates({ tableKey: 'groin', rows: tables.groin, columns: [xColumn, 'y'], selectedKey }),
  );
}

function createCrownDimension({ halfWidth, rise }: Arch): Annotation {
  return makePermanent(createHeightDimension('crownHeight', [0, rise], { x: halfWidth }));
}

const groinView: VaultView = {
  id: 'groin',
  label: 'Groin',
  description:
    'The groin from the side, {groinPlanLength} corner to corner and {crownHeight} high, with numbered stations.',
  buildDrawing: (_inputs, solution, selectedKey) =>
    drawElevation('groin', solution, selectedKey, [
      createCrownDimension(solution.arches.groin),
      createWidthDimension('stepLength', [0, solution.values.stepLength]),
    ]),
};

const crossRibView: VaultView = {
  id: 'crossRib',
  label: 'Cross',
  description: 'The cross vault’s rib, {crossSpan} wide and {crownHeight} high.',
  buildDrawing: (_inputs, solution, selectedKey) =>
    drawElevation('crossRib', solution, selectedKey, [
      createCrownDimension(solution.arches.crossRib),
    ]),
};

const planView: VaultView = {
  id: 'plan',
  label: 'Plan',
  description: 'The vault from above, {span} by {crossSpan}, with a groin on each diagonal.',
  buildDrawing({ span, crossSpan }, { tables }, selectedKey) {
    const ribFoot = { x: span, y: 0 };
    const farCorner = { x: span, y: crossSpan };
    const crossRibFoot = { x: 0, y: crossSpan };
    const corners = [ORIGIN, ribFoot, farCorner, crossRibFoot];
    const room: Drawing = {
      shapes: [
        { role: 'surface', points: corners, isClosed: true },
        { role: 'rafter', points: corners, isClosed: true },
        { role: 'beam', points: [ribFoot, crossRibFoot] },
        { role: 'beam', points: [ORIGIN, farCorner] },
      ],
      annotations: [
        makePermanent(createWidthDimension('span', [0, span])),
        makePermanent(createHeightDimension('crossSpan', [0, crossSpan])),
        { type: 'callout', key: 'groinPlanLength', points: [ORIGIN, farCorner] },
        { type: 'angle', key: 'planAngle', vertex: ORIGIN, from: ribFoot, to: farCorner },
      ],
    };
    return mergeDrawings(
      room,
      drawDiagonalStations({
        tableKey: 'groin',
        rows: tables.groin,
        columns: ['ribX', 'crossRibX'],
        selectedKey,
      }),
    );
  },
};

export function createVaultViews<Inputs extends VaultInputs>(
  annotateRib: RibAnnotator<Inputs>,
): VaultView<Inputs>[] {
  const ribView: VaultView<Inputs> = {
    id: 'rib',
    label: 'Rib',
    description: 'The main vault’s rib, {span} wide and {crownHeight} high.',
    buildDrawing: (inputs, solution, selectedKey) =>
      drawElevation('rib', solution, selectedKey, annotateRib(inputs, solution.arches.rib)),
  };
  return [groinView, ribView, crossRibView, planView];
}

export const VAULT_TEMPLATES: VaultView[] = [
  createArchTemplate(
    'groin',
    'Half groin',
    'Half of a groin {groinPlanLength} long. Flip it over the center line.',
  ),
  createArchTemplate(
    'rib',
    'Half rib',
    'Half of the main rib, for a span of {span}. Flip it over the center line.',
  ),
  createArchTemplate(
    'crossRib',
    'Half cross rib',
    'Half of the cross rib, for a span of {crossSpan}. Flip it over the center line.',
  ),
];
