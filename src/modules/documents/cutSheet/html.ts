import { escape } from 'html-escaper';

/** Markup that is already safe to insert. */
export interface Html {
  markup: string;
}

export type HtmlContent = Html | string | number | false | undefined | HtmlContent[];

function toMarkup(content: HtmlContent): string {
  if (content === undefined || content === false) return '';
  if (Array.isArray(content)) return content.map(toMarkup).join('');
  return typeof content === 'object' ? content.markup : escape(String(content));
}

/** A template tag that escapes every string put into it, so a user's text can never become markup. */
export function buildHtml(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(contents[index])).join('') };
}

interface Column {
  label: string;
  /** Figures are right-aligned and never wrap. */
  isFigure?: boolean;
}

/** The title is in the table's head, so it stays with the first row and repeats on each page. */
export function renderTable(
  heading: { title: string; note?: string; className?: string },
  columns: Column[],
  rows: HtmlContent[][],
): Html {
  const getClass = (index: number) => (columns[index]?.isFigure ? 'figure' : '');
  const renderRow = (cells: HtmlContent[]) =>
    buildHtml`<tr>${cells.map((cell, index) => buildHtml`<td class="${getClass(index)}">${cell}</td>`)}</tr>`;
  return buildHtml`<table class="${heading.className}">
    <thead>
      <tr><th class="title" colspan="${columns.length}">${heading.title}${renderDetail(heading.note)}</th></tr>
      <tr>${columns.map(({ label }, index) => buildHtml`<th class="${getClass(index)}">${label}</th>`)}</tr>
    </thead>
    <tbody>${rows.map(renderRow)}</tbody>
  </table>`;
}

/** A smaller line under a cell's main text. */
export function renderDetail(text: string | undefined): HtmlContent {
  return text !== undefined && buildHtml`<small>${text}</small>`;
}
