import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const roundTower = defineCalculator({ definition, solvers: {} });
