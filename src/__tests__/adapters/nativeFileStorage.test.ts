import { disk } from '../../../test/setup/expoFileSystem';
import { nativeFileStorage as storage } from '../../adapters/native/nativeFileStorage';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/setup/expoFileSystem'));

const PATH = 'media/a.jpg';
const URI = 'file:///documents/media/a.jpg';

beforeEach(() => {
  disk.files.clear();
  disk.directories.clear();
});

it('resolves a path against the documents directory', async () => {
  expect(await storage.resolveUri(PATH)).toBe(URI);
});

it('moves an imported file over an existing one', async () => {
  await storage.writeBytes(PATH, Uint8Array.of(1));
  disk.files.set('file:///cache/photo.jpg', [2, 3]);

  await storage.importFile('file:///cache/photo.jpg', PATH);

  expect([...disk.files]).toEqual([[URI, [2, 3]]]);
});

it('keeps a file that is imported onto itself', async () => {
  await storage.writeBytes(PATH, Uint8Array.of(1));

  await storage.importFile(URI, PATH);

  expect(disk.files.get(URI)).toEqual([1]);
});

it('creates a file and its directory on the first append', async () => {
  await storage.appendBytes(PATH, Uint8Array.of(1, 2));
  await storage.appendBytes(PATH, Uint8Array.of(3));

  expect(disk.files.get(URI)).toEqual([1, 2, 3]);
});

it('overwrites a byte range and keeps the rest', async () => {
  await storage.writeBytes(PATH, Uint8Array.of(1, 2, 3, 4));

  await storage.overwriteBytes(PATH, 1, Uint8Array.of(8, 9));

  expect(disk.files.get(URI)).toEqual([1, 8, 9, 4]);
});

it('reads a byte range and closes the file', async () => {
  await storage.writeBytes(PATH, Uint8Array.of(1, 2, 3, 4));

  expect(await storage.readBytes(PATH, 1, 2)).toEqual(Uint8Array.of(2, 3));
  expect(disk.openHandleCount).toBe(0);
});

it('distinguishes an empty file from a missing one', async () => {
  await storage.writeBytes(PATH, new Uint8Array());

  expect(await storage.getSizeBytes(PATH)).toBe(0);
  expect(await storage.getSizeBytes('media/missing.jpg')).toBeNull();
});

it('deletes a file, and accepts a second delete', async () => {
  await storage.writeBytes(PATH, Uint8Array.of(1));

  await storage.deleteFile(PATH);
  await storage.deleteFile(PATH);

  expect(disk.files.size).toBe(0);
});

it('reports the free space', async () => {
  expect(await storage.getFreeBytes()).toBe(5_000);
});
