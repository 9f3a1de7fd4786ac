import type { FileStorage } from '../../src/adapters/FileStorage';

const DOCUMENTS_URI = 'file:///documents/';

export class FakeFileStorage implements FileStorage {
  /** The documents directory, by relative path. */
  readonly files = new Map<string, Uint8Array>();
  /** Files outside the documents directory, by URI, as a picker or camera leaves them. */
  readonly externalFiles = new Map<string, Uint8Array>();
  freeBytes = 10_000_000_000;
  /** While true, every write fails as it does on a full disk. */
  isDiskFull = false;
  private externalFileCount = 0;

  /** Registers a source for `importFile` and returns its URI. */
  addExternalFile(bytes: Uint8Array, extension: string) {
    const uri = `file:///cache/${++this.externalFileCount}.${extension}`;
    this.externalFiles.set(uri, bytes);
    return uri;
  }

  /** Returns the content behind a URI from `resolveUri` or `addExternalFile`. */
  readUri(uri: string) {
    const bytes = this.externalFiles.get(uri) ?? this.files.get(uri.replace(DOCUMENTS_URI, ''));
    if (!bytes) throw new Error(`No file exists at uri ${uri}`);
    return bytes;
  }

  async resolveUri(path: string) {
    return DOCUMENTS_URI + path;
  }

  async importFile(sourceUri: string, path: string) {
    if (sourceUri === DOCUMENTS_URI + path) return;
    await this.writeBytes(path, this.readUri(sourceUri));
    this.externalFiles.delete(sourceUri);
    this.files.delete(sourceUri.replace(DOCUMENTS_URI, ''));
  }

  async writeBytes(path: string, bytes: Uint8Array) {
    if (this.isDiskFull) throw new Error('ENOSPC (No space left on device)');
    this.files.set(path, new Uint8Array(bytes));
  }

  async appendBytes(path: string, bytes: Uint8Array) {
    await this.writeBytes(path, Buffer.concat([this.files.get(path) ?? new Uint8Array(), bytes]));
  }

  async overwriteBytes(path: string, offset: number, bytes: Uint8Array) {
    const content = new Uint8Array(this.readUri(DOCUMENTS_URI + path));
    content.set(bytes, offset);
    await this.writeBytes(path, content);
  }

  async readBytes(path: string, offset: number, length: number) {
    return this.readUri(DOCUMENTS_URI + path).slice(offset, offset + length);
  }

  async getSizeBytes(path: string) {
    return this.files.get(path)?.length ?? null;
  }

  async deleteFile(path: string) {
    this.files.delete(path);
  }

  async getFreeBytes() {
    return this.freeBytes;
  }
}
