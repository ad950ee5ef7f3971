import { format } from 'date-fns/format';

import type { CalculationResult } from '../../../models/Calculation';
import type { SheetRecord, SheetSource } from '../../../models/CutSheet';
import type { PaperSize } from '../../../models/Services';
import type { DisplaySettings } from '../../../models/Settings';
import { calculate, findVariant } from '../../calculators';
import { buildHtml, type HtmlContent } from './html';
import { renderCalculation } from './renderCalculation';
import { renderLumberOrder } from './renderCutList';
import { renderSheetStyles } from './sheetStyles';

const UNUSABLE_RECORD_NOTE =
  'Its saved inputs cannot be calculated, so it has no results here and no lumber in the order. Open it in Kingpost to see why.';

interface SheetOptions {
  settings: DisplaySettings;
  paperSize: PaperSize;
  date: Date;
}

interface Section {
  record: SheetRecord;
  result: CalculationResult;
}

function getCalculatorName(record: SheetRecord): string | undefined {
  const variant = findVariant(record);
  return variant && [variant.calculator.name, variant.definition.label].filter(Boolean).join(', ');
}

function renderSection(
  { record, result }: Section,
  heading: (string | undefined)[],
  lumberOrder: HtmlContent,
  settings: DisplaySettings,
): HtmlContent {
  const headingText = heading.filter(Boolean).join(' · ');
  return [
    headingText !== '' && buildHtml`<h2>${headingText}</h2>`,
    Boolean(record.note) && buildHtml`<p class="note">${record.note}</p>`,
    result.status === 'ok'
      ? renderCalculation(result, lumberOrder, settings)
      : buildHtml`<p class="notice">${UNUSABLE_RECORD_NOTE}</p>`,
  ];
}

function getCutList({ result }: Section) {
  return result.status === 'ok' ? result.cutList : [];
}

function renderSingleRecord(title: string, section: Section, settings: DisplaySettings) {
  const names = [section.record.name, getCalculatorName(section.record)];
  const lumberOrder = renderLumberOrder({ title: 'Lumber order' }, getCutList(section), settings);
  return renderSection(
    section,
    names.filter((name) => name !== title),
    lumberOrder,
    settings,
  );
}

/** One order for the whole project, then each record on pages of its own. */
function renderProject(sections: Section[], settings: DisplaySettings): HtmlContent {
  const getName = ({ record }: Section, index: number) => `${index + 1}. ${record.name ?? ''}`;
  const combinedCutList = sections.flatMap((section, index) =>
    getCutList(section).map((entry) => ({ ...entry, mark: `${index + 1}-${entry.mark}` })),
  );
  const orderHeading = {
    title: 'Lumber order for the whole project',
    note: 'Each mark starts with the number of its calculation: 2-J1 is J1 of the second.',
  };
  return [
    sections.map((section, index) => buildHtml`<p class="contents">${getName(section, index)}</p>`),
    renderLumberOrder(orderHeading, combinedCutList, settings),
    sections.map((section, index) => {
      const heading = [getName(section, index), getCalculatorName(section.record)];
      return buildHtml`<section class="new-page">
        ${renderSection(section, heading, undefined, settings)}
      </section>`;
    }),
  ];
}

/** A complete HTML page for the system to print. Results are recomputed from the stored inputs. */
export function renderCutSheet(
  { title, records }: SheetSource,
  { settings, paperSize, date }: SheetOptions,
): string {
  const sections = records.map((record) => ({
    record,
    result: calculate({ ...record, unitSystem: settings.unitSystem }),
  }));
  const [firstSection, secondSection] = sections;
  const body =
    firstSection && !secondSection
      ? renderSingleRecord(title, firstSection, settings)
      : renderProject(sections, settings);
  return buildHtml`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>${renderSheetStyles(paperSize)}</style>
      </head>
      <body>
        <header><h1>${title}</h1><span>Kingpost cut sheet · ${format(date, 'PP')}</span></header>
        ${body}
        <footer>Geometry only, not structural sizing. Cut one piece and try it before cutting the rest.</footer>
      </body>
    </html>`.markup;
}
