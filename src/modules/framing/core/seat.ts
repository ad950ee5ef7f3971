import { MAX_NOTCH_RATIO, MIN_SEAT_LENGTH } from '../../../constants/framing';
import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { InputError, Notice } from '../../../models/Calculation';
import type { GivenRafterLumber, RafterLumber } from '../../../models/Frame';
import { cosDegrees, sinDegrees, tanDegrees } from '../../geometry';

type Seat = Pick<RafterLumber, 'seatLength' | 'heightAbovePlate'>;

function calculateHeightAbovePlate(rafterDepth: number, pitch: number, seatLength: number): number {
  return rafterDepth / cosDegrees(pitch) - seatLength * tanDegrees(pitch);
}

/** The seat that leaves the shared height above the plate on a rafter of `pitch`. */
export function calculateSeatLength(
  lumber: Pick<RafterLumber, 'rafterDepth' | 'heightAbovePlate'>,
  pitch: number,
): number {
  return (lumber.rafterDepth / cosDegrees(pitch) - lumber.heightAbovePlate) / tanDegrees(pitch);
}

function calculateDefaultSeat({ rafterDepth, plateWidth }: GivenRafterLumber, pitch: number) {
  return Math.min(plateWidth, (rafterDepth * MAX_NOTCH_RATIO) / sinDegrees(pitch));
}

/** The seat and the height above the plate of a roof with one pitch, from whichever was typed. */
export function resolveSeat(given: GivenRafterLumber, pitch: number): Seat {
  const { rafterDepth, heightAbovePlate } = given;
  if (heightAbovePlate !== undefined) {
    const seatLength = calculateSeatLength({ rafterDepth, heightAbovePlate }, pitch);
    return { seatLength, heightAbovePlate };
  }
  const seatLength = given.seatLength ?? calculateDefaultSeat(given, pitch);
  return {
    seatLength,
    heightAbovePlate: calculateHeightAbovePlate(rafterDepth, pitch, seatLength),
  };
}

/** Two pitches share one height above the plate. `seatLength` is the steeper side's. */
export function resolveSharedSeat(given: GivenRafterLumber, pitches: number[]): Seat {
  const steepPitch = Math.max(...pitches);
  const shallowPitch = Math.min(...pitches);
  if (given.seatLength !== undefined || given.heightAbovePlate !== undefined) {
    return resolveSeat(given, steepPitch);
  }
  const defaults = pitches.map((pitch) => resolveSeat(given, pitch).heightAbovePlate);
  const cap = calculateHeightAbovePlate(given.rafterDepth, shallowPitch, MIN_SEAT_LENGTH);
  // Stock too shallow for the least seat keeps the shallower side's own default.
  const heightAbovePlate =
    cap > LENGTH_TOLERANCE ? Math.min(Math.max(...defaults), cap) : Math.min(...defaults);
  return resolveSeat({ ...given, heightAbovePlate }, steepPitch);
}

/** Refuses a typed seat that cuts through the rafter, or that leaves a side with no seat. */
export function validateSeat(lumber: RafterLumber, pitches: number[]): InputError[] {
  const { rafterDepth, heightAbovePlate } = lumber;
  const steepPitch = Math.max(...pitches);
  if (heightAbovePlate <= 0) {
    const maximum = rafterDepth / sinDegrees(steepPitch);
    return [{ inputKey: 'seatLength', code: 'seatTooLong', parameters: { maximum } }];
  }
  const maximum = rafterDepth / cosDegrees(Math.min(...pitches));
  if (heightAbovePlate <= maximum) return [];
  const minimum = calculateSeatLength({ rafterDepth, heightAbovePlate: maximum }, steepPitch);
  return minimum > LENGTH_TOLERANCE
    ? [{ inputKey: 'seatLength', code: 'noShallowSeat', parameters: { minimum, maximum } }]
    : [{ inputKey: 'heightAbovePlate', code: 'heightAbovePlateTooLarge', parameters: { maximum } }];
}

function createWarning(code: string, parameters: Notice['parameters']): Notice {
  return { code, parameters, level: 'warning', scope: 'results' };
}

/** The steepest side has the deepest notch. Each rule is reported once, for its worst side. */
export function listSeatNotices(lumber: RafterLumber, pitches: number[]): Notice[] {
  const { rafterDepth, plateWidth } = lumber;
  const steepPitch = Math.max(...pitches);
  const notchDepth = calculateSeatLength(lumber, steepPitch) * sinDegrees(steepPitch);
  const seatLengths = pitches.map((pitch) => calculateSeatLength(lumber, pitch));
  const shortestSeat = Math.min(...seatLengths);
  const longestSeat = Math.max(...seatLengths);
  const maximum = rafterDepth * MAX_NOTCH_RATIO;

  const notices: Notice[] = [];
  if (notchDepth > maximum + LENGTH_TOLERANCE) {
    notices.push(createWarning('notchTooDeep', { notchDepth, maximum }));
  }
  if (shortestSeat < MIN_SEAT_LENGTH - LENGTH_TOLERANCE) {
    const parameters = { seatLength: shortestSeat, minimum: MIN_SEAT_LENGTH };
    notices.push(createWarning('seatTooShort', parameters));
  }
  if (longestSeat > plateWidth + LENGTH_TOLERANCE) {
    notices.push(createWarning('seatPastPlate', { seatLength: longestSeat, plateWidth }));
  }
  return notices;
}
