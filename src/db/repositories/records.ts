import { dequal } from 'dequal/lite';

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
import { deletions } from '../schema/device';
import { setFileReferences } from './mediaFiles';
import {
  deleteDeletionQuery,
  deleteRecordQueries,
  deleteTombstoneQuery,
  getUpdateQuery,
  insertPendingQuery,
  selectRecordQueries,
  selectTombstoneQuery,
  upsertRecordQueries,
  upsertTombstoneQuery,
} from './recordQueries';

// The one write path for folders, classes, blocks and agenda items.

type AnyRecord = RecordsByType[RecordType];

export type RecordChanges<Type extends RecordType> = Partial<RecordFields<Type>> &
  Partial<Pick<RecordMetadata, 'deletedAt'>>;

/** Finds a live or deleted record. */
export async function findRecord<Type extends RecordType>(
  session: Session,
  type: Type,
  id: string,
): Promise<RecordsByType[Type] | null> {
  const [record] = await selectRecordQueries[type](session).all({ id });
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
  const [tombstone] = await selectTombstoneQuery(session).all({ id });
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
  await getUpdateQuery(type, Object.keys(values))(session).run(record);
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
  await upsertRecordQueries[type](session).run(record);
  await deleteTombstoneQuery(session).run({ id: record.id });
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
  const { type, id } = tombstone;
  await deleteRecordQueries[type](session).run({ id });
  await deleteDeletionQuery(session).run({ id });
  await setFileReferences(session, 'block', id, []);
  await upsertTombstoneQuery(session).run(tombstone);
}

export async function markRecordPending(
  session: Session,
  reference: RecordReference,
): Promise<void> {
  await insertPendingQuery(session).run(reference);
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
    await deleteDeletionQuery(session).run({ id });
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
