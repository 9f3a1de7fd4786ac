import type { FileStorage } from '../adapters/FileStorage';
import type { Session } from '../db/database';
import {
  deleteMediaFileRow,
  findMediaFile,
  listUnreferencedFiles,
} from '../db/repositories/mediaFiles';
import { AppError } from '../types/errors';
import type { MediaFile, ResolvedMediaFile } from '../types/mediaFile';
import type { ServiceContext } from './ServiceContext';

export async function resolveMediaFile(
  { database, adapters }: ServiceContext,
  fileId: string,
): Promise<ResolvedMediaFile> {
  const file = await database.read((session) => findMediaFile(session, fileId));
  if (!file) {
    throw new AppError('missing_file', `No media file has id ${fileId}`);
  }
  const [uri, thumbnailUri] = await Promise.all([
    resolveExistingUri(adapters.fileStorage, file.state === 'remote' ? null : file.localPath),
    resolveExistingUri(adapters.fileStorage, file.thumbnailPath),
  ]);
  return { file, uri, thumbnailUri };
}

/** Removes the files that no block, deleted block, draft or unfinished capture references. */
export function removeUnreferencedFiles({ database, adapters }: ServiceContext): Promise<void> {
  // One transaction, so that no save can reference a file between the query and its removal.
  return database.write(async (session) => {
    for (const file of await listUnreferencedFiles(session)) {
      await removeMediaFile(session, adapters.fileStorage, file);
    }
  });
}

/** Deletes the bytes before the row, so that a kill in between leaves no untracked file. */
export async function removeMediaFile(
  session: Session,
  fileStorage: FileStorage,
  file: MediaFile,
): Promise<void> {
  await fileStorage.deleteFile(file.localPath);
  if (file.thumbnailPath !== null) {
    await fileStorage.deleteFile(file.thumbnailPath);
  }
  await deleteMediaFileRow(session, file.id);
}

async function resolveExistingUri(
  fileStorage: FileStorage,
  path: string | null,
): Promise<string | null> {
  if (path === null || (await fileStorage.getSizeBytes(path)) === null) {
    return null;
  }
  return fileStorage.resolveUri(path);
}
