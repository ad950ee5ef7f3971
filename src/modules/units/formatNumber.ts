export const NOT_FINITE_TEXT = '—';

/** Keeps a value that is a half tick in exact arithmetic from rounding down in floating point. */
const HALF_TICK_TOLERANCE = 1e-9;

/** The magnitude of `value` as a whole number of ticks, and its sign unless it rounds to zero. */
export function roundToTicks(value: number, ticksPerUnit: number): { sign: string; ticks: number } {
  const ticks = Math.round(Math.abs(value) * ticksPerUnit + HALF_TICK_TOLERANCE);
  return { sign: value < 0 && ticks > 0 ? '-' : '', ticks };
}

export function formatFixed(value: number, decimalCount: number): string {
  const ticksPerUnit = 10 ** decimalCount;
  const { sign, ticks } = roundToTicks(value, ticksPerUnit);
  return sign + (ticks / ticksPerUnit).toFixed(decimalCount);
}

/** A plain number without trailing zeros. */
export function formatNumber(value: number, maxDecimalCount = 4): string {
  if (!Number.isFinite(value)) return NOT_FINITE_TEXT;
  return String(Number(formatFixed(value, maxDecimalCount)));
}

/** `6-3/8`, from a whole number of ticks and a `denominator` that is a power of two. */
export function formatMixedNumber(ticks: number, denominator: number): string {
  const whole = Math.floor(ticks / denominator);
  const fraction = formatFraction(ticks % denominator, denominator);
  if (fraction === '') return String(whole);
  return whole === 0 ? fraction : `${whole}-${fraction}`;
}

function formatFraction(numerator: number, denominator: number): string {
  if (numerator === 0) return '';
  if (numerator % 2 === 0) return formatFraction(numerator / 2, denominator / 2);
  return `${numerator}/${denominator}`;
}
