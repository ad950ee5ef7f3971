import corner from '../catalogs/corner.json';
import angleCalculators from '../catalogs/angleCalculators.json';
import rafter from '../catalogs/rafter.json';
import twoPitchCorner from '../catalogs/twoPitchCorner.json';
import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';
import hawkindale from './hawkindale.json';
import { solver } from './solver';

export const timberAngles = defineCalculator({
  definition,
  catalogs: [rafter, corner, twoPitchCorner, angleCalculators, hawkindale],
  solvers: { default: solver },
});
