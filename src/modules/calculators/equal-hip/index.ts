import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const equalHip = defineCalculator({ definition, solvers: {} });
