import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BlockContent } from '../../types/blockContent';
import type {
  CaptureRecovery,
  MediaFileState,
  MediaMime,
  UploadState,
} from '../../types/mediaFile';
import type { Actor, BlockTarget, RecordType } from '../../types/records';

// These tables describe this phone only and are never backed up.

export const mediaFiles = sqliteTable(
  'media_files',
  {
    id: text('id').primaryKey(),
    localPath: text('local_path').notNull(),
    thumbnailPath: text('thumbnail_path'),
    mime: text('mime').$type<MediaMime>().notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    state: text('state').$type<MediaFileState>().notNull(),
    recovery: text('recovery', { mode: 'json' }).$type<CaptureRecovery>(),
    remoteId: text('remote_id'),
    uploadState: text('upload_state').$type<UploadState>().notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('media_files_state').on(table.state, table.uploadState)],
);

/** An index of the file ids inside each block's and each draft's content. */
export const fileReferences = sqliteTable(
  'file_references',
  {
    blockId: text('block_id').notNull(),
    ownerType: text('owner_type').$type<'block' | 'draft'>().notNull(),
    fileId: text('file_id')
      .notNull()
      .references(() => mediaFiles.id),
  },
  (table) => [
    primaryKey({ columns: [table.blockId, table.ownerType, table.fileId] }),
    index('file_references_file').on(table.fileId),
  ],
);

export const drafts = sqliteTable('drafts', {
  blockId: text('block_id').primaryKey(),
  target: text('target', { mode: 'json' }).$type<BlockTarget>().notNull(),
  baseContentVersion: text('base_content_version'),
  actor: text('actor', { mode: 'json' }).$type<Actor>().notNull(),
  content: text('content', { mode: 'json' }).$type<BlockContent>().notNull(),
});

/** One row for each record whose `deletedAt` is set. Retention counts from `seenAt`. */
export const deletions = sqliteTable('deletions', {
  id: text('id').primaryKey(),
  type: text('type').$type<RecordType>().notNull(),
  seenAt: integer('seen_at').notNull(),
});

/** Records and tombstones whose current `writeId` the backup server has not accepted. */
export const pendingRecords = sqliteTable('pending_records', {
  id: text('id').primaryKey(),
  type: text('type').$type<RecordType>().notNull(),
});

export const deviceValues = sqliteTable('device_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
