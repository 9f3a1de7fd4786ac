// The part of expo-file-system that nativeFileStorage uses. It refuses what the Swift module
// refuses: a missing parent directory, and opening, moving or deleting a missing file.
export const disk = {
  files: new Map<string, number[]>(),
  directories: new Set<string>(),
  openHandleCount: 0,
};

export const Paths = { document: 'file:///documents', availableDiskSpace: 5_000 };
export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw', Append: 'wa' };

export class File {
  readonly uri: string;
  private readonly parentUri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
    this.parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return {
      create: ({ idempotent = false }) => {
        if (disk.directories.has(this.parentUri) && !idempotent) throw new Error('Already exists');
        disk.directories.add(this.parentUri);
      },
    };
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    this.write([]);
  }

  write(bytes: Iterable<number>) {
    if (!disk.directories.has(this.parentUri)) throw new Error(`${this.parentUri} does not exist`);
    disk.files.set(this.uri, [...bytes]);
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async move(destination: File, { overwrite = false }) {
    if (overwrite && destination.exists) destination.delete();
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    destination.write(this.getContent());
    this.delete();
  }

  open(mode: string) {
    const content = this.getContent();
    disk.openHandleCount++;
    return {
      offset: mode === FileMode.Append ? content.length : 0,
      readBytes(length: number) {
        return new Uint8Array(content.slice(this.offset, this.offset + length));
      },
      writeBytes(bytes: Uint8Array) {
        content.splice(this.offset, bytes.length, ...bytes);
      },
      close: () => disk.openHandleCount--,
    };
  }

  private getContent() {
    const content = disk.files.get(this.uri);
    if (!content) throw new Error(`${this.uri} does not exist`);
    return content;
  }
}
