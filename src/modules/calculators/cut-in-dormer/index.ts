import { DORMER_CAPTIONS } from '../../../constants/dormerCaptions';
import type { Solver } from '../../../models/Solver';
import { buildFrameSolids } from '../../framing';
import corner from '../catalogs/corner.json';
import lumber from '../catalogs/lumber.json';
import rafter from '../catalogs/rafter.json';
import { createPlumbCutDrawer, createSawBevelDrawer } from '../corner/stickDrawers';
import { createStickView } from '../corner/stickView';
import { defineCalculator } from '../engine/defineCalculator';
import { createDetailView, getHipSection, getRidgeSection } from '../roof/detailView';
import catalog from './catalog.json';
import definition from './definition.json';
import { drawElevation } from './elevation';
import {
  type DormerGiven,
  type DormerInputs,
  type JackSupport,
  resolveInputs,
  validateInputs,
} from './inputs';
import { listLayoutRuns } from './layoutRuns';
import { drawPlan } from './plan';
import { type DormerSolution, calculateSolution } from './solver';
import { drawValleySection } from './valleySection';

const stickView = createStickView({
  drawers: {
    valleyPlumbAngle: createPlumbCutDrawer('valley'),
    dormerBackingAngle: drawValleySection,
    mainBackingAngle: drawValleySection,
    sleeperBevelAngle: createSawBevelDrawer(DORMER_CAPTIONS.sawOnSleeper),
  },
});

function createSolver(support: JackSupport): Solver<DormerGiven, DormerInputs, DormerSolution> {
  const getDetail = (inputs: DormerInputs) => ({
    pitch: inputs.dormerPitch,
    overhang: inputs.overhang,
    lumber: inputs,
    ridge: getRidgeSection(inputs),
    hip: getHipSection(inputs, DORMER_CAPTIONS[support]),
    tailKey: 'tailLength',
  });
  return {
    resolveInputs: (given, unitSystem) => resolveInputs(support, given, unitSystem),
    validateInputs,
    calculateSolution: (inputs, unitSystem) => calculateSolution(support, inputs, unitSystem),
    views: [
      {
        id: 'plan',
        label: 'Plan',
        description: 'The dormer from above, {dormerWidth} wide, with valleys {valleyLength} long.',
        buildDrawing: drawPlan,
      },
      {
        id: 'elevation',
        label: 'Elevation',
        description:
          'The dormer on the main roof. Its ridge is {dormerRidgeHeight} high, and the main ridge {mainRidgeHeight}.',
        buildDrawing: drawElevation,
      },
      createDetailView(getDetail, stickView),
    ],
    buildSolids: (_inputs, dormer) => buildFrameSolids(dormer),
    buildLayoutRuns: (_inputs, dormer) => listLayoutRuns(dormer),
  };
}

export const cutInDormer = defineCalculator({
  definition,
  catalogs: [lumber, rafter, corner, catalog],
  solvers: { valley: createSolver('valley'), sleeper: createSolver('sleeper') },
});
