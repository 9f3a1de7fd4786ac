import { dequal } from 'dequal/lite';
import { eq } from 'drizzle-orm/sql';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { AppError } from '../../types/errors';
import type {
  RecordFields,
  RecordMetadata,
  RecordReference,
  RecordsByType,
  RecordType,
  Timestamp,
  Tombstone,
} from '../../types/records';
import { getFileIds } from '../../utils/blockContent';
import { createId } from '../../utils/ids';
import type { Session } from '../database';
import { deletions, pendingRecords } from '../schema/device';
import { agendaItems, blocks, classEntries, folders, tombstones } from '../schema/records';
import { setFileReferences } from './mediaFiles';

// The one write path for folders, classes, blocks and agenda items.

type RecordTable = SQLiteTable & { id: SQLiteColumn };

export const RECORD_TABLES: Record<RecordType, RecordTable> = {
  folder: folders,
  classEntry: classEntries,
  block: blocks,
  agendaItem: agendaItems,
};

type AnyRecord = RecordsByType[RecordType];

export type RecordChanges<Type extends RecordType> = Partial<RecordFields<Type>> &
  Partial<Pick<RecordMetadata, 'deletedAt'>>;

/** Finds a live or deleted record. */
export async function findRecord<Type extends RecordType>(
  session: Session,
  type: Type,
  id: string,
): Promise<RecordsByType[Type] | null> {
  const table = RECORD_TABLES[type];
  const [record] = await session.select().from(table).where(eq(table.id, id));
  return (record as RecordsByType[Type] | undefined) ?? null;
}

export async function getRecord<Type extends RecordType>(
  session: Session,
  type: Type,
  id: string,
): Promise<RecordsByType[Type]> {
  const record = await findRecord(session, type, id);
  if (!record) {
    throw new AppError('not_found', `No ${type} has id ${id}`);
  }
  return record;
}

/** Creates a record. An `id` that was purged is reused, as a write newer than its tombstone. */
export async function createRecord<Type extends RecordType>(
  session: Session,
  type: Type,
  fields: RecordFields<Type>,
  id: string = createId(),
): Promise<RecordsByType[Type]> {
  const [tombstone] = await session.select().from(tombstones).where(eq(tombstones.id, id));
  const write = createWriteMetadata(tombstone?.updatedAt ?? 0);
  const record = { ...fields, ...write, id, createdAt: Date.now(), deletedAt: null };
  await storeRecord(session, type, record as RecordsByType[Type]);
  await markRecordPending(session, { type, id });
  return record as RecordsByType[Type];
}

/** Writes the fields that differ from `previous`. When none differs, nothing is written. */
export async function updateRecord<Type extends RecordType>(
  session: Session,
  type: Type,
  previous: RecordsByType[Type],
  changes: RecordChanges<Type>,
): Promise<RecordsByType[Type]> {
  const previousValues: Record<string, unknown> = previous;
  const changedEntries = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && !dequal(value, previousValues[field]),
  );
  if (changedEntries.length === 0) {
    return previous;
  }

  const values = {
    ...Object.fromEntries(changedEntries),
    ...createWriteMetadata(previous.updatedAt),
  };
  const record = { ...previous, ...values };
  const table = RECORD_TABLES[type];
  await session.update(table).set(values).where(eq(table.id, previous.id));
  if (record.deletedAt !== previous.deletedAt) {
    await updateDeletionRow(session, type, record);
  }
  await updateFileReferences(session, record, previous);
  await markRecordPending(session, { type, id: previous.id });
  return record;
}

/** Inserts or replaces a record with the metadata that it has, and does not mark it pending. */
export async function storeRecord<Type extends RecordType>(
  session: Session,
  type: Type,
  record: RecordsByType[Type],
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[type];
  const { id, ...values } = record;
  await session.insert(table).values(record).onConflictDoUpdate({ target: table.id, set: values });
  await session.delete(tombstones).where(eq(tombstones.id, id));
  await updateDeletionRow(session, type, record);
  await updateFileReferences(session, record);
}

/** Replaces a record, which must have no children left, with a pending tombstone. */
export async function purgeRecordRow(
  session: Session,
  type: RecordType,
  previous: RecordMetadata,
): Promise<void> {
  const write = createWriteMetadata(previous.updatedAt);
  await storeTombstone(session, {
    ...write,
    type,
    id: previous.id,
    createdAt: previous.createdAt,
    deletedAt: previous.deletedAt ?? write.updatedAt,
    purgedAt: write.updatedAt,
  });
  await markRecordPending(session, { type, id: previous.id });
}

/** Deletes the record's row, if there is one, and does not mark the tombstone pending. */
export async function storeTombstone(session: Session, tombstone: Tombstone): Promise<void> {
  const table = RECORD_TABLES[tombstone.type];
  await session.delete(table).where(eq(table.id, tombstone.id));
  await session.delete(deletions).where(eq(deletions.id, tombstone.id));
  await setFileReferences(session, 'block', tombstone.id, []);
  await session
    .insert(tombstones)
    .values(tombstone)
    .onConflictDoUpdate({ target: tombstones.id, set: tombstone });
}

export async function markRecordPending(
  session: Session,
  reference: RecordReference,
): Promise<void> {
  await session.insert(pendingRecords).values(reference).onConflictDoNothing();
}

/** `updatedAt` always increases, so a clock that was set back cannot lose an edit. */
function createWriteMetadata(
  previousUpdatedAt: Timestamp,
): Pick<RecordMetadata, 'updatedAt' | 'writeId'> {
  return { updatedAt: Math.max(Date.now(), previousUpdatedAt + 1), writeId: createId() };
}

async function updateDeletionRow(
  session: Session,
  type: RecordType,
  { id, deletedAt }: RecordMetadata,
): Promise<void> {
  if (deletedAt === null) {
    await session.delete(deletions).where(eq(deletions.id, id));
  } else {
    await session.insert(deletions).values({ id, type, seenAt: Date.now() }).onConflictDoNothing();
  }
}

async function updateFileReferences(
  session: Session,
  record: AnyRecord,
  previous?: AnyRecord,
): Promise<void> {
  if (!('content' in record)) {
    return;
  }
  const fileIds = getFileIds(record.content);
  const previousFileIds = previous && 'content' in previous ? getFileIds(previous.content) : null;
  if (!dequal(fileIds, previousFileIds)) {
    await setFileReferences(session, 'block', record.id, fileIds);
  }
}
