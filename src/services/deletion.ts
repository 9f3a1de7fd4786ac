import { subDays } from 'date-fns/subDays';

import { DELETED_RETENTION_DAYS } from '../config/limits';
import type { Session } from '../db/database';
import { deleteDraft } from '../db/repositories/drafts';
import { listDrawingDrafts } from '../db/repositories/drawingDrafts';
import {
  listAllClassBlocks,
  listAllClassItems,
  listAllFolderClasses,
  listAllFolderItems,
  listExpiredDeletions,
} from '../db/repositories/hierarchy';
import { findRecord, getRecord, purgeRecordRow, updateRecord } from '../db/repositories/records';
import type { Actor, RecordMetadata, RecordReference, RecordType } from '../types/records';
import { authorizeRemoval } from './authorization';
import { removeUnreferencedFiles } from './mediaFiles';
import type { ServiceContext } from './ServiceContext';

export type RecordRequest = RecordReference & { actor: Actor };

/** Sets `deletedAt` on this record alone. Its descendants are hidden through it. */
export function deleteRecord(
  { database, adapters }: ServiceContext,
  { type, id, actor }: RecordRequest,
): Promise<void> {
  return database.write(async (session) => {
    await authorizeRemoval(adapters, session, { type, id }, actor);
    const record = await getRecord(session, type, id);
    await updateRecord(session, type, record, { deletedAt: record.deletedAt ?? Date.now() });
    if (type === 'classEntry') {
      await unlinkAgendaItems(session, id);
    }
  });
}

/** Erases records with their descendants and files, all or none, and leaves tombstones. */
export async function purgeRecords(
  context: ServiceContext,
  { references, actor }: { references: RecordReference[]; actor: Actor },
): Promise<void> {
  await context.database.write(async (session) => {
    for (const { type, id } of references) {
      // An earlier reference may have been this record's ancestor.
      const record = await findRecord(session, type, id);
      if (record) {
        await authorizeRemoval(context.adapters, session, { type, id }, actor);
        await purgeWithDescendants(session, type, record);
      }
    }
  });
  await removeUnreferencedFiles(context);
}

/** Purges the records whose retention has ended, and returns their count. */
export async function purgeExpiredRecords(context: ServiceContext): Promise<number> {
  const seenBefore = subDays(Date.now(), DELETED_RETENTION_DAYS).getTime();
  const references = await context.database.read((session) =>
    listExpiredDeletions(session, seenBefore),
  );
  // Each delete was authorized when it happened.
  await purgeRecords(context, { references, actor: { role: 'pinHolder' } });
  return references.length;
}

async function purgeWithDescendants(
  session: Session,
  type: RecordType,
  record: RecordMetadata,
): Promise<void> {
  if (type === 'folder') {
    for (const item of await listAllFolderItems(session, record.id)) {
      await purgeRecordRow(session, 'agendaItem', item);
    }
    for (const classEntry of await listAllFolderClasses(session, record.id)) {
      await purgeWithDescendants(session, 'classEntry', classEntry);
    }
  } else if (type === 'classEntry') {
    await unlinkAgendaItems(session, record.id);
    for (const block of await listAllClassBlocks(session, record.id)) {
      await purgeWithDescendants(session, 'block', block);
    }
    // A drawing that was never saved has a draft and no block.
    for (const { blockId, target } of await listDrawingDrafts(session)) {
      if (target.classId === record.id && !(await findRecord(session, 'block', blockId))) {
        await deleteDraft(session, blockId);
      }
    }
  } else if (type === 'block') {
    await deleteDraft(session, record.id);
  }
  await purgeRecordRow(session, type, record);
}

export async function unlinkAgendaItems(session: Session, classId: string): Promise<void> {
  for (const item of await listAllClassItems(session, classId)) {
    await updateRecord(session, 'agendaItem', item, { classId: null });
  }
}
