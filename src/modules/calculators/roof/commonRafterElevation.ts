import type { Drawing } from '../../../models/Drawing';
import type { Frame, RoofPlane } from '../../../models/Frame';
import { drawFrameElevation, drawSlopeTriangle, mergeDrawings } from '../../drawing';
import type { getCommonRafterValues } from './commonRafterValues';

type CommonRafterSolution = Frame & { values: ReturnType<typeof getCommonRafterValues> };

/** The elevation of a roof with one pitch, with the outputs of `catalogs/rafter.json` on it. */
export function drawCommonRafterElevation(
  solution: CommonRafterSolution,
  roofPlane: RoofPlane,
  run: number,
  selectedKey: string | undefined,
  runKey = 'run',
): Drawing {
  const { commonCutLength, ridgeHeight } = solution.values;
  return mergeDrawings(
    drawFrameElevation(solution, roofPlane, { selectedKey }),
    drawSlopeTriangle(roofPlane, {
      run,
      keys: {
        pitch: 'pitch',
        run: runKey,
        rise: 'rise',
        lineLength: 'commonLength',
        overhang: 'overhang',
        tailLength: 'tailLength',
      },
      cutLengths: { commonCutLength },
      heights: { ridgeHeight },
    }),
  );
}
