import { MAX_DRAWN_RIB_COUNT } from '../../../constants/curves';
import type { Curve } from '../../../models/Curve';
import type { Plane, Solid, Vector3 } from '../../../models/Geometry';
import { decimateItems, getStationKey } from '../../drawing';
import {
  buildPrismSolids,
  buildRib,
  cosDegrees,
  createPlane,
  createRectangle,
  getCrossProduct,
  movePoint,
  scaleVector,
  sinDegrees,
  tanDegrees,
  VERTICAL,
} from '../../geometry';
import type { Dormer, DormerInputs } from './dormer';
import type { DormerSolution } from './solver';

/** The middle of the face's foot. x runs across the face, and y back into the main roof. */
const ORIGIN = { x: 0, y: 0, z: 0 };
const ACROSS = { x: 1, y: 0, z: 0 };
const BACKWARD = { x: 0, y: 1, z: 0 };

/** A dormer's ribs are sawn deep for their small rise. */
const INNER_SCALE = 0.8;

/** Less than the least spacing, so that ribs never touch. A model-sized dormer gets thinner ones. */
const MAX_RIB_THICKNESS = 1.5;

/** The main roof is shown past the valley on every side by this share of the half width. */
const ROOF_MARGIN = 0.2;

function getUpSlope(pitch: number): Vector3 {
  return { x: 0, y: cosDegrees(pitch), z: sinDegrees(pitch) };
}

/** The cut that keeps what is above a slope of `pitch`, which crosses the face at `height`. */
function createSlopeCut(pitch: number, height: number): Plane {
  return createPlane(scaleVector(VERTICAL, height), getCrossProduct(getUpSlope(pitch), ACROSS));
}

function buildRibs(inputs: DormerInputs, solution: DormerSolution, thickness: number): Solid[] {
  const { mainPitch, dormerPitch } = inputs;
  const { arch, wallHeight } = solution.dormer;
  const cuts = [createSlopeCut(mainPitch, 0), createSlopeCut(dormerPitch, wallHeight)];
  const indexedRibs = Array.from(solution.tables.ribs.entries());
  return decimateItems(indexedRibs, MAX_DRAWN_RIB_COUNT).flatMap(([rowIndex, { distance }]) => {
    const baseHeight = wallHeight + distance * tanDegrees(dormerPitch);
    const origin = { x: 0, y: distance + thickness / 2, z: baseHeight };
    const mark = getStationKey('ribs', rowIndex);
    const placement = { origin, xAxis: ACROSS, yAxis: VERTICAL, thickness, cuts, mark };
    return buildRib(arch.getPoint, placement, { innerScale: INNER_SCALE });
  });
}

function buildWalls({ mainPitch }: DormerInputs, dormer: Dormer): Solid[] {
  const { arch, wallHeight, closingRate } = dormer;
  if (wallHeight === 0) return [];
  const depth = wallHeight / closingRate;
  const triangle = [
    { x: 0, y: 0 },
    { x: depth, y: depth * tanDegrees(mainPitch) },
    { x: 0, y: wallHeight },
  ];
  const thickness = (1 - INNER_SCALE) * arch.halfWidth;
  return [1, -1].flatMap((side) => {
    const origin = scaleVector(ACROSS, side * (arch.halfWidth - thickness / 2));
    return buildPrismSolids(triangle, { origin, xAxis: BACKWARD, yAxis: VERTICAL, thickness });
  });
}

/** The curved valley board that the ribs stand on, and the main roof's sheathing under it. */
function buildMainRoof({ mainPitch }: DormerInputs, dormer: Dormer, thickness: number): Solid[] {
  const { arch, valleyCurve, crownSlopeDistance } = dormer;
  const yAxis = getUpSlope(mainPitch);
  const downward = getCrossProduct(yAxis, ACROSS);
  const layer = { xAxis: ACROSS, yAxis, thickness: thickness / 2 };
  const boardCenter = movePoint(ORIGIN, downward, layer.thickness / 2);

  const footDistance = valleyCurve(1).y;
  const boardCurve: Curve = (fraction) => {
    const { x, y } = valleyCurve(fraction);
    return { x, y: y - footDistance };
  };
  const board = buildRib(
    boardCurve,
    { ...layer, origin: movePoint(boardCenter, yAxis, footDistance), mark: 'valleyLength' },
    { innerScale: INNER_SCALE },
  );

  const margin = ROOF_MARGIN * arch.halfWidth;
  const halfWidth = arch.halfWidth + margin;
  const sheathing = buildPrismSolids(
    createRectangle(-halfWidth, -margin, halfWidth, crownSlopeDistance + margin),
    { ...layer, origin: movePoint(boardCenter, downward, layer.thickness) },
  );
  return [...board, ...sheathing];
}

export function buildDormerSolids(inputs: DormerInputs, solution: DormerSolution): Solid[] {
  const { dormer } = solution;
  const thickness = Math.min(MAX_RIB_THICKNESS, inputs.width / 16);
  return [
    ...buildRibs(inputs, solution, thickness),
    ...buildWalls(inputs, dormer),
    ...buildMainRoof(inputs, dormer, thickness),
  ];
}
