import type { Session } from '../db/database';
import { findClassByNumber, getNextClassNumber } from '../db/repositories/classEntries';
import { getRecord, updateRecord } from '../db/repositories/records';
import type { ClassEntry, RecordReference } from '../types/records';
import { authorizeBlockChange } from './authorization';
import type { RecordRequest } from './deletion';
import type { ServiceContext } from './ServiceContext';

export type RestoreResult = {
  /** Set when another class had taken the restored class's number. */
  renumberedClass: { previousNumber: number; number: number } | null;
};

/** Undoes the delete of a record and of its deleted ancestors. */
export function restoreRecord(
  { database, adapters }: ServiceContext,
  { type, id, actor }: RecordRequest,
): Promise<RestoreResult> {
  return database.write(async (session) => {
    if (type === 'block') {
      await authorizeBlockChange(adapters, await getRecord(session, 'block', id), actor);
    }
    return restoreWithParents(session, { type, id });
  });
}

export async function restoreWithParents(
  session: Session,
  { type, id }: RecordReference,
): Promise<RestoreResult> {
  switch (type) {
    case 'folder': {
      await updateRecord(session, type, await getRecord(session, type, id), { deletedAt: null });
      return { renumberedClass: null };
    }
    case 'classEntry': {
      const classEntry = await getRecord(session, type, id);
      await restoreWithParents(session, { type: 'folder', id: classEntry.folderId });
      return restoreClass(session, classEntry);
    }
    case 'block': {
      const block = await getRecord(session, type, id);
      await updateRecord(session, type, block, { deletedAt: null, conflictOfId: null });
      return restoreWithParents(session, { type: 'classEntry', id: block.classId });
    }
    case 'agendaItem': {
      const item = await getRecord(session, type, id);
      await updateRecord(session, type, item, { deletedAt: null });
      return restoreWithParents(session, { type: 'folder', id: item.folderId });
    }
  }
}

async function restoreClass(session: Session, classEntry: ClassEntry): Promise<RestoreResult> {
  const { id, folderId, number: previousNumber } = classEntry;
  const holder = await findClassByNumber(session, folderId, previousNumber);
  const isNumberTaken = holder !== null && holder.id !== id;
  const number = isNumberTaken ? await getNextClassNumber(session, folderId) : previousNumber;
  await updateRecord(session, 'classEntry', classEntry, { deletedAt: null, number });
  return { renumberedClass: isNumberTaken ? { previousNumber, number } : null };
}
