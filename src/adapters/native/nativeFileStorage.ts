import { File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '../FileStorage';

// The iOS container moves on every app update, so absolute URIs are never stored.
function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function withHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

export const nativeFileStorage: FileStorage = {
  async resolveUri(path) {
    return getFile(path).uri;
  },

  async importFile(sourceUri, path) {
    const source = new File(sourceUri);
    const destination = prepareDestination(path);
    // `overwrite` deletes the destination first, which would destroy a file moved onto itself.
    if (source.uri !== destination.uri) await source.move(destination, { overwrite: true });
  },

  async writeBytes(path, bytes) {
    prepareDestination(path).write(bytes);
  },

  async appendBytes(path, bytes) {
    const file = prepareDestination(path);
    if (!file.exists) file.create();
    // On iOS, `write` with `append` uses a Foundation call that raises an Objective-C exception
    // on a full disk. A handle throws an ordinary error.
    withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },

  async overwriteBytes(path, offset, bytes) {
    withHandle(getFile(path), FileMode.ReadWrite, (handle) => {
      handle.offset = offset;
      handle.writeBytes(bytes);
    });
  },

  async readBytes(path, offset, length) {
    return withHandle(getFile(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    });
  },

  async getSizeBytes(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async getFreeBytes() {
    return Paths.availableDiskSpace;
  },
};
