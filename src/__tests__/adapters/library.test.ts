import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createNativeLibraryAdapters } from '../../adapters/native/createNativeLibraryAdapters';

const mockFiles = new Map<string, string>();
const mockDirectories = new Set<string>();

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../adapters/native/loadFontDataUrl', () => ({
  loadFontDataUrl: async (assetName: string) => `data:font/ttf;base64,${assetName}`,
}));
// Like the native module, this refuses a missing directory and an existing destination.
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;

    constructor(...segments: (string | Entry)[]) {
      this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }

    get exists() {
      return [...mockFiles.keys()].some((uri) => uri.startsWith(this.uri));
    }

    create() {
      mockDirectories.add(this.uri);
    }

    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      mockFiles.forEach((_content, uri) => uri.startsWith(this.uri) && mockFiles.delete(uri));
    }

    async base64() {
      return mockFiles.get(this.uri);
    }

    async copy({ uri, exists }: Entry) {
      await Promise.resolve();
      if (exists || !mockDirectories.has(uri.replace(/\/[^/]+$/, ''))) {
        throw new Error(`Cannot copy to ${uri}`);
      }
      mockFiles.set(uri, mockFiles.get(this.uri)!);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const { pdfPrinter, sharing } = createNativeLibraryAdapters();
const RECORDING = { uri: 'file:///documents/a.m4a', fileName: 'Maths.m4a', mime: 'audio/mp4' };

beforeEach(() => {
  mockFiles.clear();
  mockFiles.set(RECORDING.uri, 'AAAA');
});

it('prints on A4 with margins, whatever the system font scale', async () => {
  expect(await pdfPrinter.printToFile('<p>A</p>')).toBe('file:///cache/Print/1.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>A</p>',
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    textZoom: 100,
  });
});

it('sets margins in CSS only on Android', async () => {
  expect((await pdfPrinter.loadPageCss()).includes('@page')).toBe(Platform.OS === 'android');
});

it('embeds the regular and the bold font', async () => {
  expect((await pdfPrinter.loadPageCss()).match(/data:font[^"]+/g)).toEqual([
    'data:font/ttf;base64,Lexend_400Regular',
    'data:font/ttf;base64,Lexend_700Bold',
  ]);
});

it('deletes an image once it is read', async () => {
  mockFiles.set('file:///cache/1.jpg', '/9j/');

  expect(await pdfPrinter.takeImageDataUrl('file:///cache/1.jpg')).toBe(
    'data:image/jpeg;base64,/9j/',
  );
  expect(mockFiles.has('file:///cache/1.jpg')).toBe(false);
});

it('shares a named copy, and can share the same name again', async () => {
  const sharedContents: unknown[] = [];
  jest
    .mocked(shareAsync)
    .mockImplementation(async (uri) => void sharedContents.push(mockFiles.get(uri)));

  await sharing.shareFile(RECORDING);
  await sharing.shareFile(RECORDING);

  expect(sharedContents).toEqual(['AAAA', 'AAAA']);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/Maths\.m4a$/), {
    mimeType: 'audio/mp4',
    dialogTitle: 'Maths.m4a',
  });
});

it('removes shared copies and PDFs, and keeps the originals', async () => {
  await sharing.removeSharedFiles();
  await sharing.shareFile(RECORDING);
  mockFiles.set('file:///cache/Print/1.pdf', 'JVBE');

  await sharing.removeSharedFiles();

  expect([...mockFiles.keys()]).toEqual([RECORDING.uri]);
});
