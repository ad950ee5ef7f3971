import { RIB_INNER_SCALE, RIB_THICKNESS_RATIO } from '../../../constants/curves';
import type { Arch } from '../../../models/Curve';
import type { Solid, Vector3 } from '../../../models/Geometry';
import {
  addVectors,
  buildHalfRib,
  buildPrismSolids,
  createPlane,
  createRectangle,
  normalizeVector,
  scaleVector,
  subtractVectors,
  VERTICAL,
} from '../../geometry';
import type { ProfileInputs, ProfileSolution } from './profileSolver';

/** The point of the plan under the top of the hip. */
const CENTER = { x: 0, y: 0, z: 0 };

/** Where the rafters stand, as fractions of the way to the corner: the common, then its jacks. */
const RAFTER_FRACTIONS = [0, 0.25, 0.5, 0.75];

interface RoofSide {
  common: Arch;
  /** The level direction from the top of the common to its wall. */
  outward: Vector3;
  mark: string;
}

function buildSide(side: RoofSide, otherSide: RoofSide, thickness: number): Solid[] {
  const { common, outward, mark } = side;
  const run = common.halfWidth;
  const wallLength = otherSide.common.halfWidth;
  const towardHip = subtractVectors(
    scaleVector(otherSide.outward, run),
    scaleVector(outward, wallLength),
  );
  const hipCenter = createPlane(CENTER, towardHip);
  const hipFace = { ...hipCenter, offset: -thickness / 2 };

  const rafters = RAFTER_FRACTIONS.flatMap((fraction) => {
    const origin = scaleVector(otherSide.outward, fraction * wallLength);
    const placement = { origin, xAxis: outward, yAxis: VERTICAL, thickness, mark };
    return buildHalfRib(common.getPoint, { ...placement, cuts: [hipFace] });
  });
  const plate = buildPrismSolids(
    createRectangle(-thickness, RIB_INNER_SCALE * run, wallLength, run),
    {
      origin: scaleVector(VERTICAL, -thickness / 2),
      xAxis: otherSide.outward,
      yAxis: outward,
      thickness,
      cuts: [hipCenter],
    },
  );
  return [...rafters, ...plate];
}

/** One corner of the roof: the hip, and each side's common, jacks and plate. */
export function buildProfileSolids(inputs: ProfileInputs, { arches }: ProfileSolution): Solid[] {
  const { run, adjacentRun } = inputs;
  const thickness = RIB_THICKNESS_RATIO * Math.min(run, adjacentRun);
  const main = { common: arches.common, outward: { x: 0, y: -1, z: 0 }, mark: 'commonArcLength' };
  const adjacent = {
    common: arches.adjacent,
    outward: { x: -1, y: 0, z: 0 },
    mark: 'adjacentArcLength',
  };
  const corner = addVectors(
    scaleVector(main.outward, run),
    scaleVector(adjacent.outward, adjacentRun),
  );
  const hip = buildHalfRib(arches.hip.getPoint, {
    origin: CENTER,
    xAxis: normalizeVector(corner),
    yAxis: VERTICAL,
    thickness,
    mark: 'hipArcLength',
  });
  return [...hip, ...buildSide(main, adjacent, thickness), ...buildSide(adjacent, main, thickness)];
}
