import { ANGLE_TOLERANCE } from '../../../constants/tolerances';
import type { DisplaySettings } from '../../../models/Settings';
import { formatAngle } from '../../units';

/** The most that an ordinary circular saw tilts. */
const MAX_SAW_BEVEL = 45;

/** Says how to cut a `bevel` that the saw cannot tilt to. Any other bevel needs no note. */
export function describeSteepBevel(bevel: number, settings: DisplaySettings): string | undefined {
  const magnitude = Math.abs(bevel);
  if (!(magnitude > MAX_SAW_BEVEL + ANGLE_TOLERANCE && magnitude < 90)) return undefined;
  const complement = formatAngle(90 - magnitude, settings.angleFormat);
  return `Past 45°: cut the end with no bevel first, then set ${complement} and ride the saw on that end cut.`;
}
