import { createWidthDimension } from '../../drawing';
import { createEyebrowArch } from '../../geometry';
import { createDormerSolver, CURVED_DORMER_CATALOGS } from '../curved-dormer';
import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

const solver = createDormerSolver({
  createArch: createEyebrowArch,
  calculateFaceValues: ({ arch }) => ({ reversalOffset: arch.halfWidth / 2 }),
  annotateFace: ({ arch }) => [
    createWidthDimension('reversalOffset', [-arch.halfWidth / 2, 0], { y: arch.rise / 2 }),
  ],
  locateArcEnds: ({ arch }) => [
    { x: -arch.halfWidth / 2, y: arch.rise / 2 },
    { x: 0, y: arch.rise },
  ],
});

export const eyebrowDormer = defineCalculator({
  definition,
  catalogs: CURVED_DORMER_CATALOGS,
  solvers: { default: solver },
});
