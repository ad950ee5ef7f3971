import { STICK_LIMITS } from '../../../constants/lumberOrder';
import type { StickPattern } from '../../../models/LumberOrder';
import type { CutListEntry } from '../../../models/Member';
import type { DisplaySettings } from '../../../models/Settings';
import { buildLumberOrder } from '../../framing';
import { formatLumberSize, formatStockLength, getUnitFamily } from '../../units';

export interface OrderRow {
  size: string;
  stockLength: string;
  count: number;
  /** What the sticks are cut into: `8 sticks: J1 + J8`. */
  cuts: string[];
  /** Set when a yard is unlikely to stock this length. */
  warning: string | undefined;
}

function describePattern({ count, marks }: StickPattern): string {
  const pieces = [...new Set(marks)].map((mark) => {
    const pieceCount = marks.filter((other) => other === mark).length;
    return pieceCount > 1 ? `${pieceCount} of ${mark}` : mark;
  });
  return `${count} ${count === 1 ? 'stick' : 'sticks'}: ${pieces.join(' + ')}`;
}

export function describeLumberOrder(
  cutList: CutListEntry[],
  settings: DisplaySettings,
): OrderRow[] {
  const { longest } = STICK_LIMITS[getUnitFamily(settings.unitSystem)];
  const warning = `Over ${formatStockLength(longest, settings)}: special-order it, or splice it over a support.`;
  return buildLumberOrder(cutList, settings.unitSystem).map((line) => ({
    size: formatLumberSize(line.thickness, line.depth, settings),
    stockLength: formatStockLength(line.stockLength, settings),
    count: line.count,
    cuts: line.patterns.map(describePattern),
    warning: line.isOverlength ? warning : undefined,
  }));
}
