import { STICK_LIMITS } from '../../../constants/lumberOrder';
import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { OrderLine } from '../../../models/LumberOrder';
import type { CutListEntry } from '../../../models/Member';
import type { UnitSystem } from '../../../models/Settings';
import { getUnitFamily } from '../../units';
import { nestPieces } from './nestPieces';

/** Groups by a key made of lengths, which unit conversion may leave a rounding error apart. */
function groupByLengths<Item>(items: Item[], getLengths: (item: Item) => number[]) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getLengths(item)
      .map((length) => length.toFixed(4))
      .join();
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** The sticks to buy for `cutList`, by size and then by length, with short pieces nested. */
export function buildLumberOrder(cutList: CutListEntry[], unitSystem: UnitSystem): OrderLine[] {
  const { longest } = STICK_LIMITS[getUnitFamily(unitSystem)];
  return groupByLengths(cutList, ({ thickness, depth }) => [thickness, depth])
    .flatMap((entries) =>
      groupByLengths(nestPieces(entries, unitSystem), ({ stockLength }) => [stockLength]).map(
        (patterns) => ({
          thickness: entries[0].thickness,
          depth: entries[0].depth,
          stockLength: patterns[0].stockLength,
          count: patterns.reduce((total, { count }) => total + count, 0),
          isOverlength: patterns[0].stockLength > longest + LENGTH_TOLERANCE,
          patterns,
        }),
      ),
    )
    .sort(
      (first, second) =>
        first.thickness - second.thickness ||
        first.depth - second.depth ||
        second.stockLength - first.stockLength,
    );
}
