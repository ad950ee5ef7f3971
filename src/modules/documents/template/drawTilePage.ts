import { TEMPLATE_MARGINS } from '../../../constants/paper';
import type { Point } from '../../../models/Geometry';
import type { DisplaySettings } from '../../../models/Settings';
import type { TemplateLayout, Tile } from '../../../models/Template';
import { formatLength } from '../../units';
import type { TemplatePage } from './TemplatePage';

const FRAME_ORIGIN = { x: TEMPLATE_MARGINS.side, y: TEMPLATE_MARGINS.footer };
const MARK_RADIUS = 0.14;

/** Page 1 is the map. */
export function getPageNumber(layout: TemplateLayout, tile: Tile): number {
  return layout.tiles.indexOf(tile) + 2;
}

function drawCross(page: TemplatePage, { x, y }: Point): void {
  const offsets = [-MARK_RADIUS, MARK_RADIUS];
  page.drawLine(
    offsets.map((offset) => ({ x: x + offset, y })),
    'mark',
  );
  page.drawLine(
    offsets.map((offset) => ({ x, y: y + offset })),
    'mark',
  );
}

function drawAlignmentMarks(page: TemplatePage, { tileSize }: TemplateLayout): void {
  page.drawFrame(FRAME_ORIGIN, tileSize.width, tileSize.height);
  for (const across of [0, 0.5, 1]) {
    for (const up of across === 0.5 ? [0, 1] : [0, 0.5, 1]) {
      drawCross(page, {
        x: FRAME_ORIGIN.x + across * tileSize.width,
        y: FRAME_ORIGIN.y + up * tileSize.height,
      });
    }
  }
}

function drawNeighborLabels(page: TemplatePage, layout: TemplateLayout, tile: Tile): void {
  const { width, height } = layout.tileSize;
  const edges = [
    { column: tile.column, row: tile.row - 1, x: width / 5, y: height + 0.06 },
    { column: tile.column, row: tile.row + 1, x: width / 5, y: -0.14 },
    { column: tile.column - 1, row: tile.row, x: -0.06, y: height / 5 },
    { column: tile.column + 1, row: tile.row, x: width + 0.14, y: height / 5 },
  ];
  for (const edge of edges) {
    const neighbor = layout.tiles.find(
      ({ column, row }) => column === edge.column && row === edge.row,
    );
    if (!neighbor) continue;
    page.drawText(
      `Joins page ${getPageNumber(layout, neighbor)}`,
      { x: FRAME_ORIGIN.x + edge.x, y: FRAME_ORIGIN.y + edge.y },
      { size: 8, isVertical: edge.row === tile.row },
    );
  }
}

/** Locates the tile with a tape, so that error does not add up from page to page. */
function describeTilePosition({ origin }: Tile, settings: DisplaySettings): string {
  const across = `${formatLength(Math.abs(origin.x), settings)} ${origin.x < 0 ? 'left' : 'right'}`;
  const up = `${formatLength(Math.abs(origin.y), settings)} ${origin.y < 0 ? 'down' : 'up'}`;
  return `This corner is ${across} and ${up} from zero.`;
}

export function drawTilePage(
  page: TemplatePage,
  layout: TemplateLayout,
  tile: Tile,
  settings: DisplaySettings,
): void {
  drawAlignmentMarks(page, layout);
  drawNeighborLabels(page, layout, tile);
  // Inside the frame, so that it survives trimming, and right of the first column's vertical axis.
  page.drawText(
    `Page ${getPageNumber(layout, tile)}. ${describeTilePosition(tile, settings)}`,
    { x: FRAME_ORIGIN.x + 0.6, y: FRAME_ORIGIN.y + 0.1 },
    { size: 8 },
  );
  for (const { points, isGuide } of tile.strokes) {
    const pagePoints = points.map(({ x, y }) => ({
      x: x - tile.origin.x + FRAME_ORIGIN.x,
      y: y - tile.origin.y + FRAME_ORIGIN.y,
    }));
    page.drawLine(pagePoints, isGuide ? 'guide' : 'curve');
  }
}
