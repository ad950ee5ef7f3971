import { RIB_THICKNESS_RATIO } from '../../../constants/curves';
import type { Curve } from '../../../models/Curve';
import type { Solid, Vector3 } from '../../../models/Geometry';
import { getStationKey } from '../../drawing';
import { buildHalfRib, buildRib, createPlane, subtractVectors, VERTICAL } from '../../geometry';
import type { PlanInputs, PlanSolution } from './planSolver';

const CENTER = { x: 0, y: 0, z: 0 };

/** Straight rafters, mitered against their neighbors at the peak, on the oval plate. */
export function buildPlanSolids(inputs: PlanInputs, { plate, tables }: PlanSolution): Solid[] {
  const { semiAxisA, semiAxisB, rise } = inputs;
  const thickness = RIB_THICKNESS_RATIO * Math.min(semiAxisA, semiAxisB);
  const directions = tables.hip.map(({ x, y, run }): Vector3 => ({ x: x / run, y: y / run, z: 0 }));

  const rafters = tables.hip.flatMap(({ x, y, run }, rowIndex) => {
    const xAxis = { x: x / run, y: y / run, z: 0 };
    const neighbors = [rowIndex - 1, (rowIndex + 1) % directions.length].flatMap(
      (index) => directions.at(index) ?? [],
    );
    const cuts = neighbors.map((neighbor) => createPlane(CENTER, subtractVectors(neighbor, xAxis)));
    const topEdge: Curve = (fraction) => ({ x: fraction * run, y: (1 - fraction) * rise });
    const mark = getStationKey('hip', rowIndex);
    return buildHalfRib(
      topEdge,
      { origin: CENTER, xAxis, yAxis: VERTICAL, thickness, cuts, mark },
      { segmentCount: 1 },
    );
  });

  const origin = { x: 0, y: 0, z: -thickness / 2 };
  const plateHalves = [1, -1].flatMap((side) =>
    buildRib(plate.getPoint, {
      origin,
      xAxis: { x: 1, y: 0, z: 0 },
      yAxis: { x: 0, y: side, z: 0 },
      thickness,
    }),
  );
  return [...rafters, ...plateHalves];
}
