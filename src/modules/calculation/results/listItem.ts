import type { Notice } from '../../../models/Calculation';
import type { OrderRow, PieceRow, ResultRow, Step } from '../../calculators';

/** A virtualized list cannot wrap its rows in a card, so the first and last round their corners. */
export interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

export interface TableCell {
  label: string;
  text: string;
}

export interface ColumnLayout {
  /** The columns continue on more lines, so each cell carries its own label. */
  isWrapped: boolean;
  /** Each column's share of a line. */
  widthRatios: number[];
}

/** A row of the list. The `key` of a result, piece, station or step also selects it in the drawing. */
export type ResultsItem = { key: string } & (
  | { type: 'heading'; title: string; note?: string }
  | { type: 'footnote'; text: string }
  | { type: 'notice'; level: Notice['level']; text: string }
  | { type: 'result'; result: ResultRow; position: CardPosition }
  | { type: 'piece'; piece: PieceRow; position: CardPosition }
  | { type: 'order'; order: OrderRow; position: CardPosition }
  | { type: 'layoutTitle'; title: string; note: string }
  | { type: 'layoutMarks'; marks: TableCell[]; position: CardPosition }
  | { type: 'tableHeader'; labels: string[]; columns: ColumnLayout; isFirst: boolean }
  | {
      type: 'station';
      number: number;
      cells: TableCell[];
      columns: ColumnLayout;
      position: CardPosition;
    }
  | { type: 'step'; number: number; step: Step }
  | { type: 'relatedEntries'; calculatorId: string }
);

export function getPosition(index: number, rows: unknown[]): CardPosition {
  return { isFirst: index === 0, isLast: index === rows.length - 1 };
}

/** The index of the column headings above a station. Undefined for any other row. */
export function findTableHeaderIndex(items: ResultsItem[], index: number): number | undefined {
  let headerIndex = index;
  while (items[headerIndex]?.type === 'station') headerIndex -= 1;
  return items[headerIndex]?.type === 'tableHeader' ? headerIndex : undefined;
}

export function createHeading(title: string, note?: string): ResultsItem {
  return { type: 'heading', key: `heading.${title}`, title, note };
}
