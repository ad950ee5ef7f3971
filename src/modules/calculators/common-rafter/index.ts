import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const commonRafter = defineCalculator({ definition, solvers: {} });
