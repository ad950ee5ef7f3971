import { PAPER_SIZES, TEMPLATE_MARGINS } from '../../../constants/paper';
import type { Drawing, Shape } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import type { PaperSize } from '../../../models/Services';
import type { Size, TemplateLayout, Tile } from '../../../models/Template';

/** Inches between the grid's edge and the drawing, so that no base line lies on a trim line. */
const GRID_INSET = 0.5;

interface Grid {
  left: number;
  top: number;
  tileSize: Size;
}

function createGrid(shapes: Shape[], tileSize: Size): Grid {
  const points = shapes.flatMap((shape) => shape.points);
  return {
    left: points.reduce((least, { x }) => Math.min(least, x), Infinity) - GRID_INSET,
    top: points.reduce((greatest, { y }) => Math.max(greatest, y), -Infinity) + GRID_INSET,
    tileSize,
  };
}

function toGridPosition({ x, y }: Point, { left, top, tileSize }: Grid) {
  return { column: (x - left) / tileSize.width, row: (top - y) / tileSize.height };
}

/** The fractions of the way from `start` to `end` at which a whole number is passed. */
function listCrossings(start: number, end: number): number[] {
  const fractions = [];
  for (let line = Math.floor(Math.min(start, end)) + 1; line < Math.max(start, end); line++) {
    fractions.push((line - start) / (end - start));
  }
  return fractions;
}

/** The shape's points, with one more wherever it crosses a grid line. */
function splitAtGridLines(shape: Shape, grid: Grid): Point[] {
  const points = shape.isClosed ? [...shape.points, ...shape.points.slice(0, 1)] : shape.points;
  return points.flatMap((end, index) => {
    const start = points[index - 1];
    if (!start) return [end];
    const from = toGridPosition(start, grid);
    const to = toGridPosition(end, grid);
    const crossings = [...listCrossings(from.column, to.column), ...listCrossings(from.row, to.row)]
      .sort((first, second) => first - second)
      .map((fraction) => ({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      }));
    return [...crossings, end];
  });
}

function findOrAddTile(tiles: Map<string, Tile>, point: Point, grid: Grid): Tile {
  const position = toGridPosition(point, grid);
  const column = Math.floor(position.column);
  const row = Math.floor(position.row);
  const tileKey = `${column},${row}`;
  const tile = tiles.get(tileKey) ?? {
    column,
    row,
    origin: {
      x: grid.left + column * grid.tileSize.width,
      y: grid.top - (row + 1) * grid.tileSize.height,
    },
    strokes: [],
  };
  tiles.set(tileKey, tile);
  return tile;
}

function addStrokes(tiles: Map<string, Tile>, shape: Shape, grid: Grid): void {
  const points = splitAtGridLines(shape, grid);
  let previousTile: Tile | undefined;
  points.forEach((end, index) => {
    const start = points[index - 1];
    if (!start) return;
    const tile = findOrAddTile(tiles, { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }, grid);
    if (tile === previousTile) tile.strokes.at(-1)?.points.push(end);
    else tile.strokes.push({ points: [start, end], isGuide: shape.role === 'guide' });
    previousTile = tile;
  });
}

function tileDrawingOnPage({ shapes }: Drawing, pageSize: Size): TemplateLayout {
  const tileSize = {
    width: pageSize.width - 2 * TEMPLATE_MARGINS.side,
    height: pageSize.height - TEMPLATE_MARGINS.top - TEMPLATE_MARGINS.footer,
  };
  const grid = createGrid(shapes, tileSize);
  const tilesByKey = new Map<string, Tile>();
  for (const shape of shapes) addStrokes(tilesByKey, shape, grid);
  const tiles = [...tilesByKey.values()]
    .filter(({ strokes }) => strokes.some(({ isGuide }) => !isGuide))
    .sort((first, second) => first.row - second.row || first.column - second.column);
  return { pageSize, tileSize, tiles, pageCount: tiles.length + 1 };
}

/** Divides a drawing into 1:1 pages, upright or on their side, whichever takes fewer. */
export function tileDrawing(drawing: Drawing, paperSize: PaperSize): TemplateLayout {
  const { width, height } = PAPER_SIZES[paperSize];
  const portrait = tileDrawingOnPage(drawing, { width, height });
  const landscape = tileDrawingOnPage(drawing, { width: height, height: width });
  return landscape.pageCount < portrait.pageCount ? landscape : portrait;
}
