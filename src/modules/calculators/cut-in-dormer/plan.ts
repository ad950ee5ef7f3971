import { DORMER_CAPTIONS } from '../../../constants/dormerCaptions';
import type { Drawing } from '../../../models/Drawing';
import { createDimension, drawFramePlan, mergeDrawings } from '../../drawing';
import { clipPolygon, createRectangle } from '../../geometry';
import type { DormerInputs } from './inputs';
import type { DormerSolution } from './solver';

export function drawPlan(
  inputs: DormerInputs,
  dormer: DormerSolution,
  selectedKey: string | undefined,
): Drawing {
  const { dormerWidth, overhang, rafterSpacing } = inputs;
  const { peak, right, left } = dormer.site;
  const halfWidth = dormerWidth / 2;
  const eave = halfWidth + overhang;
  const valleyGradient = (peak.y - right.valleyFoot.y) / halfWidth;
  const faceCenter = { x: 0, y: 0 };
  const leftCorner = { x: -halfWidth, y: 0 };
  const rightCorner = { x: halfWidth, y: 0 };
  const plan = drawFramePlan(dormer, {
    outline: clipPolygon(
      createRectangle(-eave, 0, eave, peak.y),
      [1, -1].map((sign) => ({ x: sign * valleyGradient, y: 1, offset: peak.y })),
    ),
    roofLines: [
      [left.valleyFoot, peak, right.valleyFoot],
      [faceCenter, peak],
    ],
    selectedKey,
  });

  const valley = [left.valleyFoot, peak];
  const jackStep = Math.min(halfWidth, rafterSpacing / valleyGradient);
  const commonExcess = [0, jackStep].map((step) => ({
    x: halfWidth - step,
    y: right.valleyFoot.y,
  }));
  const spacingEnd = { x: halfWidth, y: rafterSpacing };
  return mergeDrawings(plan, {
    shapes: [{ role: 'wall', points: [leftCorner, rightCorner] }],
    annotations: [
      ...createDimension('dormerWidth', [leftCorner, rightCorner], 'bottom', true),
      ...createDimension('dormerRidgeLength', [rightCorner, peak], 'right', true),
      ...createDimension('overhang', [rightCorner, { x: eave, y: 0 }], 'bottom'),
      ...(selectedKey === 'rafterSpacing'
        ? createDimension(selectedKey, [rightCorner, spacingEnd], 'right')
        : []),
      ...createDimension('valleyPlanLength', [left.valleyFoot, peak], 'aligned'),
      {
        type: 'callout',
        key: 'valleyLength',
        points: valley,
        isPermanent: selectedKey === undefined,
      },
      { type: 'callout', key: 'jackDifference', points: commonExcess },
      { type: 'angle', key: 'planAngle', vertex: peak, from: faceCenter, to: right.valleyFoot },
      {
        type: 'caption',
        key: 'mainRoof',
        text: DORMER_CAPTIONS.mainRoof,
        point: peak,
        direction: 90,
        isPermanent: selectedKey === undefined,
      },
    ],
  });
}
