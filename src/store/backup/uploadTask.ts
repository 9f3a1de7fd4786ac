import type { Mutex } from 'async-mutex';

import { getFailureReason } from '../../lib/backupApi/errors';
import { reportError } from '../../lib/sentry';
import { pushBlock, setBlockUploadState, uploadBlockFiles } from '../../services/backup/upload';
import type { FailureReason, UploadEntry } from '../../types/backup';
import { getRetryDelayMs, isWaitingForWifi } from '../../utils/backup/retries';
import {
  syncRequested,
  transferCompleted,
  transferProgressed,
  transfersStopped,
} from '../backupSlice';
import type { RootState } from '../types';
import { uploadAdvanced, uploadAttemptFailed } from '../uploadQueueSlice';
import { selectCanTransferVideos } from './selectors';
import { rebuildUploadQueue } from './thunks';
import type { Job } from './worker';

/** Uploads the blocks that are due, one at a time. Returns the delay until the next retry. */
export async function runUploadTask(job: Job, recordMutex: Mutex): Promise<number | undefined> {
  const { dispatch, getState } = job;
  let hasUploaded = false;
  try {
    let entries = listDueEntries(getState());
    while (entries[0]) {
      if (getState().backup.network.isConnected) {
        hasUploaded = (await uploadEntry(job, entries[0], recordMutex)) || hasUploaded;
      } else {
        await recordFailure(job, entries, 'network');
      }
      entries = listDueEntries(getState());
    }
  } finally {
    // The sync moves the cursor past the blocks' writes, and records the time of the backup.
    if (hasUploaded) {
      dispatch(syncRequested());
    }
    dispatch(transfersStopped('upload'));
  }

  const delaysMs = listActiveEntries(getState()).map((entry) => getRetryDelayMs(entry, Date.now()));
  return delaysMs.length > 0 ? Math.min(...delaysMs) : undefined;
}

function listActiveEntries(state: RootState): UploadEntry[] {
  const canTransferVideos = selectCanTransferVideos(state);
  return state.uploadQueue.entries.filter(
    (entry) => entry.failureReason === null && !isWaitingForWifi(entry, canTransferVideos),
  );
}

function listDueEntries(state: RootState): UploadEntry[] {
  return listActiveEntries(state).filter((entry) => getRetryDelayMs(entry, Date.now()) === 0);
}

async function uploadEntry(job: Job, entry: UploadEntry, recordMutex: Mutex): Promise<boolean> {
  const { context, connection, dispatch, getState } = job;
  const { blockId, sizeBytes: totalBytes } = entry;
  const reportProgress = (transferredBytes: number): unknown =>
    dispatch(transferProgressed(['upload', { id: blockId, transferredBytes, totalBytes }]));

  try {
    reportProgress(0);
    const files = await uploadBlockFiles(context, connection, blockId, {
      onProgress: (transferredBytes, hasAdvanced) => {
        reportProgress(transferredBytes);
        if (hasAdvanced && transferredBytes < totalBytes) {
          dispatch(uploadAdvanced(blockId));
        }
      },
      shouldPause: () => !listActiveEntries(getState()).some((other) => other.blockId === blockId),
    });
    if (files === null) {
      return false;
    }
    await recordMutex.runExclusive(() => pushBlock(context, connection, blockId, files));
    await dispatch(rebuildUploadQueue());
    dispatch(transferCompleted('upload'));
    return true;
  } catch (error) {
    const reason = getFailureReason(error);
    if (reason === 'unauthorized' || connection.signal.aborted) {
      throw error;
    }
    if (reason === 'unknown') {
      reportError(error);
    }
    await recordFailure(job, [entry], reason);
    return false;
  }
}

async function recordFailure(
  { context, dispatch, getState }: Job,
  entries: UploadEntry[],
  reason: FailureReason,
): Promise<void> {
  const blockIds = entries.map(({ blockId }) => blockId);
  dispatch(uploadAttemptFailed({ blockIds, reason, now: Date.now() }));
  for (const { blockId, failureReason } of getState().uploadQueue.entries) {
    if (failureReason !== null && blockIds.includes(blockId)) {
      await setBlockUploadState(context, blockId, 'failed');
    }
  }
}
