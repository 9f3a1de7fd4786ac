import type { FileStorage } from '../../src/adapters/FileStorage';

const objectUrls = new Map<string, string>();

async function getDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('documents', { create: true });
}

// Paths are flattened into file names, so no subdirectories are needed.
async function getHandle(path: string, create: boolean): Promise<FileSystemFileHandle> {
  return (await getDirectory()).getFileHandle(encodeURIComponent(path), { create });
}

async function findFile(path: string): Promise<File | null> {
  try {
    return await (await getHandle(path, false)).getFile();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

function revokeObjectUrl(path: string): void {
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
}

/** Without `position`, `data` replaces the whole file. */
async function writeFile(path: string, data: Blob, position?: number): Promise<void> {
  const handle = await getHandle(path, true);
  const stream = await handle.createWritable({ keepExistingData: position !== undefined });
  await stream.write({ type: 'write', position: position ?? 0, data });
  await stream.close();
  revokeObjectUrl(path);
}

/** Files in the browser's origin private file system. */
export const previewFileStorage: FileStorage = {
  async resolveUri(path) {
    const file = await findFile(path);
    // As on a phone, a missing file has a URI, and loading it fails.
    if (!file) return `blob:${window.location.origin}/missing`;
    const url = objectUrls.get(path) ?? URL.createObjectURL(file);
    objectUrls.set(path, url);
    return url;
  },

  async importFile(sourceUri, path) {
    await writeFile(path, await (await fetch(sourceUri)).blob());
  },

  async writeBytes(path, bytes) {
    await writeFile(path, new Blob([bytes.slice()]));
  },

  async appendBytes(path, bytes) {
    await writeFile(path, new Blob([bytes.slice()]), (await findFile(path))?.size ?? 0);
  },

  async overwriteBytes(path, offset, bytes) {
    await writeFile(path, new Blob([bytes.slice()]), offset);
  },

  async readBytes(path, offset, length) {
    const file = await (await getHandle(path, false)).getFile();
    return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  },

  async getSizeBytes(path) {
    return (await findFile(path))?.size ?? null;
  },

  async deleteFile(path) {
    if (await findFile(path)) await (await getDirectory()).removeEntry(encodeURIComponent(path));
    revokeObjectUrl(path);
  },

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
