import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const barrelDormer = defineCalculator({ definition, solvers: {} });
