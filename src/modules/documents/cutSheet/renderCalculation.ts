import type { Calculation } from '../../../models/Calculation';
import type { DrawingPalette } from '../../../models/FigureLayout';
import type { DisplaySettings } from '../../../models/Settings';
import {
  buildFigure,
  buildLayoutRuns,
  describeInputs,
  describeMessage,
  describeResults,
  getVariant,
  listViews,
  summarizeInputs,
} from '../../calculators';
import { layoutFigure, renderSvg } from '../../drawing';
import { formatQuantity } from '../../units';
import { buildHtml, type HtmlContent, renderDetail, renderTable } from './html';
import { renderCutList, renderLayoutRuns } from './renderCutList';

/** In CSS pixels: inside the margins of either paper, even where the system prints 7% large. */
const DRAWING_SIZE = { width: 620, height: 320 };

const PAPER_PALETTE: DrawingPalette = {
  canvas: '#fff',
  timber: '#000',
  dimension: '#000',
  accent: '#000',
  accentText: '#000',
  textMuted: '#555',
};

function renderInputs(calculation: Calculation, settings: DisplaySettings): HtmlContent {
  const { detail } = summarizeInputs(calculation, settings);
  const inputs = describeInputs(calculation, settings).map(
    ({ label, text }) => buildHtml`<div>${renderDetail(label)}<b>${text}</b></div>`,
  );
  return [
    detail !== '' && buildHtml`<p>${detail}</p>`,
    buildHtml`<div class="inputs">${inputs}</div>`,
  ];
}

function renderDrawing(calculation: Calculation, settings: DisplaySettings): HtmlContent {
  const [view] = listViews(calculation.request);
  if (!view) return undefined;
  const layout = layoutFigure(buildFigure(calculation, view.id, settings), DRAWING_SIZE);
  return { markup: renderSvg(layout, PAPER_PALETTE) };
}

function renderNotices(calculation: Calculation, settings: DisplaySettings): HtmlContent {
  const { definition } = getVariant(calculation.request);
  return calculation.notices.map(
    (notice) => buildHtml`<p class="notice">${describeMessage(definition, notice, settings)}</p>`,
  );
}

function renderResults(calculation: Calculation, settings: DisplaySettings): HtmlContent {
  return describeResults(calculation, settings).map(({ title, rows }) =>
    renderTable(
      { title, className: 'results' },
      [{ label: 'Result' }, { label: 'Found by' }, { label: 'Value', isFigure: true }],
      rows.map(({ label, hawkindaleCode, hint, formulaNote, bevelNote, text, squarePair }) => [
        [hawkindaleCode ? `${label} (${hawkindaleCode})` : label, renderDetail(hint)],
        [renderDetail(formulaNote), renderDetail(bevelNote)],
        [buildHtml`<b>${text}</b>`, renderDetail(squarePair)],
      ]),
    ),
  );
}

function renderTables(calculation: Calculation, settings: DisplaySettings): HtmlContent {
  return getVariant(calculation.request).definition.tables.map(({ key, title, note, columns }) => {
    const rows = (calculation.tables[key] ?? []).map((row, index) => [
      index + 1,
      ...columns.map((column) => formatQuantity(column.kind, row[column.key] ?? NaN, settings)),
    ]);
    const figureColumns = columns.map(({ label }) => ({ label, isFigure: true }));
    return (
      rows.length > 0 && renderTable({ title, note }, [{ label: '#' }, ...figureColumns], rows)
    );
  });
}

/** What is taken to the saw comes first, and the results that explain it follow. */
export function renderCalculation(
  calculation: Calculation,
  lumberOrder: HtmlContent,
  settings: DisplaySettings,
): HtmlContent {
  return [
    renderInputs(calculation, settings),
    renderDrawing(calculation, settings),
    renderNotices(calculation, settings),
    renderCutList(calculation.cutList, settings),
    lumberOrder,
    renderLayoutRuns(buildLayoutRuns(calculation), settings),
    renderTables(calculation, settings),
    renderResults(calculation, settings),
  ];
}
