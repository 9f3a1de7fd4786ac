/** Files in the app's documents directory. Every `path` is relative to that directory. */
export interface FileStorage {
  /** Returns a URI that images, players and the share sheet can load. */
  resolveUri(path: string): Promise<string>;
  /** Moves a file that a picker, camera or recorder produced, replacing any file at `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Creates or replaces the file, and its parent directories. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends to the file, creating it and its parent directories if needed. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces the bytes at `offset` in an existing file, and keeps the rest. */
  overwriteBytes(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Reads at most `length` bytes without loading the rest of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns null when the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
