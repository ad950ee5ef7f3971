import { createHeightDimension } from '../../drawing';
import { createSegmentalArch } from '../../geometry';
import { createDormerSolver, CURVED_DORMER_CATALOGS } from '../curved-dormer';
import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

const solver = createDormerSolver({
  createArch: createSegmentalArch,
  calculateFaceValues: ({ faceHeight }) => ({ faceHeight }),
  annotateFace: ({ arch, wallHeight, faceHeight }) => [
    createHeightDimension('wallHeight', [0, wallHeight], { x: -arch.halfWidth }),
    createHeightDimension('faceHeight', [0, faceHeight]),
  ],
  locateArcEnds: ({ arch, wallHeight }) => [
    { x: -arch.halfWidth, y: wallHeight },
    { x: arch.halfWidth, y: wallHeight },
  ],
});

export const barrelDormer = defineCalculator({
  definition,
  catalogs: CURVED_DORMER_CATALOGS,
  solvers: { default: solver },
});
