import type { Calculation } from '../../../models/Calculation';
import type { LayoutRun } from '../../../models/Member';
import type { DisplaySettings } from '../../../models/Settings';
import { buildLayoutRuns, describeCutList, describeLumberOrder } from '../../calculators';
import { formatInches } from '../../units';
import { createHeading, getPosition, type ResultsItem } from './listItem';

/** Fills whole lines of one, two, three or four marks. */
const MARKS_PER_ITEM = 12;

const PIECE_FOOTNOTE: ResultsItem = {
  type: 'footnote',
  key: 'footnote.pieces',
  text: 'Tap a piece for its cut card, or its mark to find it in the drawing.',
};

function listPieceItems(calculation: Calculation, settings: DisplaySettings): ResultsItem[] {
  return describeCutList(calculation.cutList, settings).flatMap(({ title, pieces }) => [
    createHeading(title),
    ...pieces.map((piece, index): ResultsItem => ({
      type: 'piece',
      key: piece.mark,
      piece,
      position: getPosition(index, pieces),
    })),
  ]);
}

function listOrderItems(calculation: Calculation, settings: DisplaySettings): ResultsItem[] {
  return describeLumberOrder(calculation.cutList, settings).map((order, index, orders) => ({
    type: 'order',
    key: `order.${index}`,
    order,
    position: getPosition(index, orders),
  }));
}

function listRunItems(run: LayoutRun, runIndex: number, settings: DisplaySettings): ResultsItem[] {
  const cells = run.marks.map(({ mark, distance }) => ({
    label: mark,
    text: formatInches(distance, settings),
  }));
  const itemCount = Math.ceil(cells.length / MARKS_PER_ITEM);
  return [
    { type: 'layoutTitle', key: `layout.${runIndex}`, title: run.title, note: run.note },
    ...Array.from({ length: itemCount }, (_, index): ResultsItem => ({
      type: 'layoutMarks',
      key: `layout.${runIndex}.${index}`,
      marks: cells.slice(index * MARKS_PER_ITEM, (index + 1) * MARKS_PER_ITEM),
      position: { isFirst: false, isLast: index === itemCount - 1 },
    })),
  ];
}

function prependHeading(title: string, items: ResultsItem[]): ResultsItem[] {
  return items.length > 0 ? [createHeading(title), ...items] : [];
}

/** The pieces, then the lumber to order for them, then where each one lands. */
export function listCutListItems(
  calculation: Calculation,
  settings: DisplaySettings,
): ResultsItem[] {
  const layoutItems = buildLayoutRuns(calculation)
    .filter(({ marks }) => marks.length > 0)
    .flatMap((run, index) => listRunItems(run, index, settings));
  return [
    ...listPieceItems(calculation, settings),
    ...(calculation.cutList.length > 0 ? [PIECE_FOOTNOTE] : []),
    ...prependHeading('Lumber order', listOrderItems(calculation, settings)),
    ...prependHeading('Layout marks', layoutItems),
  ];
}
