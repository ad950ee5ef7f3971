import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const bayHip = defineCalculator({ definition, solvers: {} });
