import type { Drawing } from '../../../models/Drawing';
import {
  createDimension,
  drawFrameElevation,
  drawSlopeTriangle,
  mergeDrawings,
} from '../../drawing';
import { tanDegrees } from '../../geometry';
import type { DormerInputs } from './inputs';
import type { DormerSolution } from './solver';

const FRONT_KEYS = {
  pitch: 'dormerPitch',
  rise: 'dormerRise',
  lineLength: 'dormerCommonLength',
  tailLength: 'tailLength',
};

/** These are drawn under the main roof, where its own dimensions would cross them. */
const SLOPE_KEYS = ['faceDistance', 'valleyFootDistance', 'valleyPeakDistance'];

function drawFront(inputs: DormerInputs, dormer: DormerSolution, selectedKey: string): Drawing {
  const { roofPlane } = dormer.site.right;
  const { commonCutLength } = dormer.values;
  return mergeDrawings(
    drawFrameElevation({ ...dormer, context: dormer.plates }, roofPlane, { selectedKey }),
    drawSlopeTriangle(roofPlane, {
      run: inputs.dormerWidth / 2,
      keys: FRONT_KEYS,
      cutLengths: { commonCutLength },
    }),
  );
}

/** In the drawing, x is the level distance from the main wall. */
function drawSide(
  inputs: DormerInputs,
  dormer: DormerSolution,
  selectedKey: string | undefined,
): Drawing {
  const { mainPitch, mainRun, span, setback } = inputs;
  const { main, peak, right } = dormer.site;
  const getMainPoint = (x: number) => ({ x, y: main.plateHeight + x * tanDegrees(mainPitch) });
  const mainWall = getMainPoint(0);
  const mainRidge = getMainPoint(mainRun);
  const farWall = { x: span, y: mainWall.y };
  const faceFoot = getMainPoint(setback);
  const facePlate = { x: setback, y: 0 };
  const facePeak = { x: setback, y: peak.z };
  const valleyFoot = getMainPoint(setback + right.valleyFoot.y);
  const valleyPeak = getMainPoint(setback + peak.y);
  const underRidge = { x: mainRun, y: mainWall.y };
  const isSpanSelected = selectedKey === 'span';
  const isPermanent = selectedKey === undefined;
  const isMainRoofLabeled = !SLOPE_KEYS.some((key) => key === selectedKey);

  return mergeDrawings(
    {
      shapes: [
        { role: 'surface', points: [faceFoot, facePeak, valleyPeak] },
        { role: 'guide', points: [mainWall, underRidge, mainRidge] },
        { role: 'wall', points: [mainWall, mainRidge, ...(isSpanSelected ? [farWall] : [])] },
        { role: 'wall', points: [faceFoot, facePeak] },
      ],
      annotations: [
        {
          type: 'angle',
          key: 'mainPitch',
          vertex: mainWall,
          from: underRidge,
          to: mainRidge,
          isPermanent,
        },
        ...createDimension('mainRun', [mainWall, underRidge], 'bottom', isMainRoofLabeled),
        ...(isSpanSelected ? createDimension('span', [mainWall, farWall], 'bottom') : []),
        ...createDimension('mainRidgeHeight', [underRidge, mainRidge], 'right', isMainRoofLabeled),
        ...createDimension('dormerRidgeHeight', [mainWall, facePeak], 'left', isPermanent),
        ...createDimension('dormerRidgeLength', [facePeak, valleyPeak], 'aligned'),
        ...createDimension('setback', [mainWall, faceFoot], 'bottom'),
        ...createDimension('wallHeight', [faceFoot, facePlate], 'aligned'),
        ...createDimension('faceHeight', [faceFoot, facePeak], 'aligned'),
        ...createDimension('faceDistance', [faceFoot, mainWall], 'aligned'),
        ...createDimension('valleyFootDistance', [valleyFoot, faceFoot], 'aligned'),
        ...createDimension('valleyPeakDistance', [valleyPeak, faceFoot], 'aligned'),
      ],
    },
    drawFrameElevation({ ...dormer, context: dormer.plates }, main, { selectedKey }),
  );
}

/** From the side, or from the front while a measurement of the dormer's own slope is selected. */
export function drawElevation(
  inputs: DormerInputs,
  dormer: DormerSolution,
  selectedKey: string | undefined,
): Drawing {
  const frontKeys = [...Object.values(FRONT_KEYS), 'commonCutLength'];
  return selectedKey !== undefined && frontKeys.includes(selectedKey)
    ? drawFront(inputs, dormer, selectedKey)
    : drawSide(inputs, dormer, selectedKey);
}
