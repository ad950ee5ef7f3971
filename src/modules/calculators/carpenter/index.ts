import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const carpenter = defineCalculator({ definition, solvers: {} });
