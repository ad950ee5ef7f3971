import { PDFDocument, PrintScaling, StandardFonts } from '@cantoo/pdf-lib';

import { POINTS_PER_INCH, TEMPLATE_MARGINS } from '../../../constants/paper';
import type { Calculation } from '../../../models/Calculation';
import type { DisplaySettings } from '../../../models/Settings';
import type { TiledTemplate } from '../../../models/Template';
import { describeInputs, getVariant } from '../../calculators';
import { drawCheckRuler } from './drawCheckRuler';
import { drawMapPage } from './drawMapPage';
import { drawTilePage, getPageNumber } from './drawTilePage';
import { TemplatePage } from './TemplatePage';

const INPUTS_PER_LINE = 4;

function listInputLines(calculation: Calculation, settings: DisplaySettings): string[] {
  const inputs = describeInputs(calculation, settings).map(({ label, text }) => `${label} ${text}`);
  return Array.from({ length: Math.ceil(inputs.length / INPUTS_PER_LINE) }, (_, index) =>
    inputs.slice(index * INPUTS_PER_LINE, (index + 1) * INPUTS_PER_LINE).join(' · '),
  );
}

/** Written directly as PDF, because HTML printed by the system is never exactly to scale. */
export async function writeTemplatePdf(
  { calculation, label, drawing, layout }: TiledTemplate,
  settings: DisplaySettings,
): Promise<Uint8Array> {
  const title = `${getVariant(calculation.request).calculator.name}: ${label}`;
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  pdf.setCreator('Kingpost');
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const font = await pdf.embedFont(StandardFonts.Helvetica);

  function addPage(pageNumber: number, caption: string): TemplatePage {
    const { width, height } = layout.pageSize;
    const pdfPage = pdf.addPage([width * POINTS_PER_INCH, height * POINTS_PER_INCH]);
    pdfPage.setFont(font);
    const page = new TemplatePage(pdfPage, font);
    const x = TEMPLATE_MARGINS.side;
    page.drawText(`Page ${pageNumber} of ${layout.pageCount} · ${caption}`, { x, y: 0.8 });
    drawCheckRuler(page, { x, y: 0.5 }, settings.unitSystem);
    return page;
  }

  const inputLines = listInputLines(calculation, settings);
  drawMapPage(addPage(1, 'Map, not to scale'), layout, { title, inputLines, drawing });
  for (const tile of layout.tiles) {
    drawTilePage(addPage(getPageNumber(layout, tile), title), layout, tile, settings);
  }
  return pdf.save();
}
