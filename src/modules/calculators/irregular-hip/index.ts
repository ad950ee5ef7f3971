import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const irregularHip = defineCalculator({ definition, solvers: {} });
