import type { Arch } from '../../../models/Curve';
import {
  atan2Degrees,
  calculateEllipsePerimeter,
  createEllipticalArch,
  divideEllipse,
} from '../../geometry';

export interface PlanInputs {
  semiAxisA: number;
  semiAxisB: number;
  rise: number;
  rafterCount: number;
}

export type RafterRow = Record<'x' | 'y' | 'run' | 'lineLength' | 'plumbAngle', number>;

export interface PlanSolution {
  /** Half of the plate's outline. */
  plate: Arch;
  values: Record<
    'perimeter' | 'footSpacing' | 'lineLengthA' | 'plumbAngleA' | 'lineLengthB' | 'plumbAngleB',
    number
  >;
  tables: { hip: RafterRow[] };
}

function measureRafter(x: number, y: number, rise: number): RafterRow {
  const run = Math.hypot(x, y);
  return { x, y, run, lineLength: Math.hypot(run, rise), plumbAngle: atan2Degrees(rise, run) };
}

export function solvePlan({ semiAxisA, semiAxisB, rise, rafterCount }: PlanInputs): PlanSolution {
  const perimeter = calculateEllipsePerimeter(semiAxisA, semiAxisB);
  const rafterA = measureRafter(semiAxisA, 0, rise);
  const rafterB = measureRafter(0, semiAxisB, rise);
  const feet = divideEllipse(semiAxisA, semiAxisB, rafterCount);
  return {
    plate: createEllipticalArch(semiAxisA, semiAxisB),
    values: {
      perimeter,
      footSpacing: perimeter / rafterCount,
      lineLengthA: rafterA.lineLength,
      plumbAngleA: rafterA.plumbAngle,
      lineLengthB: rafterB.lineLength,
      plumbAngleB: rafterB.plumbAngle,
    },
    tables: { hip: feet.map(({ x, y }) => measureRafter(x, y, rise)) },
  };
}
