import type { Session } from '../../db/database';
import {
  listAllClassBlocks,
  listAllFolderClasses,
  listAllFolderItems,
} from '../../db/repositories/hierarchy';
import { getRecord, storeTombstone } from '../../db/repositories/records';
import type { Tombstone } from '../../types/records';
import { unlinkAgendaItems } from '../deletion';
import { ensureRecoveredClass, ensureRecoveredFolder } from '../recoveredFolder';
import { storeFollowUpWrites } from './storeChanges';

/**
 * Applies another device's purge, after the tombstones of the record's children. A child that is
 * left is one that the purge did not see, and it moves to the "Recovered" folder.
 */
export async function applyTombstone(session: Session, tombstone: Tombstone): Promise<void> {
  const { type, id } = tombstone;
  const newParentId =
    (type === 'folder' && (await moveFolderChildren(session, id))) ||
    (type === 'classEntry' && (await moveClassChildren(session, id)));

  if (newParentId === id) {
    // The purged record is the "Recovered" folder or class, and it is needed again.
    const record = await getRecord(session, type, id);
    const updatedAt = Math.max(record.updatedAt, tombstone.updatedAt);
    await storeFollowUpWrites(session, type, [{ ...record, updatedAt }]);
    return;
  }
  if (type === 'classEntry') {
    await unlinkAgendaItems(session, id);
  }
  await storeTombstone(session, tombstone);
}

/** Returns the id of the children's new folder, or null when there are no children. */
async function moveFolderChildren(session: Session, purgedId: string): Promise<string | null> {
  const classEntries = await listAllFolderClasses(session, purgedId);
  const items = await listAllFolderItems(session, purgedId);
  if (classEntries.length === 0 && items.length === 0) {
    return null;
  }
  const folderId = await ensureRecoveredFolder(session);
  await storeFollowUpWrites(
    session,
    'classEntry',
    classEntries.map((classEntry) => ({ ...classEntry, folderId })),
  );
  await storeFollowUpWrites(
    session,
    'agendaItem',
    items.map((item) => ({ ...item, folderId })),
  );
  return folderId;
}

/** Returns the id of the blocks' new class, or null when there are no blocks. */
async function moveClassChildren(session: Session, purgedId: string): Promise<string | null> {
  const blocks = await listAllClassBlocks(session, purgedId);
  if (blocks.length === 0) {
    return null;
  }
  const classId = await ensureRecoveredClass(session);
  for (const { id } of blocks) {
    const block = await getRecord(session, 'block', id);
    await storeFollowUpWrites(session, 'block', [{ ...block, classId }]);
  }
  return classId;
}
