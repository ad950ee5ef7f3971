import { MAX_ORDINATE_LINE_COUNT } from '../../../constants/curves';
import type { Dimension, Drawing, Shape, Station } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import { findSelectedRow, getCellKey, getStationKey } from './stationKeys';

/** At most `maxCount` of `items`, evenly spread from the first. */
export function decimateItems<Item>(items: Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_item, index) => index % stride === 0);
}

/** A numbered dot for each row of the table `tableKey`. */
export function drawStations(tableKey: string, points: Point[]): Station[] {
  return points.map((point, rowIndex) => ({
    type: 'station',
    key: getStationKey(tableKey, rowIndex),
    point,
    isPermanent: true,
  }));
}

/** Dimensions `point` from the drawing's origin, as the cells `xColumn` and `yColumn` of its row. */
export function drawCoordinates(
  stationKey: string,
  point: Point,
  [xColumn, yColumn]: [string, string],
): Drawing {
  const base = { x: point.x, y: 0 };
  const origin = { x: 0, y: 0 };
  const dimensions: Dimension[] = [
    {
      type: 'dimension',
      key: getCellKey(stationKey, xColumn),
      from: origin,
      to: base,
      side: point.y < 0 ? 'top' : 'bottom',
    },
    {
      type: 'dimension',
      key: getCellKey(stationKey, yColumn),
      from: base,
      to: point,
      side: point.x < 0 ? 'left' : 'right',
    },
  ];
  return {
    shapes: [{ role: 'layoutLine', points: [origin, base, point], keys: [stationKey] }],
    annotations: dimensions,
  };
}

interface StationTable<Column extends string> {
  tableKey: string;
  rows: Record<Column, number>[];
  /** The columns that hold each station's x and y in this drawing. */
  columns: [Column, Column];
  selectedKey: string | undefined;
}

function drawTable<Column extends string>(
  { tableKey, rows, columns, selectedKey }: StationTable<Column>,
  traceGuide: (station: Point) => Point[],
): Drawing {
  const [xColumn, yColumn] = columns;
  const points = rows.map((row) => ({ x: row[xColumn], y: row[yColumn] }));
  const guides = decimateItems(points, MAX_ORDINATE_LINE_COUNT).map((point): Shape => ({
    role: 'guide',
    points: traceGuide(point),
    keys: ['stepCount'],
  }));
  const stations = { shapes: guides, annotations: drawStations(tableKey, points) };
  const selected = findSelectedRow(tableKey, points, selectedKey);
  return selected
    ? mergeDrawings(stations, drawCoordinates(selected.stationKey, selected.row, columns))
    : stations;
}

/** Numbered stations on ordinate lines up from y = 0, and the selected station's coordinates. */
export function drawOrdinates<Column extends string>(table: StationTable<Column>): Drawing {
  return drawTable(table, (station) => [{ x: station.x, y: 0 }, station]);
}

/** The stations of a hip or groin in plan, each projected to both walls of the corner. */
export function drawDiagonalStations<Column extends string>(table: StationTable<Column>): Drawing {
  return drawTable(table, (station) => [{ x: station.x, y: 0 }, station, { x: 0, y: station.y }]);
}

/** One drawing with the later ones on top of the earlier. */
export function mergeDrawings(...drawings: Drawing[]): Drawing {
  return {
    shapes: drawings.flatMap(({ shapes }) => shapes),
    annotations: drawings.flatMap(({ annotations }) => annotations),
  };
}
