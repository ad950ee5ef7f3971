import type { CircularArch } from '../../../models/Curve';
import type { Solver } from '../../../models/Solver';
import { drawTemplate } from '../../drawing';
import curveCatalog from '../catalogs/curve.json';
import curvedDormerCatalog from '../catalogs/curvedDormer.json';
import lumberCatalog from '../catalogs/lumber.json';
import { createDormer, type Dormer, type DormerInputs } from './dormer';
import { createFaceView, type FaceMarks, valleyView } from './faceViews';
import { ribView } from './ribView';
import { sideView } from './sideView';
import { buildDormerSolids } from './solids';
import { type DormerSolution, type DormerView, solveDormer } from './solver';
import { validateDormer } from './validation';

/** What sets one kind of curved dormer apart from another. */
interface DormerShape extends FaceMarks {
  createArch: (halfWidth: number, rise: number) => CircularArch;
  calculateFaceValues: (dormer: Dormer) => Record<string, number>;
}

export const CURVED_DORMER_CATALOGS = [lumberCatalog, curveCatalog, curvedDormerCatalog];

const TEMPLATES: DormerView[] = [
  {
    id: 'face',
    label: 'Half face',
    description:
      'Half of a face {width} wide. Flip it over the center line, and raise the base line {ribDrop} for each rib.',
    buildDrawing: (_inputs, { dormer }) => drawTemplate(dormer.faceCurve),
  },
  {
    id: 'valley',
    label: 'Half valley',
    description:
      'Half of the valley, reaching {crownSlopeDistance} up the main roof. Lay the base line along the face.',
    buildDrawing: (_inputs, { dormer }) => drawTemplate(dormer.valleyCurve),
  },
];

export function createDormerSolver(
  shape: DormerShape,
): Solver<DormerInputs, DormerInputs, DormerSolution> {
  return {
    validateInputs: validateDormer,
    calculateSolution(inputs) {
      const dormer = createDormer(inputs, shape.createArch(inputs.width / 2, inputs.rise));
      return solveDormer(inputs, dormer, shape.calculateFaceValues(dormer));
    },
    views: [createFaceView(shape), valleyView, sideView, ribView],
    templates: TEMPLATES,
    buildSolids: buildDormerSolids,
  };
}
