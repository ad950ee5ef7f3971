import { MAX_LENGTH, MAX_MEMBER_COUNT } from '../../../constants/limits';
import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { InputError } from '../../../models/Calculation';
import { type DormerInputs, measureExtent } from './dormer';

function findRiseError({ width, rise }: DormerInputs): InputError | undefined {
  return rise > width / 2 + LENGTH_TOLERANCE
    ? { inputKey: 'rise', code: 'riseOverHalfWidth', parameters: { maximum: width / 2 } }
    : undefined;
}

function findDepthError(inputs: DormerInputs): InputError | undefined {
  const { mainPitch, dormerPitch } = inputs;
  if (dormerPitch >= mainPitch) {
    return { inputKey: 'dormerPitch', code: 'dormerTooSteep', parameters: { maximum: mainPitch } };
  }
  const { crownPlanDepth, crownSlopeDistance, ribCount } = measureExtent(inputs);
  if (crownSlopeDistance > MAX_LENGTH) {
    const inputKey = dormerPitch > 0 ? 'dormerPitch' : 'mainPitch';
    return { inputKey, code: 'valleyTooLong', parameters: { maximum: MAX_LENGTH } };
  }
  if (ribCount > MAX_MEMBER_COUNT) {
    const parameters = { maximum: MAX_MEMBER_COUNT, minimum: crownPlanDepth / MAX_MEMBER_COUNT };
    return { inputKey: 'rafterSpacing', code: 'tooManyRibs', parameters };
  }
  return undefined;
}

export function validateDormer(inputs: DormerInputs): InputError[] {
  return [findRiseError(inputs), findDepthError(inputs)].flatMap((error) => error ?? []);
}
