import type { Session } from '../../db/database';
import { hasTombstone } from '../../db/repositories/backup/pulledRecords';
import { isRecordStaged } from '../../db/repositories/backup/stagedRecords';
import { findRecord } from '../../db/repositories/records';
import type { RecordsByType, RecordType } from '../../types/records';
import { ensureRecoveredClass, ensureRecoveredFolder } from '../recoveredFolder';

/**
 * Returns the record itself when its parents exist, a changed copy when one of them is gone, and
 * null when it must wait for a parent that can still arrive.
 */
export type ParentResolver = <Record extends RecordsByType[RecordType]>(
  record: Record,
) => Promise<Record | null>;

type ParentState = 'present' | 'gone' | 'expected';

/** With `recoversOrphans`, a parent that the backup does not hold counts as gone. */
export function createParentResolver(session: Session, recoversOrphans: boolean): ParentResolver {
  const presentIds = new Set<string>();

  async function getParentState(type: RecordType, id: string): Promise<ParentState> {
    if (presentIds.has(id) || (await findRecord(session, type, id))) {
      presentIds.add(id);
      return 'present';
    }
    if (await isRecordStaged(session, id)) {
      return 'expected';
    }
    return recoversOrphans || (await hasTombstone(session, id)) ? 'gone' : 'expected';
  }

  return async (record) => {
    const folderState = 'folderId' in record && (await getParentState('folder', record.folderId));
    const classState =
      'classId' in record &&
      record.classId !== null &&
      (await getParentState('classEntry', record.classId));
    if (folderState === 'expected' || classState === 'expected') {
      return null;
    }

    let resolvedRecord = record;
    if (folderState === 'gone') {
      resolvedRecord = { ...resolvedRecord, folderId: await ensureRecoveredFolder(session) };
    }
    if (classState === 'gone') {
      // A block needs a class, and an agenda item does not.
      const classId = 'content' in record ? await ensureRecoveredClass(session) : null;
      resolvedRecord = { ...resolvedRecord, classId };
    }
    return resolvedRecord;
  };
}
