import { RIB_INNER_SCALE, RIB_THICKNESS_RATIO } from '../../../constants/curves';
import type { Arch } from '../../../models/Curve';
import type { Solid, Vector3 } from '../../../models/Geometry';
import {
  buildHalfRib,
  buildPrismSolids,
  buildRib,
  createPlane,
  createRectangle,
  getCrossProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  VERTICAL,
} from '../../geometry';
import type { VaultInputs, VaultSolution } from './solver';

const CENTER = { x: 0, y: 0, z: 0 };

const SIGNS = [1, -1];

/** Where a cell's ribs stand, as fractions of the way from the crown to the wall. */
const RIB_FRACTIONS = [1 / 3, 2 / 3, 1];

/** A corner post's width, in rib thicknesses. */
const POST_WIDTH_RATIO = 5;

/** One of the four wedges between the groins. */
interface Cell {
  rib: Arch;
  /** The level direction from the crown to the cell's wall, and the distance to it. */
  outward: Vector3;
  depth: number;
  mark: string;
}

function buildCell({ rib, outward, depth, mark }: Cell, thickness: number): Solid[] {
  const xAxis = getCrossProduct(outward, VERTICAL);
  const groinFaces = SIGNS.map((sign) => {
    const towardGroin = subtractVectors(
      scaleVector(xAxis, sign * depth),
      scaleVector(outward, rib.halfWidth),
    );
    return { normal: normalizeVector(towardGroin), offset: -thickness / 2 };
  });
  return RIB_FRACTIONS.flatMap((fraction) => {
    const origin = scaleVector(outward, fraction * depth);
    const placement = { origin, xAxis, yAxis: VERTICAL, thickness, cuts: groinFaces, mark };
    return buildRib(rib.getPoint, placement);
  });
}

/** The half groin that runs to `corner`, mitered against the other three at the crown. */
function buildHalfGroin(groin: Arch, corner: Vector3, thickness: number): Solid[] {
  return buildHalfRib(groin.getPoint, {
    origin: CENTER,
    xAxis: normalizeVector(corner),
    yAxis: VERTICAL,
    thickness,
    cuts: [
      createPlane(CENTER, { x: -corner.x, y: 0, z: 0 }),
      createPlane(CENTER, { x: 0, y: -corner.y, z: 0 }),
    ],
    mark: 'groinArcLength',
  });
}

/** A stub of the post that carries the vault at `corner`. */
function buildPost(corner: Vector3, thickness: number): Solid[] {
  const width = POST_WIDTH_RATIO * thickness;
  const outline = createRectangle(-width / 2, -2 * width, width / 2, 0);
  const origin = scaleVector(corner, (1 + RIB_INNER_SCALE) / 2);
  const xAxis = { x: 1, y: 0, z: 0 };
  return buildPrismSolids(outline, { origin, xAxis, yAxis: VERTICAL, thickness: width });
}

/** The span lies along x. Each cell has a whole rib at its wall, and shorter ones toward the crown. */
export function buildVaultSolids(inputs: VaultInputs, { arches }: VaultSolution): Solid[] {
  const { span, crossSpan } = inputs;
  const { groin, rib, crossRib } = arches;
  const thickness = RIB_THICKNESS_RATIO * Math.min(rib.halfWidth, crossRib.halfWidth);
  const corners = SIGNS.flatMap((xSign) =>
    SIGNS.map((ySign) => ({ x: (xSign * span) / 2, y: (ySign * crossSpan) / 2, z: 0 })),
  );
  const cells = SIGNS.flatMap((sign): Cell[] => [
    { rib, outward: { x: 0, y: sign, z: 0 }, depth: crossSpan / 2, mark: 'ribArcLength' },
    { rib: crossRib, outward: { x: sign, y: 0, z: 0 }, depth: span / 2, mark: 'crossRibArcLength' },
  ]);
  return [
    ...corners.flatMap((corner) => buildHalfGroin(groin, corner, thickness)),
    ...cells.flatMap((cell) => buildCell(cell, thickness)),
    ...corners.flatMap((corner) => buildPost(corner, thickness)),
  ];
}
