import type { RafterLumber } from '../../../models/Frame';
import { cosDegrees, sinDegrees, tanDegrees } from '../../geometry';

interface CommonRafterInputs extends RafterLumber {
  pitch: number;
  run: number;
  overhang: number;
}

/** `run` and `span`, from whichever was typed. */
export function resolveRun({ run, span = NaN }: { run?: number; span?: number }) {
  const resolvedRun = run ?? span / 2;
  return { run: resolvedRun, span: 2 * resolvedRun };
}

/** The top of the ridge is level with the long point of a common that is `cutLength` long. */
export function calculateRidgeHeight(
  heightAbovePlate: number,
  pitch: number,
  cutLength: number | undefined,
) {
  return cutLength && heightAbovePlate + cutLength * sinDegrees(pitch);
}

/** The outputs of `catalogs/rafter.json`. `cutLength` is measured from the member, if it can be cut. */
export function getCommonRafterValues(inputs: CommonRafterInputs, cutLength: number | undefined) {
  const { pitch, run, overhang, seatLength, heightAbovePlate } = inputs;
  return {
    rise: run * tanDegrees(pitch),
    commonLength: run / cosDegrees(pitch),
    commonCutLength: cutLength,
    tailLength: overhang / cosDegrees(pitch),
    commonPlumbAngle: pitch,
    commonLevelAngle: 90 - pitch,
    seatLength,
    heightAbovePlate,
    ridgeHeight: calculateRidgeHeight(heightAbovePlate, pitch, cutLength),
  };
}
