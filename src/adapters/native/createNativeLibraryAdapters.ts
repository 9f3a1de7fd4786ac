import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { PAGE_MARGIN_PT, PAGE_SIZE_PT } from '../../config/export';
import { createPrintFontCss, PAGE_MARGIN_CSS } from '../../utils/export/documentStyle';
import { createId } from '../../utils/ids';
import type { LibraryAdapters, PdfPrinter, Sharing } from '../LibraryAdapters';
import { loadFontDataUrl } from './loadFontDataUrl';

const SHARED_DIRECTORY_NAME = 'shared';
/** Where expo-print writes, on both platforms. */
const PRINT_DIRECTORY_NAME = 'Print';

const pdfPrinter: PdfPrinter = {
  async loadPageCss() {
    // Android takes margins only from CSS, and iOS from the `margins` option.
    const marginCss = Platform.OS === 'android' ? PAGE_MARGIN_CSS : '';
    return marginCss + (await createPrintFontCss(loadFontDataUrl));
  },

  async takeImageDataUrl(uri) {
    const file = new File(uri);
    const base64 = await file.base64();
    file.delete();
    return `data:image/jpeg;base64,${base64}`;
  },

  async printToFile(html) {
    const margin = PAGE_MARGIN_PT;
    const { uri } = await printToFileAsync({
      html,
      ...PAGE_SIZE_PT,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Otherwise Android applies the system's font scale, and digits overflow their grid cells.
      textZoom: 100,
    });
    return uri;
  },
};

const sharing: Sharing = {
  async shareFile({ uri, fileName, mime }) {
    // A directory for each copy, so that a file which another app is still reading stays intact.
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME, createId());
    directory.create({ intermediates: true });
    const copy = new File(directory, fileName);
    await new File(uri).copy(copy);
    await shareAsync(copy.uri, { mimeType: mime, dialogTitle: fileName });
  },

  async removeSharedFiles() {
    for (const name of [SHARED_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};

export function createNativeLibraryAdapters(): LibraryAdapters {
  return { pdfPrinter, sharing };
}
