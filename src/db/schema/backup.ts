import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FailureReason, KnownWrite } from '../../types/backup';

export const syncStates = sqliteTable('sync_states', {
  id: text('id').primaryKey(),
  revision: integer('revision').notNull(),
  baseContentVersion: text('base_content_version'),
  knownWrites: text('known_writes', { mode: 'json' }).$type<KnownWrite[]>().notNull(),
});

/** Pulled records, as the server sent them, until they are applied. */
export const stagedRecords = sqliteTable('staged_records', {
  id: text('id').primaryKey(),
  type: text('type').notNull(),
  schemaVersion: integer('schema_version').notNull(),
  sizeBytes: integer('size_bytes').notNull(),
  payload: text('payload', { mode: 'json' }).notNull(),
});

/** A refused write is not sent again until the record changes or the student retries. */
export const refusedWrites = sqliteTable('refused_writes', {
  id: text('id').primaryKey(),
  writeId: text('write_id').notNull(),
  reason: text('reason').$type<FailureReason>().notNull(),
});
