import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const bayAngles = defineCalculator({ definition, solvers: {} });
