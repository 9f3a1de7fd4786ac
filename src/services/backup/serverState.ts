import type { Session } from '../../db/database';
import { forgetServerState } from '../../db/repositories/backup/syncStates';
import { defineDeviceValue } from '../../db/repositories/deviceValues';

/** The position in the server's history up to which every change is staged or applied. */
export const storedCursor = defineDeviceValue<string>('backupCursor');

/** Prepares for a server that may hold none of this notebook. No local data is removed. */
export async function resetServerState(session: Session): Promise<void> {
  await storedCursor.set(session, null);
  await forgetServerState(session);
}
