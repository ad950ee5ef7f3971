import { TEMPLATE_MARGINS } from '../../../constants/paper';
import type { Drawing } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import type { TemplateLayout } from '../../../models/Template';
import { getPageNumber } from './drawTilePage';
import type { TemplatePage } from './TemplatePage';

/** Inches at the top of the page that the title and instructions take. */
const HEADING_HEIGHT = 1.9;
const MAX_MAP_SCALE = 0.25;

const INSTRUCTIONS = [
  'Print at actual size (100%), never "fit to page", and check the ruler below with your tape.',
  'Trim each page to its gray frame and match the crosses. Pages that the curve misses are left out.',
  'On a long curve, place each page from zero with the two measurements at its corner.',
].join('\n');

/** Maps the drawing's coordinates to the page, so that every tile fits under the heading. */
function fitTiles({ tiles, tileSize, pageSize }: TemplateLayout) {
  const xs = [0, ...tiles.flatMap(({ origin }) => [origin.x, origin.x + tileSize.width])];
  const ys = [0, ...tiles.flatMap(({ origin }) => [origin.y, origin.y + tileSize.height])];
  const [left, right, bottom, top] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const scale = Math.min(
    tileSize.width / (right - left),
    (tileSize.height - HEADING_HEIGHT) / (top - bottom),
    MAX_MAP_SCALE,
  );
  const toPage = ({ x, y }: Point) => ({
    x: pageSize.width / 2 + (x - (left + right) / 2) * scale,
    y: pageSize.height - TEMPLATE_MARGINS.top - HEADING_HEIGHT - (top - y) * scale,
  });
  return { scale, toPage };
}

function drawMap(page: TemplatePage, layout: TemplateLayout, drawing: Drawing): void {
  const { scale, toPage } = fitTiles(layout);
  const width = layout.tileSize.width * scale;
  const height = layout.tileSize.height * scale;
  for (const tile of layout.tiles) {
    const corner = toPage(tile.origin);
    page.drawFrame(corner, width, height);
    page.drawText(
      String(getPageNumber(layout, tile)),
      { x: corner.x + 0.02, y: corner.y + 0.03 },
      { size: Math.min(11, 40 * width) },
    );
  }
  for (const { points, isClosed, role } of drawing.shapes) {
    const outline = isClosed ? [...points, ...points.slice(0, 1)] : points;
    page.drawLine(outline.map(toPage), role === 'guide' ? 'guide' : 'curve');
  }
  const zero = toPage({ x: 0, y: 0 });
  page.drawText('•', { x: zero.x - 0.035, y: zero.y - 0.07 }, { size: 14 });
  page.drawText('zero', { x: zero.x - 0.12, y: zero.y - 0.18 });
}

/** The first page: what the template is, how to print it, and where each page goes. */
export function drawMapPage(
  page: TemplatePage,
  layout: TemplateLayout,
  template: { title: string; inputLines: string[]; drawing: Drawing },
): void {
  const x = TEMPLATE_MARGINS.side;
  const top = layout.pageSize.height - TEMPLATE_MARGINS.top;
  page.drawText(template.title, { x, y: top - 0.25 }, { size: 18 });
  page.drawText(template.inputLines.join('\n'), { x, y: top - 0.52 }, { size: 10 });
  page.drawText(INSTRUCTIONS, { x, y: top - 1.2 });
  drawMap(page, layout, template.drawing);
}
