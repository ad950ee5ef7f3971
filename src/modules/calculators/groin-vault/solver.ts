import type { Arch } from '../../../models/Curve';
import { atan2Degrees, divideLength, measureArch, stretchArch } from '../../geometry';

export interface VaultInputs {
  span: number;
  crossSpan: number;
  stepCount: number;
}

export type GroinRow = Record<'x' | 'y' | 'ribX' | 'crossRibX', number>;

export interface VaultSolution {
  arches: Record<'groin' | 'rib' | 'crossRib', Arch>;
  values: Record<
    | 'groinPlanLength'
    | 'crownHeight'
    | 'stepLength'
    | 'groinArcLength'
    | 'planAngle'
    | 'ribArcLength'
    | 'crossRibArcLength',
    number
  >;
  tables: { groin: GroinRow[] };
}

/** `rib` is the main vault's section, and `ribValues` the results that only its shape has. */
export function solveVault(
  { span, crossSpan, stepCount }: VaultInputs,
  rib: Arch,
  ribValues: Record<string, number>,
): VaultSolution {
  const groinPlanLength = Math.hypot(span, crossSpan);
  const groin = stretchArch(rib, groinPlanLength / 2);
  const crossRib = stretchArch(rib, crossSpan / 2);
  const rows = divideLength(1, stepCount).map((fraction) => ({
    x: fraction * groinPlanLength,
    y: rib.getHeight((fraction - 0.5) * span),
    ribX: fraction * span,
    crossRibX: fraction * crossSpan,
  }));
  return {
    arches: { groin, rib, crossRib },
    values: {
      ...ribValues,
      groinPlanLength,
      crownHeight: rib.rise,
      stepLength: groinPlanLength / stepCount,
      groinArcLength: measureArch(groin),
      planAngle: atan2Degrees(crossSpan, span),
      ribArcLength: measureArch(rib),
      crossRibArcLength: measureArch(crossRib),
    },
    tables: { groin: rows },
  };
}
