import type { DisplaySettings } from '../../../models/Settings';
import {
  describeFailure,
  describeOtherForms,
  evaluateTokens,
  formatOperand,
} from '../../calculators';
import { type ArithmeticState, dropLastOperator, listTokens } from './arithmeticReducer';

export type Readout =
  | { status: 'blank' }
  | { status: 'error'; message: string }
  | { status: 'result'; text: string; otherForms: string };

/** The running result. An error waits until the number is finished, since `÷ 0` may become `÷ 0.5`. */
export function describeReadout(state: ArithmeticState, settings: DisplaySettings): Readout {
  const tokens = dropLastOperator(listTokens(state));
  if (tokens.length === 0) return { status: 'blank' };
  const evaluation = evaluateTokens(tokens, settings.unitSystem);
  if (evaluation.ok) {
    return {
      status: 'result',
      text: formatOperand(evaluation, settings),
      otherForms: describeOtherForms(evaluation, settings),
    };
  }
  return state.isRefused || state.entry === ''
    ? { status: 'error', message: describeFailure(evaluation) }
    : { status: 'blank' };
}
