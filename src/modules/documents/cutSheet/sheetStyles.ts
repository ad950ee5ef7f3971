import type { PaperSize } from '../../../models/Services';
import type { Html } from './html';

export function renderSheetStyles(paperSize: PaperSize): Html {
  return {
    markup: `
      @page { size: ${paperSize}; margin: 0.5in; }
      body { margin: 0; color: #000; background: #fff; font: 9.5pt/1.3 -apple-system, Roboto, Arial, sans-serif; font-variant-numeric: tabular-nums; }
      header { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; border-bottom: 2pt solid #000; }
      header span { white-space: nowrap; }
      h1 { margin: 0 0 3pt; font-size: 20pt; overflow-wrap: anywhere; }
      h2 { margin: 10pt 0 0; font-size: 14pt; overflow-wrap: anywhere; }
      p { margin: 5pt 0; }
      small { display: block; font-size: 8pt; font-weight: 400; }
      table { width: 100%; border-collapse: collapse; }
      th, td { padding: 3pt 5pt; border-bottom: 0.5pt solid #999; text-align: left; vertical-align: top; }
      th { border-bottom-color: #000; font-size: 8pt; }
      th.title { padding: 14pt 0 2pt; border: 0; font-size: 12pt; }
      tr, svg, .inputs, .notice { break-inside: avoid; page-break-inside: avoid; }
      svg { display: block; margin: 8pt auto 0; }
      b { font-size: 11pt; }
      .figure { text-align: right; }
      td.figure { white-space: nowrap; }
      .inputs { display: flex; flex-wrap: wrap; gap: 4pt 18pt; margin: 8pt 0; }
      .contents { margin: 4pt 0 0; overflow-wrap: anywhere; }
      .note { padding-left: 8pt; border-left: 2pt solid #000; white-space: pre-wrap; overflow-wrap: anywhere; }
      .notice { padding: 4pt 8pt; border: 0.75pt solid #000; }
      .pieces td:not(:last-child) { white-space: nowrap; }
      .results { break-inside: avoid; page-break-inside: avoid; }
      .results td { padding-top: 1.5pt; padding-bottom: 1.5pt; line-height: 1.2; }
      .results b { font-size: 10pt; }
      .results td:first-child { width: 44%; }
      .results td:last-child { width: 16%; }
      .mark { display: inline-block; margin-right: 6pt; font-size: 8pt; }
      .tape { display: inline-block; min-width: 78pt; white-space: nowrap; }
      .new-page { break-before: page; page-break-before: always; }
      footer { margin-top: 12pt; font-size: 8pt; }`,
  };
}
