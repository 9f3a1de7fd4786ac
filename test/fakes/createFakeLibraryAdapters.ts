import type { PdfPrinter, SharedFile, Sharing } from '../../src/adapters/LibraryAdapters';
import type { FakeFileStorage } from './FakeFileStorage';

/** Its PDF files hold the HTML that they were printed from. */
class FakePdfPrinter implements PdfPrinter {
  constructor(private readonly fileStorage: FakeFileStorage) {}

  async loadPageCss() {
    return '';
  }

  async takeImageDataUrl(uri: string) {
    const base64 = Buffer.from(this.fileStorage.readUri(uri)).toString('base64');
    this.fileStorage.externalFiles.delete(uri);
    return `data:image/jpeg;base64,${base64}`;
  }

  async printToFile(html: string) {
    return this.fileStorage.addExternalFile(Buffer.from(html), 'pdf');
  }
}

class FakeSharing implements Sharing {
  sharedFiles: { fileName: string; mime: string; content: Buffer }[] = [];

  constructor(private readonly fileStorage: FakeFileStorage) {}

  async shareFile({ uri, fileName, mime }: SharedFile) {
    this.sharedFiles.push({ fileName, mime, content: Buffer.from(this.fileStorage.readUri(uri)) });
  }

  async removeSharedFiles() {
    this.sharedFiles = [];
  }
}

export function createFakeLibraryAdapters({ fileStorage }: { fileStorage: FakeFileStorage }) {
  return { pdfPrinter: new FakePdfPrinter(fileStorage), sharing: new FakeSharing(fileStorage) };
}
