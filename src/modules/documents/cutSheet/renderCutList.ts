import { WALL_RELIEF_NOTE } from '../../../constants/framing';
import type { CutListEntry, LayoutRun } from '../../../models/Member';
import type { DisplaySettings } from '../../../models/Settings';
import {
  describeLumberOrder,
  describePiece,
  describePieceMarks,
  describeSawCuts,
} from '../../calculators';
import { formatInches } from '../../units';
import { buildHtml, type HtmlContent, renderDetail, renderTable } from './html';

const CUT_LIST_NOTE =
  'Lengths are along the top edge, with every deduction made. Left and right are seen looking up the piece from its foot. Where there are both hands, the figures are for the right, and the left is its mirror image.';

function renderPieceRow(entry: CutListEntry, settings: DisplaySettings): HtmlContent[] {
  const piece = describePiece(entry, settings);
  const cuts = describeSawCuts(entry, settings);
  const marks = describePieceMarks(entry, settings).map(
    ({ label, text }) => buildHtml`<span class="mark">${label} <strong>${text}</strong></span> `,
  );
  const notes = new Set(cuts.map(({ bevelNote }) => bevelNote));
  if (entry.needsWallRelief) notes.add(WALL_RELIEF_NOTE);
  return [
    buildHtml`<b>${piece.mark}</b>`,
    [piece.name, renderDetail(piece.quantity), renderDetail(`${piece.size}, ${piece.stockLength}`)],
    [
      buildHtml`<b>${piece.lengthText}</b>`,
      renderDetail(piece.tapeText),
      renderDetail(piece.basis),
    ],
    cuts.map(({ name, miter, bevel }) => renderDetail(`${name}: ${miter} / ${bevel}`)),
    [marks, [...notes].map(renderDetail)],
  ];
}

export function renderCutList(cutList: CutListEntry[], settings: DisplaySettings): HtmlContent {
  if (cutList.length === 0) return undefined;
  return renderTable(
    {
      title: 'Cut list',
      note: CUT_LIST_NOTE,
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
      buildHtml`<b>${size}</b>`,
      buildHtml`<b>${stockLength}</b>`,
      buildHtml`<b>${count}</b>`,
      [cuts.map((cut) => buildHtml`<div>${cut}</div>`), renderDetail(warning)],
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
        buildHtml`<strong>${title}</strong>`,
        renderDetail(note),
        marks.map(
          ({ mark, distance }) =>
            buildHtml`<span class="tape"><strong>${formatInches(distance, settings)}</strong> ${mark}</span> `,
        ),
      ],
    ]),
  );
}
