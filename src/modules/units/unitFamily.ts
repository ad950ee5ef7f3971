import type { UnitSystem } from '../../models/Settings';

/** Stock sizes, squares and rulers are the same in both imperial systems. */
export function getUnitFamily(unitSystem: UnitSystem): 'imperial' | 'metric' {
  return unitSystem === 'metric' ? 'metric' : 'imperial';
}
