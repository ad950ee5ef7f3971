import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Documents, HtmlDocument, PaperSize, SharedFile } from '../../models/Services';

const PAGE_SIZES_IN_POINTS: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

/** Half an inch. Only iOS reads these; Android takes its margins from the HTML's `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** What iOS rejects with when the user closes the print dialog. */
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

function toPrintOptions({ html, paperSize }: HtmlDocument) {
  return { html, ...PAGE_SIZES_IN_POINTS[paperSize], margins: PAGE_MARGINS };
}

async function shareFile({ name, mimeType, contents }: SharedFile) {
  // The file stays in the cache, since the receiving app may read it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(contents);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
  return 'completed' as const;
}

export const documents: Documents = {
  shareFile,

  async pickFile() {
    // Providers report unreliable types, so any file can be picked and the caller validates it.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: Platform.OS !== 'android',
    });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { size: asset.size ?? file.size, readBytes: () => file.bytes() };
  },

  async printHtml(document) {
    try {
      await printAsync(toPrintOptions(document));
      return 'completed';
    } catch (error) {
      const isCanceled =
        error instanceof Error && 'code' in error && error.code === PRINT_CANCELED_CODE;
      if (isCanceled) return 'canceled';
      throw error;
    }
  },

  async shareHtmlAsPdf({ name, ...document }) {
    const { uri } = await printToFileAsync(toPrintOptions(document));
    // The printed file has a random name, which is what the recipient would see.
    const printedFile = new File(uri);
    const contents = await printedFile.bytes();
    printedFile.delete();
    return shareFile({ name, mimeType: 'application/pdf', contents });
  },
};
