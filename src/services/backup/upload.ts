import { CHUNK_BYTES } from '../../config/backup';
import { listFilesToUpload, setUploadState } from '../../db/repositories/backup/files';
import { isRecordStaged } from '../../db/repositories/backup/stagedRecords';
import { updateMediaFile } from '../../db/repositories/mediaFiles';
import { ApiError } from '../../lib/backupApi/errors';
import type { Connection } from '../../lib/backupApi/jsonClient';
import { getUploadOffset, putChunk } from '../../lib/backupApi/mediaRequests';
import { putBlock } from '../../lib/backupApi/recordRequests';
import { AppError } from '../../types/errors';
import type { MediaFile, UploadState } from '../../types/mediaFile';
import type { ServiceContext } from '../ServiceContext';
import { prepareWrites, storeWriteResults } from './writes';

export type UploadOptions = {
  /** `hasAdvanced` is false for the bytes that an earlier attempt sent. */
  onProgress?: (transferredBytes: number, hasAdvanced: boolean) => void;
  /** Asked before each chunk. */
  shouldPause?: () => boolean;
};

/** Uploads the files that a block lacks on the server. Returns them, or null after a pause. */
export async function uploadBlockFiles(
  context: ServiceContext,
  connection: Connection,
  blockId: string,
  { onProgress, shouldPause }: UploadOptions = {},
): Promise<MediaFile[] | null> {
  const files = await setBlockUploadState(context, blockId, 'uploading');
  let completedBytes = 0;
  for (const file of files) {
    const isComplete = await uploadFile(context, connection, file, {
      shouldPause,
      onProgress: (offset, hasAdvanced) => onProgress?.(completedBytes + offset, hasAdvanced),
    });
    if (!isComplete) {
      return null;
    }
    completedBytes += file.sizeBytes;
  }
  return files;
}

/** Sends a block's current metadata after `uploadBlockFiles`. It must not overlap with a sync. */
export async function pushBlock(
  { database }: ServiceContext,
  connection: Connection,
  blockId: string,
  uploadedFiles: MediaFile[],
): Promise<void> {
  const [write] = await database.write(async (session) =>
    (await isRecordStaged(session, blockId))
      ? []
      : prepareWrites(session, [{ type: 'block', id: blockId }]),
  );
  const result = write && (await putBlock(connection, write.payload));
  // Other files are missing when the block was edited meanwhile, and the next attempt sends them.
  const missingFileIds = result?.status === 'media_missing' ? result.missingFileIds : [];
  if (uploadedFiles.some(({ id }) => missingFileIds.includes(id))) {
    throw new ApiError(`/backup/blocks/${blockId}`, 409, { code: 'media_missing' });
  }

  await database.write(async (session) => {
    for (const { id } of uploadedFiles) {
      await updateMediaFile(session, id, { uploadState: 'uploaded', remoteId: id });
    }
    if (write && result) {
      await storeWriteResults(session, [write], [result]);
    }
  });
}

/** Sets the state of the block's files that are not uploaded, and returns them as they were. */
export function setBlockUploadState(
  { database }: ServiceContext,
  blockId: string,
  uploadState: UploadState,
): Promise<MediaFile[]> {
  return database.write(async (session) => {
    const files = await listFilesToUpload(session, blockId);
    const fileIds = files.map(({ id }) => id);
    await setUploadState(session, fileIds, { uploadState });
    return files;
  });
}

async function uploadFile(
  { adapters: { fileStorage } }: ServiceContext,
  connection: Connection,
  file: MediaFile,
  { onProgress, shouldPause }: UploadOptions,
): Promise<boolean> {
  const isNewSingleChunk =
    file.state === 'stored' && file.uploadState === 'local' && file.sizeBytes <= CHUNK_BYTES;
  let offset = isNewSingleChunk ? 0 : await getUploadOffset(connection, file.id);
  onProgress?.(offset, false);

  while (offset < file.sizeBytes) {
    if (shouldPause?.()) {
      return false;
    }
    if ((await fileStorage.getSizeBytes(file.localPath)) !== file.sizeBytes) {
      throw new AppError('missing_file', `File ${file.id} does not have ${file.sizeBytes} bytes`);
    }
    const length = Math.min(CHUNK_BYTES, file.sizeBytes - offset);
    const bytes = await fileStorage.readBytes(file.localPath, offset, length);
    offset = await putChunk(connection, file, offset, bytes);
    onProgress?.(offset, true);
  }
  return true;
}
