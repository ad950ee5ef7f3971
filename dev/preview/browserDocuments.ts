import type { Documents, HtmlDocument, PickedFile } from '../../src/models/Services';

export function pickBrowserFile(): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(undefined));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file && {
          size: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        },
      );
    });
    input.click();
  });
}

async function printHtml({ html }: HtmlDocument) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
  return 'completed' as const;
}

/** The browser's nearest equivalents: a download for sharing, and its print dialog for a PDF. */
export const browserDocuments: Documents = {
  async shareFile({ name, mimeType, contents }) {
    const part = typeof contents === 'string' ? contents : new Uint8Array(contents);
    const href = URL.createObjectURL(new Blob([part], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return 'completed';
  },
  pickFile: pickBrowserFile,
  printHtml,
  shareHtmlAsPdf: printHtml,
};
