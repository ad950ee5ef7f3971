import type { Size } from '../../../models/Template';

// A template needs only lines and one built-in font. Each maintained PDF library takes the phone
// bundles over their size limit (see "Bundle size" in docs/architecture.md), so this writes the
// file itself, and the tests read it back with @cantoo/pdf-lib.

/** The name of Helvetica in every page's resources. */
export const FONT_NAME = '/F1';

/** Where Windows-1252, the font's encoding, differs from Latin-1. */
const WINDOWS_CODES: Record<string, number> = { '’': 0x92, '•': 0x95, '–': 0x96, '—': 0x97 };

/** A PDF string in hexadecimal, which needs no escapes. */
export function encodePdfText(text: string): string {
  const bytes = Array.from(text, (character) => {
    const code = WINDOWS_CODES[character] ?? character.charCodeAt(0);
    if (code > 0xff) throw new Error(`The template font has no glyph for "${character}".`);
    return code.toString(16).padStart(2, '0');
  });
  return `<${bytes.join('')}>`;
}

/** Object `n` of the file is item `n - 1`. The first is the catalog. */
function listObjects(pageContents: string[], { width, height }: Size): string[] {
  const getPageObjectNumber = (pageIndex: number) => 4 + 2 * pageIndex;
  const pageReferences = pageContents.map((_, index) => `${getPageObjectNumber(index)} 0 R`);
  return [
    '<< /Type /Catalog /Pages 2 0 R /ViewerPreferences << /PrintScaling /None >> >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pageContents.length} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...pageContents.flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}]` +
        ` /Resources << /Font << ${FONT_NAME} 3 0 R >> >>` +
        ` /Contents ${getPageObjectNumber(index) + 1} 0 R >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ]),
  ];
}

/** A whole PDF file. It is all ASCII, so a string's length is its size in bytes. */
export function serializePdf(pageContents: string[], pageSizeInPoints: Size): string {
  const objects = listObjects(pageContents, pageSizeInPoints);
  let body = '%PDF-1.6\n';
  let offsetTable = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    offsetTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\n`;
  return `${body}${offsetTable}${trailer}startxref\n${body.length}\n%%EOF\n`;
}
