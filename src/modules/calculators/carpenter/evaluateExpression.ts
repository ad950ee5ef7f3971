import { MAX_RESULT_MAGNITUDE } from '../../../constants/arithmetic';
import type { Evaluation, Operator, Token } from '../../../models/Arithmetic';
import type { UnitSystem } from '../../../models/Settings';
import { parseLength, parseNumber } from '../../units';
import { applyOperator } from './applyOperator';
import { tokenizeExpression } from './tokenizeExpression';

/** An operand, or the first error within it, and the operator that joins it to what precedes it. */
interface Term {
  operator: Operator;
  evaluation: Evaluation;
}

const MISSING_OPERAND: Evaluation = { ok: false, reason: 'missingOperand' };

function readOperand(token: Token | undefined, unitSystem: UnitSystem): Evaluation {
  if (!token || token.type === 'operator') return MISSING_OPERAND;
  if (token.type === 'result') return { ok: true, ...token.operand };
  const number = parseNumber(token.text);
  if (number.ok) return { ...number, kind: 'number' };
  const length = parseLength(token.text, unitSystem);
  return length.ok ? { ...length, kind: 'length' } : length;
}

/** Pairs each operand with its operator. A minus sign where an operand is due negates that operand. */
function readTerms(tokens: Token[], unitSystem: UnitSystem): Term[] {
  const terms: Term[] = [];
  let operator: Operator = '+';
  let index = 0;
  for (;;) {
    const first = tokens[index];
    const isNegated = first?.type === 'operator' && first.operator === '−';
    const operandIndex = isNegated ? index + 1 : index;
    const operand = readOperand(tokens[operandIndex], unitSystem);
    const evaluation = operand.ok && isNegated ? { ...operand, value: 0 - operand.value } : operand;
    terms.push({ operator, evaluation });

    const next = tokens[operandIndex + 1];
    if (!next || !evaluation.ok) return terms;
    if (next.type !== 'operator') return [...terms, { operator, evaluation: MISSING_OPERAND }];
    operator = next.operator;
    index = operandIndex + 2;
  }
}

/** Merges, from left to right, each term that has one of `operators` into the term before it. */
function mergeTerms(terms: Term[], operators: Operator[], unitSystem: UnitSystem): Term[] {
  const merged: Term[] = [];
  for (const term of terms) {
    const previous = operators.includes(term.operator) ? merged.pop() : undefined;
    merged.push(previous ? joinTerms(previous, term, unitSystem) : term);
  }
  return merged;
}

function joinTerms(left: Term, right: Term, unitSystem: UnitSystem): Term {
  if (!left.evaluation.ok) return left;
  const evaluation = right.evaluation.ok
    ? applyOperator(left.evaluation, right.operator, right.evaluation, unitSystem)
    : right.evaluation;
  return { operator: left.operator, evaluation };
}

/** Evaluates with × and ÷ before + and −, and rounds nothing. */
export function evaluateTokens(tokens: Token[], unitSystem: UnitSystem): Evaluation {
  if (tokens.length === 0) return { ok: false, reason: 'empty' };
  const products = mergeTerms(readTerms(tokens, unitSystem), ['×', '÷'], unitSystem);
  const evaluation = mergeTerms(products, ['+', '−'], unitSystem)[0]?.evaluation ?? MISSING_OPERAND;
  const isTooLarge = evaluation.ok && !(Math.abs(evaluation.value) <= MAX_RESULT_MAGNITUDE);
  return isTooLarge ? { ok: false, reason: 'resultTooLarge' } : evaluation;
}

/** Evaluates text such as `12' 6-3/8" + 3' 8-1/2" ÷ 2`. */
export function evaluateExpression(text: string, unitSystem: UnitSystem): Evaluation {
  return evaluateTokens(tokenizeExpression(text), unitSystem);
}
