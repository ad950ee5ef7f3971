import type { ParseErrorCode } from './ParseResult';

export type Operator = '+' | '−' | '×' | '÷';

/**
 * A length is in inches and an area in square inches. A `number` was typed without a unit, so
 * beside a length it can stand for inches or millimeters. A `ratio` came from a division, and cannot.
 */
export interface Operand {
  kind: 'length' | 'area' | 'number' | 'ratio';
  value: number;
}

export type Token =
  | { type: 'operator'; operator: Operator }
  /** An operand as the user typed it. */
  | { type: 'text'; text: string }
  /** An earlier result, at its exact value. */
  | { type: 'result'; operand: Operand };

export type ArithmeticErrorCode =
  | 'missingOperand'
  | 'divisionByZero'
  | 'lengthWithArea'
  | 'numberWithArea'
  | 'ratioWithLength'
  | 'volume'
  | 'divisionByArea'
  | 'ratioByLength'
  | 'resultTooLarge';

export type Evaluation =
  ({ ok: true } & Operand) | { ok: false; reason: ArithmeticErrorCode | ParseErrorCode };
