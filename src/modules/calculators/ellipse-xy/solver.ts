import type { Arch } from '../../../models/Curve';
import { calculateEllipsePerimeter, createEllipticalArch, divideLength } from '../../geometry';

export interface EllipseInputs {
  semiAxisA: number;
  semiAxisB: number;
  stepCount: number;
}

export interface EllipseSolution {
  arch: Arch;
  values: Record<
    | 'perimeter'
    | 'area'
    | 'stepLength'
    | 'focusDistance'
    | 'stringLength'
    | 'trammelShortMark'
    | 'trammelLongMark',
    number
  >;
  tables: { ordinates: Record<'x' | 'y', number>[] };
}

export function solveEllipse({ semiAxisA, semiAxisB, stepCount }: EllipseInputs): EllipseSolution {
  const arch = createEllipticalArch(semiAxisA, semiAxisB);
  const semiMajorAxis = Math.max(semiAxisA, semiAxisB);
  const semiMinorAxis = Math.min(semiAxisA, semiAxisB);
  return {
    arch,
    values: {
      perimeter: calculateEllipsePerimeter(semiAxisA, semiAxisB),
      area: Math.PI * semiAxisA * semiAxisB,
      stepLength: semiAxisA / stepCount,
      focusDistance: Math.sqrt(semiMajorAxis ** 2 - semiMinorAxis ** 2),
      stringLength: 2 * semiMajorAxis,
      trammelShortMark: semiMinorAxis,
      trammelLongMark: semiMajorAxis,
    },
    tables: {
      ordinates: divideLength(semiAxisA, stepCount).map((x) => ({ x, y: arch.getHeight(x) })),
    },
  };
}
