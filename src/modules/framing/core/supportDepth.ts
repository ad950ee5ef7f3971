import { STOCK_DEPTHS } from '../../../constants/lumber';
import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Notice } from '../../../models/Calculation';
import type { UnitSystem } from '../../../models/Settings';
import { cosDegrees } from '../../geometry';
import { getUnitFamily } from '../../units';

/** The depth of a ridge, or of a hip at `supportSlope`, that covers the plumb cut of a rafter. */
export function calculateSupportDepth(
  rafterDepth: number,
  pitch: number,
  supportSlope = 0,
): number {
  return (rafterDepth / cosDegrees(pitch)) * cosDegrees(supportSlope);
}

/** The smallest stock size of at least `minimum`, or the largest one if none is that deep. */
export function selectStockDepth(minimum: number, unitSystem: UnitSystem): number {
  if (Number.isNaN(minimum)) return NaN;
  const depths = STOCK_DEPTHS[getUnitFamily(unitSystem)];
  return depths.find((depth) => depth >= minimum - LENGTH_TOLERANCE) ?? Math.max(...depths);
}

export function listDepthNotices(
  support: 'hip' | 'valley' | 'sleeper' | 'ridge' | 'ledger',
  depth: number,
  minimum: number,
): Notice[] {
  if (depth >= minimum - LENGTH_TOLERANCE) return [];
  const code = `${support}TooShallow`;
  return [{ code, parameters: { minimum }, level: 'warning', scope: 'cutList' }];
}
