import { and, eq, inArray, ne, notExists, sql } from 'drizzle-orm/sql';

import type { MediaFile } from '../../types/mediaFile';
import type { Session } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { fileReferences, mediaFiles } from '../schema/device';

export async function insertMediaFile(session: Session, file: MediaFile): Promise<void> {
  await session.insert(mediaFiles).values(file);
}

export async function findMediaFile(session: Session, fileId: string): Promise<MediaFile | null> {
  const [file] = await session.select().from(mediaFiles).where(eq(mediaFiles.id, fileId));
  return file ?? null;
}

export async function updateMediaFile(
  session: Session,
  fileId: string,
  changes: Partial<Omit<MediaFile, 'id'>>,
): Promise<void> {
  await session.update(mediaFiles).set(changes).where(eq(mediaFiles.id, fileId));
}

export async function deleteMediaFileRow(session: Session, fileId: string): Promise<void> {
  await session.delete(mediaFiles).where(eq(mediaFiles.id, fileId));
}

export function listCapturingFiles(session: Session): Promise<MediaFile[]> {
  return session.select().from(mediaFiles).where(eq(mediaFiles.state, 'capturing'));
}

export function listUnreferencedFiles(session: Session): Promise<MediaFile[]> {
  const references = session
    .select()
    .from(fileReferences)
    .where(eq(fileReferences.fileId, mediaFiles.id));
  return session
    .select()
    .from(mediaFiles)
    .where(and(ne(mediaFiles.state, 'capturing'), notExists(references)));
}

const deleteReferencesQuery = definePreparedQuery((session) =>
  session
    .delete(fileReferences)
    .where(
      and(
        eq(fileReferences.blockId, sql.placeholder('blockId')),
        eq(fileReferences.ownerType, sql.placeholder('ownerType')),
      ),
    ),
);

/** Replaces an owner's references. The first reference to a file finishes its capture. */
export async function setFileReferences(
  session: Session,
  ownerType: 'block' | 'draft',
  blockId: string,
  fileIds: string[],
): Promise<void> {
  await deleteReferencesQuery(session).run({ blockId, ownerType });
  if (fileIds.length === 0) {
    return;
  }
  await session
    .insert(fileReferences)
    .values(fileIds.map((fileId) => ({ blockId, ownerType, fileId })))
    .onConflictDoNothing();
  await session
    .update(mediaFiles)
    .set({ state: 'stored', recovery: null })
    .where(and(inArray(mediaFiles.id, fileIds), eq(mediaFiles.state, 'capturing')));
}
