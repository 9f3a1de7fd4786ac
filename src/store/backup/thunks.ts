import { listQueuedBlocks } from '../../db/repositories/backup/files';
import { clearRefusals } from '../../db/repositories/backup/pendingRecords';
import { updateAccount } from '../../services/backup/account';
import {
  accountChanged,
  downloadFailuresCleared,
  downloadsRequested,
  fileRequested,
  syncRequested,
} from '../backupSlice';
import { backupApi } from '../endpoints/backup';
import type { AppThunk } from '../types';
import { queueRebuilt, uploadsForced } from '../uploadQueueSlice';

export function rebuildUploadQueue(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    dispatch(queueRebuilt(await database.read(listQueuedBlocks)));
    dispatch(backupApi.util.invalidateTags(['Backup']));
  };
}

/** Retries whatever failed and uploads over any connection. `recordId` limits that to one record. */
export function backUpNow(recordId?: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await database.write((session) => clearRefusals(session, recordId));
    await dispatch(rebuildUploadQueue());
    dispatch(uploadsForced(recordId));
    dispatch(syncRequested());
  };
}

export function restoreBackup(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    dispatch(accountChanged(await updateAccount(context, { restorePhase: 'records' })));
    dispatch(downloadFailuresCleared());
    dispatch(syncRequested());
  };
}

/** Downloads one file before all others, over any connection. */
export function requestFileDownload(fileId: string): AppThunk {
  return (dispatch) => {
    dispatch(fileRequested(fileId));
    dispatch(downloadsRequested());
  };
}
