import { LENGTH_BASIS_LABELS } from '../../../constants/framing';
import type { CutListEntry } from '../../../models/Member';
import type { DisplaySettings } from '../../../models/Settings';
import { formatInches, formatLength, formatLumberSize, formatStockLength } from '../../units';

/** A piece as the cut list, its cut card and the cut sheet all word it. */
export interface PieceRow {
  mark: string;
  name: string;
  /** `4 left, 4 right` or `16 pieces`. */
  quantity: string;
  size: string;
  stockLength: string;
  /** What `lengthText` is measured between. */
  basis: string;
  lengthText: string;
  /** Plain inches for the tape. Absent when that would repeat `lengthText`. */
  tapeText: string | undefined;
}

function describeQuantity({ quantity, leftCount, rightCount }: CutListEntry): string {
  if (quantity === 1) return '1 piece';
  if (leftCount + rightCount !== quantity) return `${quantity} pieces`;
  return [leftCount > 0 && `${leftCount} left`, rightCount > 0 && `${rightCount} right`]
    .filter(Boolean)
    .join(', ');
}

export function describePiece(entry: CutListEntry, settings: DisplaySettings): PieceRow {
  const lengthText = formatLength(entry.cutLength, settings);
  const tapeText = formatInches(entry.cutLength, settings);
  return {
    mark: entry.mark,
    name: entry.label,
    quantity: describeQuantity(entry),
    size: formatLumberSize(entry.thickness, entry.depth, settings),
    stockLength: formatStockLength(entry.stockLength, settings),
    basis: LENGTH_BASIS_LABELS[entry.lengthBasis],
    lengthText,
    tapeText: tapeText === lengthText ? undefined : tapeText,
  };
}

/** Groups the pieces under what their lengths are measured between. */
export function describeCutList(
  cutList: CutListEntry[],
  settings: DisplaySettings,
): { title: string; pieces: PieceRow[] }[] {
  const pieces = cutList.map((entry) => describePiece(entry, settings));
  return [...new Set(pieces.map(({ basis }) => basis))].map((title) => ({
    title,
    pieces: pieces.filter(({ basis }) => basis === title),
  }));
}
