import { MAX_TAPE_LINE_COUNT } from '../../../constants/arithmetic';
import type { Operand, Operator, Token } from '../../../models/Arithmetic';
import type { UnitSystem } from '../../../models/Settings';
import { evaluateTokens, tokenizeExpression } from '../../calculators';
import { editText, type TextEdit } from '../keypad/editText';

export interface TapeLine {
  id: number;
  tokens: Token[];
  result: Operand;
  /** The units that its bare numbers were read in, which it keeps after a change of settings. */
  unitSystem: UnitSystem;
}

export interface ArithmeticState {
  /** The expression up to the text being typed. */
  tokens: Token[];
  /** One operand from the keypad, or any part of an expression from a keyboard or a paste. */
  entry: string;
  /** Equals was pressed on an expression that has no result, and nothing has changed since. */
  isRefused: boolean;
  /** Oldest first. */
  tape: TapeLine[];
}

type ExpressionAction =
  | TextEdit
  | { type: 'setEntry'; text: string }
  | { type: 'operator'; operator: Operator }
  | { type: 'reuse'; operand: Operand };

export type ArithmeticAction =
  | ExpressionAction
  | { type: 'equals'; unitSystem: UnitSystem }
  | { type: 'restore'; state: ArithmeticState };

type Expression = Pick<ArithmeticState, 'tokens' | 'entry'>;

export const INITIAL_STATE: ArithmeticState = { tokens: [], entry: '', isRefused: false, tape: [] };

function dropLastOperand(tokens: Token[]): Token[] {
  return tokens.at(-1)?.type === 'operator' ? tokens : tokens.slice(0, -1);
}

export function dropLastOperator(tokens: Token[]): Token[] {
  return tokens.at(-1)?.type === 'operator' ? tokens.slice(0, -1) : tokens;
}

export function listTokens({ tokens, entry }: Expression): Token[] {
  return [...tokens, ...tokenizeExpression(entry)];
}

/** A second operator replaces the first. Only a minus sign can start an expression. */
function appendOperator(expression: Expression, operator: Operator): Expression {
  const tokens = dropLastOperator(listTokens(expression));
  if (tokens.length === 0 && operator !== '−') return { tokens, entry: '' };
  return { tokens: [...tokens, { type: 'operator', operator }], entry: '' };
}

/** Deleting an operator reopens the number before it for editing. */
function deleteLastToken(tokens: Token[]): Expression {
  const remaining = tokens.slice(0, -1);
  const last = remaining.at(-1);
  return last?.type === 'text'
    ? { tokens: remaining.slice(0, -1), entry: last.text }
    : { tokens: remaining, entry: '' };
}

/** A number typed straight after a result takes that result's place. */
function replaceEntry(tokens: Token[], entry: string): Expression {
  const startsWithOperand = tokenizeExpression(entry)[0]?.type === 'text';
  return { tokens: startsWithOperand ? dropLastOperand(tokens) : tokens, entry };
}

function editExpression(expression: Expression, action: ExpressionAction): Expression {
  const { tokens, entry } = expression;
  switch (action.type) {
    case 'setEntry':
      return replaceEntry(tokens, action.text);
    case 'operator':
      return appendOperator(expression, action.operator);
    case 'reuse': {
      const result: Token = { type: 'result', operand: action.operand };
      return { tokens: [...dropLastOperand(listTokens(expression)), result], entry: '' };
    }
    case 'clear':
      return { tokens: [], entry: '' };
    default:
      return action.type === 'backspace' && entry === ''
        ? deleteLastToken(tokens)
        : replaceEntry(tokens, editText(entry, action));
  }
}

/** Prints the expression on the tape, and carries its exact result into the next one. */
function finishExpression(state: ArithmeticState, unitSystem: UnitSystem): ArithmeticState {
  const tokens = dropLastOperator(listTokens(state));
  const isAlreadyFinished = tokens.length === 1 && tokens[0]?.type === 'result';
  if (tokens.length === 0 || isAlreadyFinished) return state;

  const evaluation = evaluateTokens(tokens, unitSystem);
  if (!evaluation.ok) return { ...state, isRefused: true };
  const result = { kind: evaluation.kind, value: evaluation.value };
  const line = { id: (state.tape.at(-1)?.id ?? 0) + 1, tokens, result, unitSystem };
  return {
    tokens: [{ type: 'result', operand: result }],
    entry: '',
    isRefused: false,
    tape: [...state.tape, line].slice(-MAX_TAPE_LINE_COUNT),
  };
}

export function reduceArithmetic(
  state: ArithmeticState,
  action: ArithmeticAction,
): ArithmeticState {
  switch (action.type) {
    case 'equals':
      return finishExpression(state, action.unitSystem);
    case 'restore':
      return action.state;
    default:
      return { ...state, ...editExpression(state, action), isRefused: false };
  }
}
