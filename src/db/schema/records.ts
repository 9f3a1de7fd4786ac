import { sql } from 'drizzle-orm/sql';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { BlockContent } from '../../types/blockContent';
import type {
  AgendaStatus,
  AuthorRole,
  FolderColor,
  Language,
  RecordType,
  ReminderOffsetMin,
  Section,
} from '../../types/records';

const metadataColumns = {
  id: text('id').primaryKey(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
  deletedAt: integer('deleted_at'),
  writeId: text('write_id').notNull(),
};

const isLive = sql`deleted_at is null`;

export const folders = sqliteTable('folders', {
  ...metadataColumns,
  name: text('name').notNull(),
  color: text('color').$type<FolderColor>().notNull(),
  speechLanguage: text('speech_language').$type<Language>(),
  teacherLabel: text('teacher_label'),
});

export const classEntries = sqliteTable(
  'class_entries',
  {
    ...metadataColumns,
    folderId: text('folder_id')
      .notNull()
      .references(() => folders.id),
    number: integer('number').notNull(),
    date: text('date').notNull(),
    title: text('title'),
  },
  (table) => [
    index('class_entries_folder').on(table.folderId, table.deletedAt),
    uniqueIndex('class_entries_live_number').on(table.folderId, table.number).where(isLive),
    index('class_entries_live_date').on(table.date, table.createdAt).where(isLive),
  ],
);

export const blocks = sqliteTable(
  'blocks',
  {
    ...metadataColumns,
    classId: text('class_id')
      .notNull()
      .references(() => classEntries.id),
    section: text('section').$type<Section>().notNull(),
    position: real('position').notNull(),
    authorRole: text('author_role').$type<AuthorRole>().notNull(),
    teacherLabel: text('teacher_label'),
    contentVersion: text('content_version').notNull(),
    conflictOfId: text('conflict_of_id'),
    // Last, so that SQLite reads the other columns without following overflow pages.
    content: text('content', { mode: 'json' }).$type<BlockContent>().notNull(),
  },
  (table) => [
    index('blocks_class').on(table.classId, table.deletedAt, table.section, table.position),
  ],
);

export const agendaItems = sqliteTable(
  'agenda_items',
  {
    ...metadataColumns,
    folderId: text('folder_id')
      .notNull()
      .references(() => folders.id),
    classId: text('class_id').references(() => classEntries.id),
    title: text('title').notNull(),
    dueAt: integer('due_at').notNull(),
    reminderOffsetMin: integer('reminder_offset_min').$type<ReminderOffsetMin>(),
    status: text('status').$type<AgendaStatus>().notNull(),
    completedAt: integer('completed_at'),
  },
  (table) => [
    index('agenda_items_folder').on(table.folderId, table.deletedAt, table.status, table.dueAt),
    index('agenda_items_class').on(table.classId),
    index('agenda_items_due').on(table.deletedAt, table.status, table.dueAt, table.folderId),
  ],
);

/** A purge deletes the record's row and inserts one here. */
export const tombstones = sqliteTable('tombstones', {
  ...metadataColumns,
  type: text('type').$type<RecordType>().notNull(),
  purgedAt: integer('purged_at').notNull(),
});
