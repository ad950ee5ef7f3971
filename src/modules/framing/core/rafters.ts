import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { RoofPlane } from '../../../models/Frame';
import type { Plane } from '../../../models/Geometry';
import type { LumberSize, Member, Stock } from '../../../models/Member';
import {
  cosDegrees,
  getDotProduct,
  intersectPlanes,
  scaleVector,
  sinDegrees,
} from '../../geometry';
import { getRoofPoint, getWallPosition } from './roofPlane';
import { getBearingPlane, getEndStations } from './stock';

export type MemberIdentity = Pick<Member, 'mark' | 'kind' | 'label' | 'lineLength'>;

interface RafterPlacement extends MemberIdentity, LumberSize {
  /** Along the wall, from its left end to the center of the rafter. */
  position: number;
  head: Plane[];
  /** For a rafter that ends on a valley or sleeper. Without it, it has a birdsmouth and a tail. */
  foot?: Plane[];
}

/** A rafter square to the wall, with its top edge in the roof plane. */
export function placeRafter(roofPlane: RoofPlane, placement: RafterPlacement): Member {
  const { along, inward, pitch, plateHeight, surface, eave } = roofPlane;
  const cosine = cosDegrees(pitch);
  const rafter: Member = {
    mark: placement.mark,
    kind: placement.kind,
    label: placement.label,
    lineLength: placement.lineLength,
    thickness: placement.thickness,
    depth: placement.depth,
    origin: getRoofPoint(roofPlane, placement.position, 0),
    axis: { x: inward.x * cosine, y: inward.y * cosine, z: sinDegrees(pitch) },
    across: scaleVector(along, -1),
    up: surface.normal,
    foot: placement.foot ?? [eave],
    head: placement.head,
  };
  if (!placement.foot) rafter.birdsmouth = { plateHeight };
  return rafter;
}

/** The jacks of one roof plane that bear on one hip. */
export interface JackSeries extends LumberSize {
  roofPlane: RoofPlane;
  hip: Stock;
  /** The wall position and line length of the rafter that the jacks step from. */
  startPosition: number;
  startLineLength: number;
  spacing: number;
  /** Jack `k` has the mark `markPrefix + k`. */
  markPrefix: string;
  /** Names the side in labels: "Main" gives "Main jack". */
  sideLabel?: string;
  /** Other faces that the longest jacks can meet before they reach the hip. */
  obstacles?: Plane[];
}

/** Jacks step toward the foot of the hip: 1 along the wall, or -1 against it. */
function getStepSign({ roofPlane, hip }: JackSeries): number {
  return getDotProduct(hip.axis, roofPlane.along) > 0 ? -1 : 1;
}

function getHipFace(series: JackSeries): Plane {
  return getBearingPlane(series.hip, getStepSign(series) > 0 ? 'left' : 'right');
}

/** The number of whole `spacing` steps that end short of `distance`. */
export function countSteps(distance: number, spacing: number): number {
  return Math.max(0, Math.ceil((distance - LENGTH_TOLERANCE) / spacing) - 1);
}

/** Counts the jacks whose short point is more than `run` inside the wall line. */
function countJacksInside(series: JackSeries, run: number): number {
  const { roofPlane, startPosition, spacing, thickness } = series;
  const { normal, offset } = roofPlane.wall;
  const shortPointLimit = { normal, offset: offset + run };
  const lastShortPoint = intersectPlanes(roofPlane.surface, shortPointLimit, getHipFace(series));
  const distance =
    (getWallPosition(roofPlane, lastShortPoint) - startPosition) * getStepSign(series);
  return countSteps(distance - thickness / 2, spacing);
}

/**
 * Counts the jacks without placing them. The last has its short point at least one thickness inside
 * the eave, because a shorter scrap cannot be nailed.
 */
export function countJacks(series: JackSeries): number {
  return countJacksInside(series, series.thickness - series.roofPlane.overhang);
}

function convertToTailJack(jack: Member, series: JackSeries, position: number): Member {
  const { roofPlane, thickness, sideLabel } = series;
  const { plateHeight, wall, wallLength, overhang, pitch } = roofPlane;
  const tailJack: Member = {
    ...jack,
    birdsmouth: undefined,
    kind: 'tailJack',
    label: sideLabel ? `${sideLabel} tail jack` : 'Tail jack',
    lineLength: jack.lineLength + overhang / cosDegrees(pitch),
  };
  const { left, right } = getEndStations(jack, 'head');
  const isBesideWall = position > -thickness / 2 && position < wallLength + thickness / 2;
  if (isBesideWall && Math.max(left, right) > LENGTH_TOLERANCE)
    tailJack.relief = { plateHeight, wall };
  return tailJack;
}

/** Places jacks 1 to `countJacks`. One that misses the plate becomes a tail jack. */
export function placeJacks(series: JackSeries): Member[] {
  const { roofPlane, hip, startPosition, spacing, thickness, depth, sideLabel } = series;
  const head = [getHipFace(series), ...(series.obstacles ?? [])];
  const step = getStepSign(series) * spacing;
  const planTangent =
    getDotProduct(hip.axis, roofPlane.inward) / getDotProduct(hip.axis, roofPlane.along);
  const difference = (spacing * Math.abs(planTangent)) / cosDegrees(roofPlane.pitch);

  const seatedCount = countJacksInside(series, LENGTH_TOLERANCE);

  return Array.from({ length: countJacks(series) }, (_, index) => {
    const stepCount = index + 1;
    const position = startPosition + stepCount * step;
    const jack = placeRafter(roofPlane, {
      mark: `${series.markPrefix}${stepCount}`,
      kind: 'jack',
      label: sideLabel ? `${sideLabel} jack` : 'Jack',
      lineLength: series.startLineLength - stepCount * difference,
      thickness,
      depth,
      position,
      head,
    });
    const isOverPlate =
      position >= -LENGTH_TOLERANCE &&
      position <= roofPlane.wallLength + LENGTH_TOLERANCE &&
      stepCount <= seatedCount;
    return isOverPlate ? jack : convertToTailJack(jack, series, position);
  });
}
