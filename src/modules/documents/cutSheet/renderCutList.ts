import type { CutListEntry, LayoutRun } from '../../../models/Member';
import type { DisplaySettings } from '../../../models/Settings';
import {
  describeLumberOrder,
  describePiece,
  describePieceMarks,
  describeSawCuts,
} from '../../calculators';
import { formatInches } from '../../units';
import { html, type HtmlContent, renderDetail, renderTable } from './html';

function renderPieceRow(entry: CutListEntry, settings: DisplaySettings): HtmlContent[] {
  const piece = describePiece(entry, settings);
  return [
    html`<b>${piece.mark}</b>`,
    [piece.name, renderDetail(piece.quantity), renderDetail(`${piece.size}, ${piece.stockLength}`)],
    [html`<b>${piece.lengthText}</b>`, renderDetail(piece.tapeText), renderDetail(piece.basis)],
    describeSawCuts(entry, settings).map(({ name, miter, bevel }) =>
      renderDetail(`${name}: ${miter} / ${bevel}`),
    ),
    describePieceMarks(entry, settings).map(
      ({ label, text }) => html`<span class="mark">${label} <strong>${text}</strong></span> `,
    ),
  ];
}

export function renderCutList(cutList: CutListEntry[], settings: DisplaySettings): HtmlContent {
  if (cutList.length === 0) return undefined;
  return renderTable(
    {
      title: 'Cut list',
      note: 'Lengths are along the top edge, with every deduction made.',
      className: 'pieces',
    },
    [
      { label: 'Mark' },
      { label: 'Piece' },
      { label: 'Cut length', isFigure: true },
      { label: 'Saw: miter / bevel' },
      { label: 'Mark it' },
    ],
    cutList.map((entry) => renderPieceRow(entry, settings)),
  );
}

export function renderLumberOrder(
  heading: { title: string; note?: string },
  cutList: CutListEntry[],
  settings: DisplaySettings,
): HtmlContent {
  if (cutList.length === 0) return undefined;
  return renderTable(
    heading,
    [
      { label: 'Size' },
      { label: 'Length', isFigure: true },
      { label: 'Sticks', isFigure: true },
      { label: 'Cut into' },
    ],
    describeLumberOrder(cutList, settings).map(({ size, stockLength, count, cuts, warning }) => [
      html`<b>${size}</b>`,
      html`<b>${stockLength}</b>`,
      html`<b>${count}</b>`,
      [cuts.map((cut) => html`<div>${cut}</div>`), renderDetail(warning)],
    ]),
  );
}

export function renderLayoutRuns(runs: LayoutRun[], settings: DisplaySettings): HtmlContent {
  if (runs.length === 0) return undefined;
  return renderTable(
    { title: 'Layout marks' },
    [{ label: 'Running tape measurements' }],
    runs.map(({ title, note, marks }) => [
      [
        html`<strong>${title}</strong>`,
        renderDetail(note),
        marks.map(
          ({ mark, distance }) =>
            html`<span class="tape"><strong>${formatInches(distance, settings)}</strong> ${mark}</span> `,
        ),
      ],
    ]),
  );
}
