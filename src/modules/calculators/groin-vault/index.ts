import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const groinVault = defineCalculator({ definition, solvers: {} });
