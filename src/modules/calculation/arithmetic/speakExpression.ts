import type { Operator } from '../../../models/Arithmetic';
import { toSpokenText } from '../../units';

export const OPERATOR_NAMES: Record<Operator, string> = {
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Times',
  '÷': 'Divided by',
};

export function speakExpression(text: string): string {
  return Object.entries(OPERATOR_NAMES).reduce(
    (spoken, [operator, name]) => spoken.replaceAll(operator, name.toLowerCase()),
    toSpokenText(text),
  );
}
