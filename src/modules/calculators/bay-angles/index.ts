import corner from '../catalogs/corner.json';
import angleCalculators from '../catalogs/angleCalculators.json';
import bay from '../catalogs/bay.json';
import rafter from '../catalogs/rafter.json';
import twoPitchCorner from '../catalogs/twoPitchCorner.json';
import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';
import { solver } from './solver';

export const bayAngles = defineCalculator({
  definition,
  catalogs: [rafter, corner, twoPitchCorner, angleCalculators, bay],
  solvers: { default: solver },
});
