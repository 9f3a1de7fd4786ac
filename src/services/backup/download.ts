import { CHUNK_BYTES, FREE_SPACE_RESERVE_BYTES } from '../../config/backup';
import { listReferencedFiles } from '../../db/repositories/backup/files';
import { findMediaFile, updateMediaFile } from '../../db/repositories/mediaFiles';
import { hasStatus } from '../../lib/backupApi/errors';
import type { Connection } from '../../lib/backupApi/jsonClient';
import { getChunk, getThumbnail } from '../../lib/backupApi/mediaRequests';
import { AppError } from '../../types/errors';
import type { MediaFile } from '../../types/mediaFile';
import type { ServiceContext } from '../ServiceContext';

export type DownloadOptions = {
  onProgress?: (transferredBytes: number) => void;
  /** Asked before each chunk. */
  shouldPause?: () => boolean;
};

export function listRemoteFiles({ database }: ServiceContext): Promise<MediaFile[]> {
  return database.read((session) => listReferencedFiles(session, 'remote'));
}

export async function assertFreeSpace(
  { adapters: { fileStorage } }: ServiceContext,
  byteCount: number,
): Promise<void> {
  const freeBytes = await fileStorage.getFreeBytes();
  if (freeBytes < byteCount + FREE_SPACE_RESERVE_BYTES) {
    throw new AppError('storage_full', `${byteCount} bytes do not fit in ${freeBytes} free bytes`);
  }
}

/** Fetches an image's list thumbnail unless it exists, and returns whether it did. */
export async function downloadThumbnail(
  context: ServiceContext,
  connection: Connection,
  { id, thumbnailPath }: MediaFile,
): Promise<boolean> {
  const { fileStorage } = context.adapters;
  if (thumbnailPath === null || (await fileStorage.getSizeBytes(thumbnailPath))) {
    return false;
  }
  await assertFreeSpace(context, 0);
  const bytes = await getThumbnail(connection, id).catch(rethrowMissingFile);
  return writeIfTracked(context, id, () => fileStorage.writeBytes(thumbnailPath, bytes));
}

/**
 * Appends to the bytes that earlier attempts left at `localPath`. Nothing opens that path until the
 * file's state changes from `remote`. Returns false after a pause.
 */
export async function downloadFile(
  context: ServiceContext,
  connection: Connection,
  file: MediaFile,
  { onProgress, shouldPause }: DownloadOptions = {},
): Promise<boolean> {
  const { fileStorage } = context.adapters;
  let offset = (await fileStorage.getSizeBytes(file.localPath)) ?? 0;
  if (offset > file.sizeBytes) {
    await fileStorage.deleteFile(file.localPath);
    offset = 0;
  }
  await assertFreeSpace(context, file.sizeBytes - offset);

  while (offset < file.sizeBytes) {
    onProgress?.(offset);
    if (shouldPause?.()) {
      return false;
    }
    const length = Math.min(CHUNK_BYTES, file.sizeBytes - offset);
    const bytes = await getChunk(connection, file.id, offset, length).catch(rethrowMissingFile);
    const append = (): Promise<void> => fileStorage.appendBytes(file.localPath, bytes);
    if (!(await writeIfTracked(context, file.id, append))) {
      return true;
    }
    offset += length;
  }
  await context.database.write((session) => updateMediaFile(session, file.id, { state: 'stored' }));
  return true;
}

/** Marks uploaded files that have disappeared from the disk for download. */
export async function markMissingFilesRemote({
  database,
  adapters,
}: ServiceContext): Promise<void> {
  const files = await database.read((session) => listReferencedFiles(session, 'stored'));
  for (const { id, localPath, uploadState } of files) {
    if (
      uploadState === 'uploaded' &&
      (await adapters.fileStorage.getSizeBytes(localPath)) === null
    ) {
      await database.write((session) => updateMediaFile(session, id, { state: 'remote' }));
    }
  }
}

/** A purge can remove the file's row during a request, and no clean-up finds bytes without a row. */
function writeIfTracked(
  { database }: ServiceContext,
  fileId: string,
  writeBytes: () => Promise<void>,
): Promise<boolean> {
  return database.read(async (session) => {
    const isTracked = (await findMediaFile(session, fileId)) !== null;
    if (isTracked) {
      await writeBytes();
    }
    return isTracked;
  });
}

function rethrowMissingFile(error: unknown): never {
  throw hasStatus(error, 404) ? new AppError('missing_file', error.message) : error;
}
