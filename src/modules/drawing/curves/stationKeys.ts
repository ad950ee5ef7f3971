/** Selects one row of a table. Its label is the row's number. */
export function getStationKey(tableKey: string, rowIndex: number): string {
  return `${tableKey}.${rowIndex}`;
}

/** Names one cell of a table. An annotation with this key is shown while its station is selected. */
export function getCellKey(stationKey: string, columnKey: string): string {
  return `${stationKey}.${columnKey}`;
}
