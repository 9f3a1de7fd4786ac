import { eq, sql, type Placeholder } from 'drizzle-orm/sql';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableColumns } from 'drizzle-orm/utils';

import type { RecordType } from '../../types/records';
import { definePreparedQuery } from '../preparedQuery';
import { deletions, pendingRecords } from '../schema/device';
import { agendaItems, blocks, classEntries, folders, tombstones } from '../schema/records';

// The statements that the write path runs for every record.

type RecordTable = SQLiteTable & { id: SQLiteColumn };

export const RECORD_TABLES: Record<RecordType, RecordTable> = {
  folder: folders,
  classEntry: classEntries,
  block: blocks,
  agendaItem: agendaItems,
};

const id = sql.placeholder('id');

function defineSelectById(table: RecordTable) {
  return definePreparedQuery((session) => session.select().from(table).where(eq(table.id, id)));
}

function defineDeleteById(table: RecordTable) {
  return definePreparedQuery((session) => session.delete(table).where(eq(table.id, id)));
}

function createPlaceholders(fields: string[]): Record<string, Placeholder> {
  return Object.fromEntries(fields.map((field) => [field, sql.placeholder(field)]));
}

function defineUpsert(table: RecordTable) {
  const fields = Object.keys(getTableColumns(table));
  const set = createPlaceholders(fields.filter((field) => field !== 'id'));
  return definePreparedQuery((session) =>
    session
      .insert(table)
      .values(createPlaceholders(fields))
      .onConflictDoUpdate({ target: table.id, set }),
  );
}

function defineUpdate(table: RecordTable, fields: string[]) {
  return definePreparedQuery((session) =>
    session.update(table).set(createPlaceholders(fields)).where(eq(table.id, id)),
  );
}

function defineForEachType<Query>(
  define: (table: RecordTable) => Query,
): Record<RecordType, Query> {
  return {
    folder: define(folders),
    classEntry: define(classEntries),
    block: define(blocks),
    agendaItem: define(agendaItems),
  };
}

export const selectRecordQueries = defineForEachType(defineSelectById);
export const deleteRecordQueries = defineForEachType(defineDeleteById);
export const upsertRecordQueries = defineForEachType(defineUpsert);
export const upsertTombstoneQuery = defineUpsert(tombstones);
export const deleteDeletionQuery = defineDeleteById(deletions);
export const deleteTombstoneQuery = defineDeleteById(tombstones);

export const selectTombstoneQuery = definePreparedQuery((session) =>
  session.select().from(tombstones).where(eq(tombstones.id, id)),
);

export const insertPendingQuery = definePreparedQuery((session) =>
  session
    .insert(pendingRecords)
    .values({ id, type: sql.placeholder('type') })
    .onConflictDoNothing(),
);

type UpdateQuery = ReturnType<typeof defineUpdate>;

const updateQueries = new Map<string, UpdateQuery>();

/** Sets only `fields`, because SQLite rewrites the indexes of every column that a statement sets. */
export function getUpdateQuery(type: RecordType, fields: string[]): UpdateQuery {
  const key = [type, ...fields].join();
  const query = updateQueries.get(key) ?? defineUpdate(RECORD_TABLES[type], fields);
  updateQueries.set(key, query);
  return query;
}
