import { LAYOUT_NOTES } from '../../../constants/layoutNotes';
import type { LayoutRun } from '../../../models/Member';
import type { Solver } from '../../../models/Solver';
import { buildFrameSolids } from '../../framing';
import kingPost from '../catalogs/kingPost.json';
import lumber from '../catalogs/lumber.json';
import rafter from '../catalogs/rafter.json';
import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';
import {
  resolveInputs,
  type RoundTowerGiven,
  type RoundTowerInputs,
  type RoundTowerSolution,
  calculateSolution,
  validateInputs,
} from './solver';
import { views } from './views';

function listLayoutRuns({ members, values }: RoundTowerSolution): LayoutRun[] {
  const marks = members
    .filter(({ kind }) => kind === 'common')
    .map(({ mark }, index) => ({ mark, distance: index * values.rafterArcSpacing }));
  return marks.length > 0 ? [{ title: 'Plate', note: LAYOUT_NOTES.roundPlate, marks }] : [];
}

const solver: Solver<RoundTowerGiven, RoundTowerInputs, RoundTowerSolution> = {
  resolveInputs,
  validateInputs,
  calculateSolution,
  views,
  buildSolids: (_inputs, roof) => buildFrameSolids(roof),
  buildLayoutRuns: (_inputs, roof) => listLayoutRuns(roof),
};

export const roundTower = defineCalculator({
  definition,
  catalogs: [lumber, rafter, kingPost],
  solvers: { default: solver },
});
