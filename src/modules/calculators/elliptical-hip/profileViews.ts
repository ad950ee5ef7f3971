import type { Arch } from '../../../models/Curve';
import type { Drawing } from '../../../models/Drawing';
import type { DrawingView } from '../../../models/Solver';
import {
  createHeightDimension,
  createWidthDimension,
  drawDiagonalStations,
  drawOrdinates,
  makePermanent,
  mergeDrawings,
  traceCurve,
} from '../../drawing';
import { createArchTemplate } from '../engine/createArchTemplate';
import type { ProfileInputs, ProfileRow, ProfileSolution } from './profileSolver';

type ProfileView = DrawingView<ProfileInputs, ProfileSolution>;

const CORNER = { x: 0, y: 0 };

interface RafterKeys {
  baseKey: string;
  arcLengthKey: string;
  xColumn: keyof ProfileRow;
}

/** One rafter from the side, with its foot at the origin. */
function drawRafter(
  arch: Arch,
  { baseKey, arcLengthKey, xColumn }: RafterKeys,
  rows: ProfileRow[],
  selectedKey: string | undefined,
): Drawing {
  const { halfWidth: run, rise } = arch;
  const curve = traceCurve(arch.getPoint).map(({ x, y }) => ({ x: run - x, y }));
  const baseEnd = { x: run, y: 0 };
  const rafter: Drawing = {
    shapes: [
      { role: 'surface', points: [...curve, baseEnd], isClosed: true },
      { role: 'wall', points: [CORNER, baseEnd, { x: run, y: rise }] },
      { role: 'beam', points: curve },
    ],
    annotations: [
      makePermanent(createWidthDimension(baseKey, [0, run])),
      makePermanent(createHeightDimension('rise', [0, rise], { x: run, side: 'right' })),
      { type: 'callout', key: arcLengthKey, points: curve },
    ],
  };
  return mergeDrawings(
    rafter,
    drawOrdinates({ tableKey: 'hip', rows, columns: [xColumn, 'y'], selectedKey }),
  );
}

const hipView: ProfileView = {
  id: 'hip',
  label: 'Hip',
  description: 'The curved hip from the side, {hipPlanLength} long in plan and rising {rise}.',
  buildDrawing(_inputs, { arches, values, tables }, selectedKey) {
    const keys = { baseKey: 'hipPlanLength', arcLengthKey: 'hipArcLength', xColumn: 'x' } as const;
    return mergeDrawings(drawRafter(arches.hip, keys, tables.hip, selectedKey), {
      shapes: [],
      annotations: [createWidthDimension('stepLength', [0, values.stepLength])],
    });
  },
};

const commonView: ProfileView = {
  id: 'common',
  label: 'Common',
  description: 'The main side’s common from the side, with a run of {run} and a rise of {rise}.',
  buildDrawing(_inputs, { arches, tables }, selectedKey) {
    const keys = { baseKey: 'run', arcLengthKey: 'commonArcLength', xColumn: 'commonX' } as const;
    return drawRafter(arches.common, keys, tables.hip, selectedKey);
  },
};

const adjacentView: ProfileView = {
  id: 'adjacent',
  label: 'Adjacent',
  description: 'The adjacent common from the side, with a run of {adjacentRun}.',
  buildDrawing(_inputs, { arches, tables }, selectedKey) {
    const keys = {
      baseKey: 'adjacentRun',
      arcLengthKey: 'adjacentArcLength',
      xColumn: 'adjacentX',
    } as const;
    return drawRafter(arches.adjacent, keys, tables.hip, selectedKey);
  },
};

/** The main wall lies along x, and the adjacent wall along y. */
const planView: ProfileView = {
  id: 'plan',
  label: 'Plan',
  description: 'The corner from above: runs of {run} and {adjacentRun}, with the hip between them.',
  buildDrawing({ run, adjacentRun }, { tables }, selectedKey) {
    const top = { x: adjacentRun, y: run };
    const mainFoot = { x: adjacentRun, y: 0 };
    const adjacentFoot = { x: 0, y: run };
    const corner: Drawing = {
      shapes: [
        { role: 'surface', points: [CORNER, mainFoot, top, adjacentFoot], isClosed: true },
        { role: 'wall', points: [adjacentFoot, CORNER, mainFoot] },
        { role: 'rafter', points: [adjacentFoot, top, mainFoot] },
        { role: 'beam', points: [CORNER, top] },
      ],
      annotations: [
        makePermanent(createHeightDimension('run', [0, run], { x: adjacentRun, side: 'right' })),
        makePermanent(
          createWidthDimension('adjacentRun', [0, adjacentRun], { y: run, side: 'top' }),
        ),
        { type: 'callout', key: 'hipPlanLength', points: [CORNER, top] },
        { type: 'angle', key: 'mainPlanAngle', vertex: CORNER, from: mainFoot, to: top },
        { type: 'angle', key: 'adjacentPlanAngle', vertex: CORNER, from: top, to: adjacentFoot },
      ],
    };
    return mergeDrawings(
      corner,
      drawDiagonalStations({
        tableKey: 'hip',
        rows: tables.hip,
        columns: ['adjacentX', 'commonX'],
        selectedKey,
      }),
    );
  },
};

export const PROFILE_VIEWS = [hipView, commonView, adjacentView, planView];

export const PROFILE_TEMPLATES: ProfileView[] = [
  createArchTemplate(
    'hip',
    'Hip',
    'The hip’s top edge on its center line, {hipPlanLength} by {rise}.',
  ),
  createArchTemplate('common', 'Common', 'The main common’s top edge, {run} by {rise}.'),
  createArchTemplate(
    'adjacent',
    'Adjacent common',
    'The adjacent common’s top edge, {adjacentRun} by {rise}.',
  ),
];
