import curveCatalog from '../catalogs/curve.json';
import { defineCalculator } from '../engine/defineCalculator';
import vaultCatalog from './catalog.json';
import definition from './definition.json';
import { barrel, gothic, parabolic } from './variants';

export const groinVault = defineCalculator({
  definition,
  catalogs: [curveCatalog, vaultCatalog],
  solvers: { barrel, gothic, parabolic },
});
