import type { Arch } from '../../../models/Curve';
import {
  atan2Degrees,
  createEllipticalArch,
  divideLength,
  measureCurve,
  stretchArch,
} from '../../geometry';

export interface ProfileInputs {
  run: number;
  rise: number;
  adjacentRun: number;
  stepCount: number;
}

export type GivenProfileInputs = Omit<ProfileInputs, 'adjacentRun'> & { adjacentRun?: number };

export type ProfileRow = Record<'x' | 'y' | 'commonX' | 'adjacentX', number>;

export interface ProfileSolution {
  /** Each rafter is one half of its arch. */
  arches: Record<'hip' | 'common' | 'adjacent', Arch>;
  values: Record<
    | 'hipPlanLength'
    | 'stepLength'
    | 'hipArcLength'
    | 'mainPlanAngle'
    | 'adjacentPlanAngle'
    | 'commonArcLength'
    | 'adjacentArcLength',
    number
  >;
  tables: { hip: ProfileRow[] };
}

export function resolveProfileInputs(given: GivenProfileInputs): ProfileInputs {
  return { ...given, adjacentRun: given.adjacentRun ?? given.run };
}

export function solveProfile(inputs: ProfileInputs): ProfileSolution {
  const { run, rise, adjacentRun, stepCount } = inputs;
  const hipPlanLength = Math.hypot(run, adjacentRun);
  const common = createEllipticalArch(run, rise);
  const hip = stretchArch(common, hipPlanLength);
  const adjacent = stretchArch(common, adjacentRun);
  const rows = divideLength(1, stepCount).map((fraction) => ({
    x: fraction * hipPlanLength,
    y: common.getHeight((1 - fraction) * run),
    commonX: fraction * run,
    adjacentX: fraction * adjacentRun,
  }));
  return {
    arches: { hip, common, adjacent },
    values: {
      hipPlanLength,
      stepLength: hipPlanLength / stepCount,
      hipArcLength: measureCurve(hip.getPoint),
      mainPlanAngle: atan2Degrees(run, adjacentRun),
      adjacentPlanAngle: atan2Degrees(adjacentRun, run),
      commonArcLength: measureCurve(common.getPoint),
      adjacentArcLength: measureCurve(adjacent.getPoint),
    },
    tables: { hip: rows },
  };
}
