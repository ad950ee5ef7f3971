import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const octagon = defineCalculator({ definition, solvers: {} });
