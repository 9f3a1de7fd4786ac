import { and, eq, isNull, lte } from 'drizzle-orm/sql';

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

/** Conflict copies never expire. */
export function listExpiredDeletions(
  session: Session,
  seenBefore: Timestamp,
): Promise<RecordReference[]> {
  return session
    .select({ id: deletions.id, type: deletions.type })
    .from(deletions)
    .leftJoin(blocks, eq(blocks.id, deletions.id))
    .where(and(lte(deletions.seenAt, seenBefore), isNull(blocks.conflictOfId)));
}
