import type { Drawing } from '../../../models/Drawing';
import type { DrawingView } from '../../../models/Solver';
import { drawHipSection, drawRafterDetail, type RafterDetail } from '../../drawing';
import type { StickAngle, StickDrawer } from '../corner/stickDrawers';
import { createStickView } from '../corner/stickView';

/** The section of a hip between equal pitches, which has no shift and no sides to name. */
function drawCenteredHip({ value: hipDrop, getValue }: StickAngle): Drawing {
  const edgeOffset = getValue('hipThickness') / 2;
  const { shapes, annotations } = drawHipSection({
    mainEdgeOffset: edgeOffset,
    adjacentEdgeOffset: edgeOffset,
    hipShift: 0,
    hipDrop,
  });
  return {
    shapes: shapes.filter(({ keys }) => !keys?.includes('hipShift')),
    annotations: annotations.filter(({ key }) => key === 'hipDrop' || key === 'hipThickness'),
  };
}

function drawHipBirdsmouth({ key, value, getValue }: StickAngle): Drawing {
  const lumber = {
    rafterThickness: getValue('hipThickness'),
    rafterDepth: getValue('hipDepth'),
    plateWidth: getValue('plateWidth'),
    heightAbovePlate: value,
  };
  const pitch = getValue('hipPlumbAngle');
  const overhang = getValue('overhang');
  return drawRafterDetail({ pitch, overhang, lumber, heightKey: key, seatKeys: [] }, key);
}

/** The hip's results that are not angles, for `createStickView`. */
export const HIP_DRAWERS: Record<string, StickDrawer> = {
  hipDrop: drawCenteredHip,
  hipHeightAbovePlate: drawHipBirdsmouth,
};

/** The rafter's cuts at true scale, or what `stickView` draws for the selected result. */
export function createDetailView<Inputs extends object>(
  getDetail: (inputs: Inputs, selectedKey: string | undefined) => RafterDetail,
  stickView: DrawingView = createStickView({ drawers: HIP_DRAWERS }),
): DrawingView<Inputs> {
  return {
    id: 'detail',
    label: 'Detail',
    description:
      'A close view of the selected cut. The rafter stands {heightAbovePlate} above the plate at its heel.',
    buildDrawing(inputs, solution, selectedKey) {
      const isResultSelected = selectedKey !== undefined && selectedKey in solution.values;
      const stick = isResultSelected
        ? stickView.buildDrawing(inputs, solution, selectedKey)
        : undefined;
      if (stick?.annotations.some(({ key }) => key === selectedKey)) return stick;
      return drawRafterDetail(getDetail(inputs, selectedKey), selectedKey);
    },
  };
}

export function getRidgeSection(
  inputs: { ridgeThickness: number; ridgeDepth: number },
  caption = 'Ridge',
) {
  return { key: 'ridge', caption, thickness: inputs.ridgeThickness, depth: inputs.ridgeDepth };
}

export function getHipSection(inputs: { hipThickness: number; hipDepth: number }, caption = 'Hip') {
  return { key: 'hip', caption, thickness: inputs.hipThickness, depth: inputs.hipDepth };
}
