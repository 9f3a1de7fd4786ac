import { and, eq, exists, isNotNull, ne, sql } from 'drizzle-orm/sql';

import type { FailureReason, PendingRecord } from '../../../types/backup';
import type { RecordReference } from '../../../types/records';
import type { Session } from '../../database';
import { refusedWrites, stagedRecords } from '../../schema/backup';
import { fileReferences, mediaFiles, pendingRecords } from '../../schema/device';
import { blocks, tombstones } from '../../schema/records';
import { RECORD_TABLES } from '../recordQueries';
import { matchIds, toJsonRows } from './jsonRows';

/** An upper bound for everything in a serialized record apart from a block's content. */
const ENVELOPE_BYTES = 600;

const currentWriteId = sql<string>`coalesce(${sql.join(
  [...Object.values(RECORD_TABLES), tombstones].map(
    (table) => sql`(select write_id from ${table} as record where record.id = pending_records.id)`,
  ),
  sql`, `,
)})`;

/** Lists all pending records, or the one with `id`. */
export function listPendingRecords(session: Session, id?: string): Promise<PendingRecord[]> {
  const filesToUpload = session
    .select({ id: mediaFiles.id })
    .from(fileReferences)
    .innerJoin(mediaFiles, eq(mediaFiles.id, fileReferences.fileId))
    .where(
      and(
        eq(fileReferences.blockId, pendingRecords.id),
        eq(fileReferences.ownerType, 'block'),
        ne(mediaFiles.uploadState, 'uploaded'),
      ),
    );
  return session
    .select({
      id: pendingRecords.id,
      type: pendingRecords.type,
      writeId: currentWriteId,
      sizeBytes: sql<number>`${ENVELOPE_BYTES} + coalesce(octet_length(${blocks.content}), 0)`,
      isTombstone: isNotNull(tombstones.id).mapWith(Boolean),
      isConflictCopy: isNotNull(blocks.conflictOfId).mapWith(Boolean),
      isHeld: isNotNull(stagedRecords.id).mapWith(Boolean),
      hasFilesToUpload: exists(filesToUpload).mapWith(Boolean),
      refusalReason: refusedWrites.reason,
    })
    .from(pendingRecords)
    .leftJoin(blocks, eq(blocks.id, pendingRecords.id))
    .leftJoin(tombstones, eq(tombstones.id, pendingRecords.id))
    .leftJoin(stagedRecords, eq(stagedRecords.id, pendingRecords.id))
    .leftJoin(
      refusedWrites,
      and(eq(refusedWrites.id, pendingRecords.id), eq(refusedWrites.writeId, currentWriteId)),
    )
    .where(id === undefined ? undefined : eq(pendingRecords.id, id));
}

export function countPendingRecords(session: Session): Promise<number> {
  return session.$count(pendingRecords);
}

export async function markRecordsPending(
  session: Session,
  references: RecordReference[],
): Promise<void> {
  await session.run(sql`
    insert or ignore into ${pendingRecords} (id, type)
    select value ->> 'id', value ->> 'type' from ${toJsonRows(references)}`);
}

export async function clearPendingRecords(session: Session, ids: string[]): Promise<void> {
  await session.delete(pendingRecords).where(matchIds(pendingRecords.id, ids));
}

/** A record that was edited while its write was in flight stays pending. */
export async function clearAcceptedWrites(
  session: Session,
  writes: { id: string; writeId: string }[],
): Promise<void> {
  const ids = writes.map(({ id }) => id);
  const writeIds = writes.map(({ writeId }) => writeId);
  await session
    .delete(pendingRecords)
    .where(and(matchIds(pendingRecords.id, ids), matchIds(currentWriteId, writeIds)));
}

export async function storeRefusal(
  session: Session,
  refusal: { id: string; writeId: string; reason: FailureReason },
): Promise<void> {
  await session
    .insert(refusedWrites)
    .values(refusal)
    .onConflictDoUpdate({ target: refusedWrites.id, set: refusal });
}

/** Clears all refusals, or that of the record with `id`. */
export async function clearRefusals(session: Session, id?: string): Promise<void> {
  await session
    .delete(refusedWrites)
    .where(id === undefined ? undefined : eq(refusedWrites.id, id));
}
