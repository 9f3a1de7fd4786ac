import { eq, isNotNull, lte } from 'drizzle-orm/sql';

import type {
  AgendaItem,
  ClassEntry,
  RecordMetadata,
  RecordReference,
  Timestamp,
} from '../../types/records';
import type { Session } from '../database';
import { deletions } from '../schema/device';
import { agendaItems, blocks, classEntries } from '../schema/records';

// Queries for delete and purge. They return live and deleted records alike.

export function listAllFolderClasses(session: Session, folderId: string): Promise<ClassEntry[]> {
  return session.select().from(classEntries).where(eq(classEntries.folderId, folderId));
}

export function listAllFolderItems(session: Session, folderId: string): Promise<AgendaItem[]> {
  return session.select().from(agendaItems).where(eq(agendaItems.folderId, folderId));
}

export function listAllClassItems(session: Session, classId: string): Promise<AgendaItem[]> {
  return session.select().from(agendaItems).where(eq(agendaItems.classId, classId));
}

export function listAllClassBlocks(session: Session, classId: string): Promise<RecordMetadata[]> {
  const { id, createdAt, updatedAt, deletedAt, writeId } = blocks;
  return session
    .select({ id, createdAt, updatedAt, deletedAt, writeId })
    .from(blocks)
    .where(eq(blocks.classId, classId));
}

/** A conflict copy never expires, and neither does the class or folder that holds one. */
export async function listExpiredDeletions(
  session: Session,
  seenBefore: Timestamp,
): Promise<RecordReference[]> {
  const conflictCopies = await session
    .select({ blockId: blocks.id, classId: classEntries.id, folderId: classEntries.folderId })
    .from(deletions)
    .innerJoin(blocks, eq(blocks.id, deletions.id))
    .innerJoin(classEntries, eq(classEntries.id, blocks.classId))
    .where(isNotNull(blocks.conflictOfId));
  const retainedIds = new Set(conflictCopies.flatMap((ids) => Object.values(ids)));

  const expiredDeletions = await session
    .select({ id: deletions.id, type: deletions.type })
    .from(deletions)
    .where(lte(deletions.seenAt, seenBefore));
  return expiredDeletions.filter(({ id }) => !retainedIds.has(id));
}
