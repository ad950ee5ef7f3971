import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Notice } from '../../../models/Calculation';
import type { DrawingView, Solver } from '../../../models/Solver';
import { drawHipSection } from '../../drawing';
import { type HipStockPlacement, placeHipStock, solveHipCorner } from '../../geometry';
import { cornerPlanView, type CornerSolution } from '../corner/cornerPlanView';
import { getSideAngles, listLeaningNotices } from '../corner/cornerValues';
import { createStickView, MAIN_AND_ADJACENT } from '../corner/stickView';
import { prefixValues } from '../engine/sideKeys';

interface IrregularHipAnglesInputs {
  mainPitch: number;
  adjacentPitch: number;
  cornerAngle: number;
  hipThickness: number;
}

interface IrregularHipAnglesSolution extends CornerSolution {
  /** Absent when the hip leans past square, since no shift then levels its edges. */
  placement: HipStockPlacement | undefined;
}

function listShiftNotices(placement: HipStockPlacement | undefined): Notice[] {
  if (!placement || placement.hipShift < LENGTH_TOLERANCE) return [];
  const { mainEdgeOffset, adjacentEdgeOffset, hipShift, hipDrop } = placement;
  const code = mainEdgeOffset > adjacentEdgeOffset ? 'shiftTowardMain' : 'shiftTowardAdjacent';
  return [{ code, parameters: { hipShift, hipDrop }, level: 'info', scope: 'results' }];
}

function calculateSolution(inputs: IrregularHipAnglesInputs): IrregularHipAnglesSolution {
  const corner = solveHipCorner(inputs.mainPitch, inputs.adjacentPitch, inputs.cornerAngle);
  const { main, adjacent, ...hipAngles } = corner;
  const leaningNotices = listLeaningNotices({ main, adjacent });
  const placement =
    leaningNotices.length === 0 ? placeHipStock(corner, inputs.hipThickness) : undefined;
  return {
    corner,
    placement,
    values: {
      ...hipAngles,
      ...prefixValues('main', getSideAngles(main)),
      ...prefixValues('adjacent', getSideAngles(adjacent)),
      hipDrop: placement?.hipDrop,
      hipShift: placement?.hipShift,
    },
    notices: [...leaningNotices, ...listShiftNotices(placement)],
  };
}

const stickView = createStickView({ sides: MAIN_AND_ADJACENT });

const sectionView: DrawingView<IrregularHipAnglesInputs, IrregularHipAnglesSolution> = {
  id: 'section',
  label: 'Hip section',
  description: 'The end of the hip, {hipThickness} thick, under the two roof planes.',
  buildDrawing: (inputs, solution) =>
    solution.placement
      ? drawHipSection(solution.placement)
      : stickView.buildDrawing(inputs, solution, 'mainBackingAngle'),
};

export const solver: Solver<
  IrregularHipAnglesInputs,
  IrregularHipAnglesInputs,
  IrregularHipAnglesSolution
> = { calculateSolution, views: [cornerPlanView, stickView, sectionView] };
