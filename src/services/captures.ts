import type { FileStorage } from '../adapters/FileStorage';
import {
  findMediaFile,
  insertMediaFile,
  listCapturingFiles,
  updateMediaFile,
} from '../db/repositories/mediaFiles';
import { AppError } from '../types/errors';
import type { CaptureRecovery, MediaFile, MediaMime } from '../types/mediaFile';
import { createId } from '../utils/ids';
import { getMediaPaths } from '../utils/mediaPaths';
import { removeMediaFile } from './mediaFiles';
import type { ServiceContext } from './ServiceContext';

// A capture is: beginCapture, storeCapturedFile, then a saveBlock that references the file.
// The row comes first, so that every file on disk is tracked whenever the app is killed.

/** A temporary file to move, or bytes to write. */
export type FileSource = { uri: string } | { bytes: Uint8Array };

/** Without `recovery`, the next launch discards the capture if it is still unfinished. */
export async function beginCapture(
  { database }: ServiceContext,
  mime: MediaMime,
  recovery: CaptureRecovery | null = null,
): Promise<MediaFile> {
  const id = createId();
  const file: MediaFile = {
    ...getMediaPaths(id, mime),
    id,
    mime,
    sizeBytes: 0,
    state: 'capturing',
    recovery,
    remoteId: null,
    uploadState: 'local',
    createdAt: Date.now(),
  };
  await database.write((session) => insertMediaFile(session, file));
  return file;
}

export function updateCaptureRecovery(
  { database }: ServiceContext,
  fileId: string,
  recovery: CaptureRecovery,
): Promise<void> {
  return database.write((session) => updateMediaFile(session, fileId, { recovery }));
}

/** Puts the bytes at the file's paths. Without `source`, they are already at `localPath`. */
export async function storeCapturedFile(
  { database, adapters: { fileStorage } }: ServiceContext,
  file: MediaFile,
  { source, thumbnail }: { source?: FileSource; thumbnail?: FileSource },
): Promise<void> {
  if (source) {
    await storeSource(fileStorage, source, file.localPath);
  }
  if (thumbnail && file.thumbnailPath !== null) {
    await storeSource(fileStorage, thumbnail, file.thumbnailPath);
  }
  const sizeBytes = await fileStorage.getSizeBytes(file.localPath);
  if (!sizeBytes) {
    throw new AppError('unreadable_file', `File ${file.id} is empty or missing`);
  }
  await database.write((session) => updateMediaFile(session, file.id, { sizeBytes }));
}

/** Removes an unfinished capture. A file that a block or draft references is left alone. */
export function discardCapture(
  { database, adapters }: ServiceContext,
  fileId: string,
): Promise<void> {
  return database.write(async (session) => {
    const file = await findMediaFile(session, fileId);
    if (file?.state === 'capturing') {
      await removeMediaFile(session, adapters.fileStorage, file);
    }
  });
}

export type RecoverableCapture = MediaFile & { recovery: CaptureRecovery };

export async function listRecoverableCaptures(
  { database }: ServiceContext,
  kind: CaptureRecovery['kind'],
): Promise<RecoverableCapture[]> {
  const files = await database.read(listCapturingFiles);
  return files.filter((file): file is RecoverableCapture => file.recovery?.kind === kind);
}

/** Call only at launch, when no capture is in progress. */
export async function discardAbandonedCaptures(context: ServiceContext): Promise<void> {
  const files = await context.database.read(listCapturingFiles);
  for (const file of files.filter(({ recovery }) => recovery === null)) {
    await discardCapture(context, file.id);
  }
}

function storeSource(fileStorage: FileStorage, source: FileSource, path: string): Promise<void> {
  return 'uri' in source
    ? fileStorage.importFile(source.uri, path)
    : fileStorage.writeBytes(path, source.bytes);
}
