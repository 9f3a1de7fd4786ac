import { eq, isNotNull, sql } from 'drizzle-orm/sql';

import type { WaitingRecord } from '../../../types/backup';
import type { BlockKind } from '../../../types/blockContent';
import type { Session } from '../../database';
import { deletions, pendingRecords } from '../../schema/device';
import { agendaItems, blocks, classEntries, folders } from '../../schema/records';
import { matchIds } from './jsonRows';

/** Returns the names that identify pending records to the student. A tombstone has none. */
export function listPendingLabels(
  session: Session,
  ids: string[],
): Promise<Omit<WaitingRecord, 'refusalReason'>[]> {
  const classId = sql`coalesce(${blocks.classId}, ${pendingRecords.id})`;
  const folderId = sql`coalesce(${classEntries.folderId}, ${agendaItems.folderId}, ${pendingRecords.id})`;
  return session
    .select({
      id: pendingRecords.id,
      type: pendingRecords.type,
      blockKind: sql<BlockKind | null>`${blocks.content} ->> 'kind'`,
      folderName: folders.name,
      classNumber: classEntries.number,
      title: agendaItems.title,
    })
    .from(pendingRecords)
    .leftJoin(blocks, eq(blocks.id, pendingRecords.id))
    .leftJoin(agendaItems, eq(agendaItems.id, pendingRecords.id))
    .leftJoin(classEntries, eq(classEntries.id, classId))
    .leftJoin(folders, eq(folders.id, folderId))
    .where(matchIds(pendingRecords.id, ids));
}

export async function listConflictCopyIds(session: Session): Promise<string[]> {
  // A cross join keeps the small table as the outer loop.
  const rows = await session
    .select({ id: deletions.id })
    .from(deletions)
    .crossJoin(blocks)
    .where(sql`${eq(blocks.id, deletions.id)} and ${isNotNull(blocks.conflictOfId)}`);
  return rows.map(({ id }) => id);
}

/** Every other record is inside a folder. */
export async function hasRecords(session: Session): Promise<boolean> {
  return (await session.$count(folders)) > 0;
}
