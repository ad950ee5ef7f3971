// Path data that several glossary drawings share, on the 120 × 90 grid.

/** A pair of commons in section. The plates' outside corners are (16, 62) and (104, 62). */
export const GABLE = {
  leftRafter: 'M6 64L58 22.4V31.4L19.75 62H16V65L6 73Z',
  rightRafter: 'M114 64L62 22.4V31.4L100.25 62H104V65L114 73Z',
  ridge: 'M58 22.4H62V36H58Z',
  walls: 'M16 62H23V86H16ZM97 62H104V86H97Z',
};
export const GABLE_SECTION = Object.values(GABLE).join('');

/** One common at 6/12. The plate's outside corner is (26, 62) and the ridge's center is x = 103. */
const RAFTER = {
  rafter: 'M8 61L100 15V29L34 62H26V66L8 75Z',
  ridge: 'M100 15H106V34H100Z',
  wall: 'M26 62H38V67H26ZM26 67H38V86H26Z',
};
export const RAFTER_ELEVATION = Object.values(RAFTER).join('');

/** The foot of a common, close up. The plate's outside corner is (52, 56). */
export const HEEL = {
  rafter: 'M104 4L20 46V84L52 68V56H76L104 42',
  plate: 'M52 56H84V66H52Z',
  stud: 'M52 88V66H84V88',
};
export const HEEL_ELEVATION = Object.values(HEEL).join('');

/** A hip end in plan. The hips meet the ridge at (48, 45). */
export const HIP_END = {
  walls: 'M114 9H12V81H114',
  hips: 'M12 9L48 45L12 81',
  ridge: 'M48 45H114',
  commons: 'M48 9V81M60 9V81M72 9V81M84 9V81M96 9V81M108 9V81',
  kingCommon: 'M12 45H48',
  jacks: 'M24 9V21H12M36 9V33H12M24 81V69H12M36 81V57H12',
};
export const HIP_END_PLAN = Object.values(HIP_END).join('');

/** One hip and its jacks in plan, close up. The corner of the walls is (26, 80). */
export const CORNER_PLAN = 'M26 6V80H112M26 80L100 6M46 80V60H26M66 80V40H26M86 80V20H26';

/** A jack's top edge against a hip. Its long point is (78, 38) and its short point (56, 60). */
export const JACK_AT_HIP = 'M6 38H78L56 60H6M104 12L114 22L50 86L40 76Z';

/** A bay window in plan, against the house wall at y = 22. */
export const BAY_PLAN = 'M4 22H116M8 22L40 62H80L112 22M40 62L54 22M80 62L66 22M60 22V62';

/** An ellipse centered on (60, 45), with semi-axes of 50 and 30 and its foci at x = 20 and 100. */
export const ELLIPSE = {
  outline: 'M10 45A50 30 0 0 1 110 45A50 30 0 0 1 10 45Z',
  axes: 'M4 45H116M60 8V82',
};
