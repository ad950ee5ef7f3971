import type {
  DocumentOutcome,
  Documents,
  HtmlDocument,
  SharedFile,
} from '../../src/models/Services';

export const DOCUMENT_MODES = ['complete', 'cancel', 'fail'] as const;
export type DocumentMode = (typeof DOCUMENT_MODES)[number];

export interface DocumentsStandIn extends Documents {
  mode: DocumentMode;
  /** The contents that `pickFile` returns. Without it, the pick is canceled. */
  fileToPick?: string | Uint8Array;
  sharedFiles: SharedFile[];
  printedDocuments: HtmlDocument[];
  sharedPdfs: (HtmlDocument & { name: string })[];
}

export function createDocumentsStandIn(mode: DocumentMode = 'complete'): DocumentsStandIn {
  function throwInFailMode(): void {
    if (standIn.mode === 'fail') throw new Error('Injected failure of a documents call.');
  }

  async function recordRequest<Request>(
    requests: Request[],
    request: Request,
  ): Promise<DocumentOutcome> {
    throwInFailMode();
    if (standIn.mode === 'cancel') return 'canceled';
    requests.push(request);
    return 'completed';
  }

  const standIn: DocumentsStandIn = {
    mode,
    sharedFiles: [],
    printedDocuments: [],
    sharedPdfs: [],
    shareFile: (file) => recordRequest(standIn.sharedFiles, file),
    printHtml: (document) => recordRequest(standIn.printedDocuments, document),
    shareHtmlAsPdf: (document) => recordRequest(standIn.sharedPdfs, document),
    async pickFile() {
      throwInFailMode();
      const contents = standIn.fileToPick;
      if (standIn.mode === 'cancel' || contents === undefined) return undefined;
      const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
      return { size: bytes.length, readBytes: async () => bytes };
    },
  };
  return standIn;
}
