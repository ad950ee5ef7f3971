import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';

export const cutInDormer = defineCalculator({ definition, solvers: {} });
