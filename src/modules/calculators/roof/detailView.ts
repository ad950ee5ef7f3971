import type { DrawingView } from '../../../models/Solver';
import { drawRafterDetail, type RafterDetail } from '../../drawing';
import { createStickView } from '../corner/stickView';

/** The rafter's cuts at true scale, or the selected angle on its stick. */
export function createDetailView<Inputs extends object>(
  getDetail: (inputs: Inputs, selectedKey: string | undefined) => RafterDetail,
  stickView: DrawingView = createStickView(),
): DrawingView<Inputs> {
  return {
    id: 'detail',
    label: 'Detail',
    description:
      'A close view of the selected cut. The rafter stands {heightAbovePlate} above the plate at its heel.',
    draw(inputs, solution, selectedKey) {
      const stick =
        selectedKey === undefined ? undefined : stickView.draw(inputs, solution, selectedKey);
      const hasSelectedAngle = stick?.annotations.some(({ key }) => key === selectedKey);
      return stick && hasSelectedAngle ? stick : drawRafterDetail(getDetail(inputs, selectedKey));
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
