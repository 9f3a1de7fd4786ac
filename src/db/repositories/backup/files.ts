import { and, asc, count, eq, exists, ne, notExists, sql, type SQL } from 'drizzle-orm/sql';

import type { BackupSummary, FileDescriptor, QueuedBlock } from '../../../types/backup';
import type { MediaFile, MediaFileState } from '../../../types/mediaFile';
import { getMediaPaths } from '../../../utils/mediaPaths';
import type { Session } from '../../database';
import { stagedRecords } from '../../schema/backup';
import { fileReferences, mediaFiles, pendingRecords } from '../../schema/device';
import { matchIds } from './jsonRows';

/** Lists the pending blocks that have files to upload, smallest first. */
export function listQueuedBlocks(session: Session): Promise<QueuedBlock[]> {
  const sizeBytes = sql<number>`sum(${mediaFiles.sizeBytes})`;
  const stagedVersions = session
    .select({ id: stagedRecords.id })
    .from(stagedRecords)
    .where(eq(stagedRecords.id, pendingRecords.id));
  return session
    .select({
      blockId: pendingRecords.id,
      isVideo: sql`max(${mediaFiles.mime} like 'video/%')`.mapWith(Boolean),
      sizeBytes,
    })
    .from(pendingRecords)
    .innerJoin(fileReferences, eq(fileReferences.blockId, pendingRecords.id))
    .innerJoin(mediaFiles, eq(mediaFiles.id, fileReferences.fileId))
    .where(
      and(
        eq(fileReferences.ownerType, 'block'),
        ne(mediaFiles.uploadState, 'uploaded'),
        notExists(stagedVersions),
      ),
    )
    .groupBy(pendingRecords.id)
    .orderBy(asc(sizeBytes));
}

export function listFiles(session: Session, fileIds: string[]): Promise<MediaFile[]> {
  return session.select().from(mediaFiles).where(matchIds(mediaFiles.id, fileIds));
}

export async function listFilesToUpload(session: Session, blockId: string): Promise<MediaFile[]> {
  const rows = await session
    .select({ file: mediaFiles })
    .from(fileReferences)
    .innerJoin(mediaFiles, eq(mediaFiles.id, fileReferences.fileId))
    .where(
      and(
        eq(fileReferences.blockId, blockId),
        eq(fileReferences.ownerType, 'block'),
        ne(mediaFiles.uploadState, 'uploaded'),
      ),
    );
  return rows.map(({ file }) => file);
}

export async function setUploadState(
  session: Session,
  fileIds: string[],
  state: Pick<MediaFile, 'uploadState'> & Partial<Pick<MediaFile, 'remoteId'>>,
): Promise<void> {
  await session.update(mediaFiles).set(state).where(matchIds(mediaFiles.id, fileIds));
}

/** Records that the server stores `files`. Those that this phone lacks become `remote`. */
export async function registerRemoteFiles(
  session: Session,
  files: FileDescriptor[],
): Promise<void> {
  for (const file of files) {
    const uploadFields = { remoteId: file.id, uploadState: 'uploaded' } as const;
    await session
      .insert(mediaFiles)
      .values({
        ...file,
        ...uploadFields,
        ...getMediaPaths(file.id, file.mime),
        state: 'remote',
        createdAt: Date.now(),
      })
      .onConflictDoUpdate({ target: mediaFiles.id, set: uploadFields });
  }
}

function matchReferencedFiles(session: Session, state: MediaFileState): SQL | undefined {
  const references = session
    .select({ fileId: fileReferences.fileId })
    .from(fileReferences)
    .where(eq(fileReferences.fileId, mediaFiles.id));
  return and(eq(mediaFiles.state, state), exists(references));
}

/** Lists the referenced files in `state`, smallest first. */
export function listReferencedFiles(session: Session, state: MediaFileState): Promise<MediaFile[]> {
  return session
    .select()
    .from(mediaFiles)
    .where(matchReferencedFiles(session, state))
    .orderBy(asc(mediaFiles.sizeBytes));
}

export async function measureRemoteFiles(
  session: Session,
): Promise<Pick<BackupSummary, 'remoteFileCount' | 'remoteFileBytes'>> {
  const [totals] = await session
    .select({ fileCount: count(), byteCount: sql<number>`total(${mediaFiles.sizeBytes})` })
    .from(mediaFiles)
    .where(matchReferencedFiles(session, 'remote'));
  return { remoteFileCount: totals?.fileCount ?? 0, remoteFileBytes: totals?.byteCount ?? 0 };
}
