import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const eyebrowDormer = defineCalculator({ definition, solvers: {} });
