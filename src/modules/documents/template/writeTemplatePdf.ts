import { TEMPLATE_MARGINS } from '../../../constants/paper';
import type { Calculation } from '../../../models/Calculation';
import type { DisplaySettings } from '../../../models/Settings';
import type { TiledTemplate } from '../../../models/Template';
import { describeInputs, getVariant } from '../../calculators';
import { drawCheckRuler } from './drawCheckRuler';
import { drawMapPage } from './drawMapPage';
import { drawTilePage } from './drawTilePage';
import { serializePdf } from './serializePdf';
import { TemplatePage, toPoints } from './TemplatePage';

const INPUTS_PER_LINE = 4;

function listInputLines(calculation: Calculation, settings: DisplaySettings): string[] {
  const inputs = describeInputs(calculation, settings).map(({ label, text }) => `${label} ${text}`);
  return Array.from({ length: Math.ceil(inputs.length / INPUTS_PER_LINE) }, (_, index) =>
    inputs.slice(index * INPUTS_PER_LINE, (index + 1) * INPUTS_PER_LINE).join(' · '),
  );
}

/** Written directly as PDF, because HTML printed by the system is never exactly to scale. */
export function writeTemplatePdf(
  { calculation, label, drawing, layout }: TiledTemplate,
  settings: DisplaySettings,
): string {
  const title = `${getVariant(calculation.request).calculator.name}: ${label}`;
  const pages: TemplatePage[] = [];

  function addPage(caption: string): TemplatePage {
    const page = new TemplatePage();
    pages.push(page);
    const x = TEMPLATE_MARGINS.side;
    page.drawText(`Page ${pages.length} of ${layout.pageCount} · ${caption}`, { x, y: 0.8 });
    drawCheckRuler(page, { x, y: 0.5 }, settings.unitSystem);
    return page;
  }

  const inputLines = listInputLines(calculation, settings);
  drawMapPage(addPage('Map, not to scale'), layout, { title, inputLines, drawing });
  for (const tile of layout.tiles) drawTilePage(addPage(title), layout, tile, settings);
  return serializePdf(
    pages.map((page) => page.getContent()),
    { width: toPoints(layout.pageSize.width), height: toPoints(layout.pageSize.height) },
  );
}
