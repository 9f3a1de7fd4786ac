import type { Mutex } from 'async-mutex';

import { getFailureReason } from '../../lib/backupApi/errors';
import { refreshOldToken, updateAccount } from '../../services/backup/account';
import type { ApplyResult } from '../../services/backup/apply';
import { assertFreeSpace, markMissingFilesRemote } from '../../services/backup/download';
import { storedCursor } from '../../services/backup/serverState';
import { isBackupComplete } from '../../services/backup/summary';
import { syncRecords } from '../../services/backup/sync';
import {
  accountChanged,
  downloadsRequested,
  restoreOutcomeChanged,
  syncEnded,
  syncProgressed,
  uploadsRequested,
} from '../backupSlice';
import { backupApi } from '../endpoints/backup';
import { RECORD_TAGS } from '../notebookApi';
import { rebuildUploadQueue } from './thunks';
import type { Job } from './worker';

/** Exchanges records with the server, then starts the file transfers. */
export async function runSyncTask(job: Job, recordMutex: Mutex): Promise<void> {
  const { context, connection, dispatch } = job;
  dispatch(syncProgressed({ phase: 'pulling', doneCount: 0 }));
  try {
    await dispatch(rebuildUploadQueue());
    await refreshOldToken(context, connection);
    await recordMutex.runExclusive(() => exchangeRecords(job));
    await dispatch(rebuildUploadQueue());
    if (await isBackupComplete(context)) {
      dispatch(accountChanged(await updateAccount(context, { lastBackupAt: Date.now() })));
    }
    dispatch(syncEnded(null));
  } catch (error) {
    dispatch(syncEnded(connection.signal.aborted ? null : getFailureReason(error)));
    throw error;
  } finally {
    dispatch(backupApi.util.invalidateTags(['Backup']));
    dispatch(uploadsRequested());
    dispatch(downloadsRequested());
  }
}

async function exchangeRecords(job: Job): Promise<void> {
  const { context, connection, dispatch, getState } = job;
  const isRestore = getState().backup.account?.restorePhase === 'records';
  const isFirstPull = (await context.database.read(storedCursor.get)) === null;
  let isOutcomeExpected = isRestore || isFirstPull;
  if (isRestore) {
    await assertFreeSpace(context, 0);
  }

  await syncRecords(context, connection, {
    recoversOrphans: isRestore,
    onProgress: (progress) => dispatch(syncProgressed(progress)),
    onApplied: async (result) => {
      if (result.changedCount > 0) {
        dispatch(backupApi.util.invalidateTags(['Backup', 'MediaFile', ...RECORD_TAGS]));
      }
      if (isOutcomeExpected) {
        isOutcomeExpected = false;
        await reportRestoredRecords(job, result, isRestore);
      }
    },
  });
}

async function reportRestoredRecords(
  { context, dispatch }: Job,
  { changedCount, hasTeacherBlocks }: ApplyResult,
  isRestore: boolean,
): Promise<void> {
  if (isRestore) {
    await markMissingFilesRemote(context);
    dispatch(accountChanged(await updateAccount(context, { restorePhase: 'files' })));
  }
  const hasUnprotectedFeedback =
    hasTeacherBlocks && (await context.adapters.secureStorage.getItem('teacherPin')) === null;
  dispatch(
    restoreOutcomeChanged({
      changedCount: isRestore ? changedCount : null,
      hasUnprotectedFeedback,
    }),
  );
}
