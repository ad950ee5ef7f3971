import type { Calculation, TableRow } from '../../../models/Calculation';
import type { TableDef } from '../../../models/CalculatorDef';
import type { DisplaySettings } from '../../../models/Settings';
import { getVariant } from '../../calculators';
import { getStationKey } from '../../drawing';
import { formatQuantity } from '../../units';
import { createHeading, type ColumnLayout, type ResultsItem, type TableCell } from './listItem';

/** At this width for each character, a figure shrinks only slightly. */
const CHARACTER_WIDTH = 6.4;
/** A table that wraps anyway gives each figure its full size. */
const WRAPPED_WIDTH_RATIO = 1.2;
const CELL_GAP = 6;
const MIN_CELL_WIDTH = 52;

/** A long table repeats its header, as a printed one does, so that one is always near. */
const ROWS_PER_HEADER = 10;
const MIN_ROWS_UNDER_HEADER = 4;

export function listFilledTables({ request, tables }: Calculation): TableDef[] {
  return getVariant(request).definition.tables.filter(({ key }) => tables[key]?.length);
}

function formatRow({ columns }: TableDef, row: TableRow, settings: DisplaySettings): TableCell[] {
  return columns.map(({ key, label, kind }) => ({
    label,
    text: formatQuantity(kind, row[key] ?? NaN, settings),
  }));
}

function layOutColumns(rows: TableCell[][], labels: string[], cellsWidth: number): ColumnLayout {
  const widths = labels.map((_, index) => {
    const maxLength = Math.max(...rows.map((cells) => cells[index]?.text.length ?? 0));
    return Math.max(MIN_CELL_WIDTH, maxLength * CHARACTER_WIDTH + CELL_GAP);
  });
  const totalWidth = widths.reduce((sum, width) => sum + width, 0);
  if (totalWidth <= cellsWidth) {
    return { isWrapped: false, widthRatios: widths.map((width) => width / totalWidth) };
  }
  const fittingCount = Math.max(
    1,
    Math.floor(cellsWidth / (WRAPPED_WIDTH_RATIO * Math.max(...widths))),
  );
  const lineCount = Math.ceil(labels.length / fittingCount);
  return {
    isWrapped: true,
    widthRatios: labels.map(() => 1 / Math.ceil(labels.length / lineCount)),
  };
}

function listRowItems(table: TableDef, rows: TableCell[][], cellsWidth: number): ResultsItem[] {
  const labels = table.columns.map(({ label }) => label);
  const columns = layOutColumns(rows, labels, cellsWidth);
  const hasHeaders = !columns.isWrapped;

  return rows.flatMap((cells, index): ResultsItem[] => {
    const key = getStationKey(table.key, index);
    const position = { isFirst: index === 0 && !hasHeaders, isLast: index === rows.length - 1 };
    const station = {
      type: 'station',
      key,
      number: index + 1,
      cells,
      columns,
      position,
    } as const;
    const isHeaderDue =
      index === 0 ||
      (index % ROWS_PER_HEADER === 0 && rows.length - index >= MIN_ROWS_UNDER_HEADER);
    return hasHeaders && isHeaderDue
      ? [
          { type: 'tableHeader', key: `header.${key}`, labels, columns, isFirst: index === 0 },
          station,
        ]
      : [station];
  });
}

export function listTableItems(
  calculation: Calculation,
  settings: DisplaySettings,
  cellsWidth: number,
): ResultsItem[] {
  return listFilledTables(calculation).flatMap((table) => {
    const rows = (calculation.tables[table.key] ?? []).map((row) =>
      formatRow(table, row, settings),
    );
    return [createHeading(table.title, table.note), ...listRowItems(table, rows, cellsWidth)];
  });
}
