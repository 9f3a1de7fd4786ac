import type { Session } from '../db/database';
import { getNextClassNumber } from '../db/repositories/classEntries';
import { createRecord, findRecord } from '../db/repositories/records';
import { i18n } from '../i18n';
import { toCalendarDate } from '../utils/calendarDate';
import { deriveId } from '../utils/ids';
import { restoreWithParents } from './restoration';

// The parents of a record whose own parent was purged. Their ids are the same on every device.
const RECOVERED_FOLDER_ID = deriveId('recovered-folder');
const RECOVERED_CLASS_ID = deriveId('recovered-class');

/** Creates or restores the "Recovered" folder, and returns its id. */
export async function ensureRecoveredFolder(session: Session): Promise<string> {
  if (await findRecord(session, 'folder', RECOVERED_FOLDER_ID)) {
    await restoreWithParents(session, { type: 'folder', id: RECOVERED_FOLDER_ID });
  } else {
    const name = i18n.t('notebook.recoveredFolderName');
    const fields = { name, color: 'slate', speechLanguage: null, teacherLabel: null } as const;
    await createRecord(session, 'folder', fields, RECOVERED_FOLDER_ID);
  }
  return RECOVERED_FOLDER_ID;
}

/** Creates or restores the class for recovered blocks, and returns its id. */
export async function ensureRecoveredClass(session: Session): Promise<string> {
  if (await findRecord(session, 'classEntry', RECOVERED_CLASS_ID)) {
    await restoreWithParents(session, { type: 'classEntry', id: RECOVERED_CLASS_ID });
  } else {
    const folderId = await ensureRecoveredFolder(session);
    const number = await getNextClassNumber(session, folderId);
    const fields = { folderId, number, date: toCalendarDate(Date.now()), title: null };
    await createRecord(session, 'classEntry', fields, RECOVERED_CLASS_ID);
  }
  return RECOVERED_CLASS_ID;
}
