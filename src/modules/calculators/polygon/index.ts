import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const polygon = defineCalculator({ definition, solvers: {} });
