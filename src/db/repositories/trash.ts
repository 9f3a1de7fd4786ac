import { and, desc, eq, inArray, notInArray, sql, type SQL } from 'drizzle-orm/sql';

import type { MediaFile } from '../../types/mediaFile';
import type { DeletedRecord } from '../../types/trash';
import type { Session } from '../database';
import { deletions, fileReferences, mediaFiles } from '../schema/device';
import { agendaItems, blocks, classEntries, folders } from '../schema/records';
import { blockImageFileId, blockKind, selectContentField } from './blockFields';

const EXCERPT_LENGTH = 240;

/** The blocks that are deleted, or hidden by a deleted class or folder. */
const TRASHED_BLOCK_IDS = sql`(
  select id from deletions where type = 'block'
  union all
  select id from blocks where class_id in (
    select id from deletions where type = 'classEntry'
    union all
    select id from class_entries where folder_id in (select id from deletions where type = 'folder')
  )
)`;

const CHILD_COUNT = sql<number>`case deletions.type
  when 'folder' then (
    select count(*) from class_entries children
    where children.folder_id = deletions.id and children.deleted_at is null)
  when 'classEntry' then (
    select count(*) from blocks children
    where children.class_id = deletions.id and children.deleted_at is null)
  else 0 end`;

/** Lists the records that were deleted themselves, the latest first. */
export async function listDeletedRecords(session: Session): Promise<DeletedRecord[]> {
  const rows = await session
    .select({
      id: deletions.id,
      type: deletions.type,
      seenAt: deletions.seenAt,
      folderId: folders.id,
      folderName: folders.name,
      folderColor: folders.color,
      classId: classEntries.id,
      classNumber: classEntries.number,
      excerpt: sql<string | null>`case ${deletions.type}
        when 'classEntry' then ${classEntries.title}
        when 'agendaItem' then ${agendaItems.title}
        else substr(
          coalesce(${selectContentField('caption')}, ${selectContentField('plain')}),
          1, ${EXCERPT_LENGTH})
        end`,
      childCount: CHILD_COUNT,
      kind: blockKind,
      section: blocks.section,
      authorRole: blocks.authorRole,
      conflictOfId: blocks.conflictOfId,
      imageFileId: sql<string | null>`coalesce(
        ${blockImageFileId}, ${selectContentField('posterFileId')})`,
      durationSec: selectContentField<number | null>('durationSec'),
    })
    .from(deletions)
    .leftJoin(blocks, eq(blocks.id, deletions.id))
    .leftJoin(agendaItems, eq(agendaItems.id, deletions.id))
    .leftJoin(classEntries, eq(classEntries.id, sql`coalesce(${blocks.classId}, ${deletions.id})`))
    .innerJoin(
      folders,
      eq(
        folders.id,
        sql`coalesce(${classEntries.folderId}, ${agendaItems.folderId}, ${deletions.id})`,
      ),
    )
    .orderBy(desc(deletions.seenAt), deletions.id);

  return rows.map(
    ({ kind, section, authorRole, conflictOfId, imageFileId, durationSec, ...record }) => ({
      ...record,
      block: section && {
        kind,
        section,
        imageFileId,
        durationSec,
        isFeedback: authorRole === 'teacher',
        isConflictCopy: conflictOfId !== null,
      },
    }),
  );
}

export function countDeletedRecords(session: Session): Promise<number> {
  return session.$count(deletions);
}

/** Lists the files that only deleted blocks use. A drawing can share its photo with a live block. */
export function listReclaimableFiles(session: Session): Promise<MediaFile[]> {
  const selectFileIds = (condition: SQL) =>
    session.select({ id: fileReferences.fileId }).from(fileReferences).where(condition);
  return session
    .select()
    .from(mediaFiles)
    .where(
      and(
        inArray(mediaFiles.id, selectFileIds(inArray(fileReferences.blockId, TRASHED_BLOCK_IDS))),
        notInArray(
          mediaFiles.id,
          selectFileIds(notInArray(fileReferences.blockId, TRASHED_BLOCK_IDS)),
        ),
      ),
    );
}

export async function getTrashedContentBytes(session: Session): Promise<number> {
  const [row] = await session
    .select({ sizeBytes: sql<number>`total(octet_length(${blocks.content}))` })
    .from(blocks)
    .where(inArray(blocks.id, TRASHED_BLOCK_IDS));
  return row?.sizeBytes ?? 0;
}
