/** Selects one row of a table. Its label is the row's number. */
export function getStationKey(tableKey: string, rowIndex: number): string {
  return `${tableKey}.${rowIndex}`;
}

/** Names one cell of a table. An annotation with this key is shown while its station is selected. */
export function getCellKey(stationKey: string, columnKey: string): string {
  return `${stationKey}.${columnKey}`;
}

interface SelectedRow<Row> {
  row: Row;
  stationKey: string;
}

/** The row of the table `tableKey` that `selectedKey` names, by its station or by one of its cells. */
export function findSelectedRow<Row>(
  tableKey: string,
  rows: Row[],
  selectedKey: string | undefined,
): SelectedRow<Row> | undefined {
  const [selectedTableKey, indexText] = selectedKey?.split('.') ?? [];
  const rowIndex = Number(indexText);
  const row = selectedTableKey === tableKey ? rows[rowIndex] : undefined;
  return row === undefined ? undefined : { row, stationKey: getStationKey(tableKey, rowIndex) };
}
