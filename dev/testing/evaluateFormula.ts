const DEGREE = Math.PI / 180;

const FUNCTIONS = {
  sin: (degrees: number) => Math.sin(degrees * DEGREE),
  cos: (degrees: number) => Math.cos(degrees * DEGREE),
  tan: (degrees: number) => Math.tan(degrees * DEGREE),
  asin: (ratio: number) => Math.asin(ratio) / DEGREE,
  acos: (ratio: number) => Math.acos(ratio) / DEGREE,
  atan: (ratio: number) => Math.atan(ratio) / DEGREE,
  min: Math.min,
  max: Math.max,
  sqrt: Math.sqrt,
  abs: Math.abs,
};

const FORMULA_SYNTAX = /^(\{\w+\}|a?(sin|cos|tan)|min|max|[\d.,+−×÷()²√|°π ])+$/;

/** Evaluates a formula note as an apprentice would. Returns undefined for a note in words. */
export function evaluateFormula(
  formulaNote: string,
  quantities: Record<string, number>,
): number | undefined {
  if (!FORMULA_SYNTAX.test(formulaNote)) return undefined;
  const expression = formulaNote
    .replace(/\{(\w+)\}/g, 'quantities.$1')
    .replace(/\|([^|]+)\|/g, 'abs($1)')
    .replace(/√([\d.]+)/g, 'sqrt($1)')
    .replaceAll('√', 'sqrt')
    .replaceAll('²', '**2')
    .replaceAll('π', 'Math.PI')
    .replaceAll('°', '')
    .replaceAll('−', '-')
    .replaceAll('×', '*')
    .replaceAll('÷', '/');
  const evaluate = new Function('quantities', ...Object.keys(FUNCTIONS), `return ${expression};`);
  return Number(evaluate(quantities, ...Object.values(FUNCTIONS)));
}
