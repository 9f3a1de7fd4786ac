import { Asset } from 'expo-asset';

import type { LibraryAdapters } from '../../src/adapters/LibraryAdapters';
import { FONT_ASSETS } from '../../src/config/fonts';
import { createPrintFontCss, PAGE_MARGIN_CSS } from '../../src/utils/export/documentStyle';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function readDataUrl(uri: string): Promise<string> {
  const blob = await fetchBlob(uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A web page cannot write a PDF, so sharing one downloads the HTML that the phone would print. */
export function createPreviewLibraryAdapters(): LibraryAdapters {
  return {
    pdfPrinter: {
      async loadPageCss() {
        const fontCss = await createPrintFontCss((assetName) =>
          readDataUrl(Asset.fromModule(FONT_ASSETS[assetName]).uri),
        );
        return `@page { size: A4; } ${PAGE_MARGIN_CSS} ${fontCss}`;
      },
      takeImageDataUrl: readDataUrl,
      printToFile: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
    },
    sharing: {
      async shareFile({ uri, fileName, mime }) {
        const link = document.createElement('a');
        link.href = uri;
        link.download = mime === 'application/pdf' ? `${fileName}.html` : fileName;
        link.click();
      },
      // The browser owns the downloads.
      removeSharedFiles: async () => {},
    },
  };
}
