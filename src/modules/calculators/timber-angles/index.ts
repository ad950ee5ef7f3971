import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const timberAngles = defineCalculator({ definition, solvers: {} });
