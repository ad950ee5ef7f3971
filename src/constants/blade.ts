export const MAX_BLADE_SPEED = 5;

/** How long Calculate spins the blade, indexed by the blade speed setting. */
export const BLADE_DURATIONS_MS = [0, 900, 700, 520, 380, 250];

/** How long one revolution takes, indexed by the blade speed setting. */
export const BLADE_REVOLUTIONS_MS = [0, 3600, 2400, 1600, 1100, 750];

/** The side of the square that `BLADE_PATH` fills. */
export const BLADE_BOX_SIZE = 48;

const TOOTH_COUNT = 14;
const TIP_RADIUS = 23.5;
const SHOULDER_RADIUS = 21.5;
const GULLET_RADIUS = 17.5;
const ARBOR_RADIUS = 3.5;
const CENTER = BLADE_BOX_SIZE / 2;

function formatPoint(radius: number, toothPosition: number): string {
  const angle = (2 * Math.PI * toothPosition) / TOOTH_COUNT;
  const x = CENTER + radius * Math.cos(angle);
  const y = CENTER + radius * Math.sin(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

const toothPoints = Array.from({ length: TOOTH_COUNT }, (_, index) => [
  formatPoint(GULLET_RADIUS, index),
  formatPoint(SHOULDER_RADIUS, index + 0.4),
  formatPoint(TIP_RADIUS, index + 0.92),
  formatPoint(GULLET_RADIUS + 1, index + 0.8),
]).flat();

// The arbor hole winds against the teeth, so the default fill rule leaves it open.
const arborHole = `M${CENTER - ARBOR_RADIUS} ${CENTER}a${ARBOR_RADIUS} ${ARBOR_RADIUS} 0 1 0 ${2 * ARBOR_RADIUS} 0a${ARBOR_RADIUS} ${ARBOR_RADIUS} 0 1 0 ${-2 * ARBOR_RADIUS} 0Z`;

/** SVG path data of a circular saw blade that cuts clockwise. */
export const BLADE_PATH = `M${toothPoints.join('L')}Z${arborHole}`;
