import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const ellipticalHip = defineCalculator({ definition, solvers: {} });
