import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const ellipseXy = defineCalculator({ definition, solvers: {} });
