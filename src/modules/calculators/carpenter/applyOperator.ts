import { MIN_DIVISOR_MAGNITUDE } from '../../../constants/arithmetic';
import { MILLIMETERS_PER_INCH } from '../../../constants/units';
import type { Evaluation, Operand, Operator } from '../../../models/Arithmetic';
import type { UnitSystem } from '../../../models/Settings';

function isPlain({ kind }: Operand): boolean {
  return kind === 'number' || kind === 'ratio';
}

function getPlainKind(left: Operand, right: Operand): Operand['kind'] {
  return left.kind === 'ratio' || right.kind === 'ratio' ? 'ratio' : 'number';
}

/** A number typed without a unit is inches, or millimeters in metric. */
export function toInches({ kind, value }: Operand, unitSystem: UnitSystem): number {
  return kind === 'number' && unitSystem === 'metric' ? value / MILLIMETERS_PER_INCH : value;
}

function addOperands(left: Operand, right: Operand, unitSystem: UnitSystem): Evaluation {
  const value = left.value + right.value;
  if (isPlain(left) && isPlain(right)) return { ok: true, kind: getPlainKind(left, right), value };
  if (left.kind === right.kind) return { ok: true, kind: left.kind, value };

  const kinds = [left.kind, right.kind];
  if (kinds.includes('area')) {
    return { ok: false, reason: kinds.includes('length') ? 'lengthWithArea' : 'numberWithArea' };
  }
  if (kinds.includes('ratio')) return { ok: false, reason: 'ratioWithLength' };
  return {
    ok: true,
    kind: 'length',
    value: toInches(left, unitSystem) + toInches(right, unitSystem),
  };
}

function multiplyOperands(left: Operand, right: Operand): Evaluation {
  const value = left.value * right.value;
  if (isPlain(left) && isPlain(right)) return { ok: true, kind: getPlainKind(left, right), value };
  if (isPlain(left)) return { ok: true, kind: right.kind, value };
  if (isPlain(right)) return { ok: true, kind: left.kind, value };
  return left.kind === 'length' && right.kind === 'length'
    ? { ok: true, kind: 'area', value }
    : { ok: false, reason: 'volume' };
}

function divideOperands(left: Operand, right: Operand, unitSystem: UnitSystem): Evaluation {
  if (Math.abs(right.value) < MIN_DIVISOR_MAGNITUDE) return { ok: false, reason: 'divisionByZero' };
  const value = left.value / right.value;
  if (isPlain(right)) {
    return { ok: true, kind: isPlain(left) ? getPlainKind(left, right) : left.kind, value };
  }
  if (left.kind === right.kind) return { ok: true, kind: 'ratio', value };
  if (right.kind === 'area') return { ok: false, reason: 'divisionByArea' };
  if (left.kind === 'area') return { ok: true, kind: 'length', value };
  if (left.kind === 'ratio') return { ok: false, reason: 'ratioByLength' };
  return { ok: true, kind: 'ratio', value: toInches(left, unitSystem) / right.value };
}

export function applyOperator(
  left: Operand,
  operator: Operator,
  right: Operand,
  unitSystem: UnitSystem,
): Evaluation {
  switch (operator) {
    case '+':
      return addOperands(left, right, unitSystem);
    case '−':
      return addOperands(left, { ...right, value: -right.value }, unitSystem);
    case '×':
      return multiplyOperands(left, right);
    case '÷':
      return divideOperands(left, right, unitSystem);
  }
}
