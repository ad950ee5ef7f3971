import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const irregularHipAngles = defineCalculator({ definition, solvers: {} });
