import { RIB_THICKNESS_RATIO } from '../../../constants/curves';
import type { Solid } from '../../../models/Geometry';
import { buildPrismSolids, buildRib, createRectangle, VERTICAL } from '../../geometry';
import type { EllipseInputs, EllipseSolution } from './solver';

/** The upper half of the ellipse as an arch, standing on a sill along axis a. */
export function buildEllipseSolids(inputs: EllipseInputs, { arch }: EllipseSolution): Solid[] {
  const { semiAxisA, semiAxisB } = inputs;
  const thickness = 2 * RIB_THICKNESS_RATIO * Math.min(semiAxisA, semiAxisB);
  const axes = { origin: { x: 0, y: 0, z: 0 }, xAxis: { x: 1, y: 0, z: 0 }, yAxis: VERTICAL };
  const sill = createRectangle(-semiAxisA, -thickness, semiAxisA, 0);
  return [
    ...buildRib(arch.getPoint, { ...axes, thickness, mark: 'perimeter' }, { segmentCount: 20 }),
    ...buildPrismSolids(sill, { ...axes, thickness: 3 * thickness }),
  ];
}
