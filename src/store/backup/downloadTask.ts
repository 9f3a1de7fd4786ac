import { getFailureReason } from '../../lib/backupApi/errors';
import { reportError } from '../../lib/sentry';
import { updateAccount } from '../../services/backup/account';
import { downloadFile, downloadThumbnail, listRemoteFiles } from '../../services/backup/download';
import type { MediaFile } from '../../types/mediaFile';
import {
  accountChanged,
  downloadFailed,
  downloadFailuresCleared,
  transferCompleted,
  transferProgressed,
  transfersStopped,
} from '../backupSlice';
import { backupApi } from '../endpoints/backup';
import type { RootState } from '../types';
import { selectCanTransferVideos } from './selectors';
import type { Job } from './worker';

/**
 * Downloads tapped files, then thumbnails, then the other files from the smallest. A new request
 * ends the run at the next chunk, so that the order is decided again.
 */
export async function runDownloadTask(job: Job): Promise<void> {
  const { context, dispatch, getState, isSuperseded } = job;
  dispatch(downloadFailuresCleared('network'));
  const remoteFiles = await listRemoteFiles(context);
  const files = remoteFiles.filter((file) => canDownload(getState(), file));
  const { requestedFileIds } = getState().backup;
  const requestedFiles = requestedFileIds.flatMap((id) => files.filter((file) => file.id === id));
  const otherFiles = files.filter((file) => !requestedFiles.includes(file));
  const steps = [
    ...requestedFiles.map((file) => ({ file, fetchPart: fetchWholeFile })),
    ...otherFiles.map((file) => ({ file, fetchPart: fetchThumbnail })),
    ...otherFiles.map((file) => ({ file, fetchPart: fetchWholeFile })),
  ];

  try {
    for (const { file, fetchPart } of steps) {
      if (isSuperseded()) {
        return;
      }
      await fetchPart(job, file).catch((error: unknown) => handleFailure(job, file, error));
    }
  } finally {
    if (!isSuperseded()) {
      dispatch(transfersStopped('download'));
    }
  }
  if (!isSuperseded() && getState().backup.account?.restorePhase === 'files') {
    dispatch(accountChanged(await updateAccount(context, { restorePhase: null })));
  }
}

/** Videos from another device follow the Wi-Fi setting, unless the student asked for them. */
function canDownload(state: RootState, { id, mime }: MediaFile): boolean {
  const { account, downloadFailures, requestedFileIds } = state.backup;
  const isRequested = Boolean(account?.restorePhase) || requestedFileIds.includes(id);
  const isWaitingForWifi =
    mime.startsWith('video/') && !isRequested && !selectCanTransferVideos(state);
  return !isWaitingForWifi && !(id in downloadFailures);
}

async function fetchThumbnail(job: Job, file: MediaFile): Promise<void> {
  const { context, connection, dispatch } = job;
  try {
    if (await downloadThumbnail(context, connection, file)) {
      dispatch(backupApi.util.invalidateTags(['Backup', { type: 'MediaFile', id: file.id }]));
    }
  } catch (error) {
    // Without its thumbnail an image is shown from the file, whose download reports any failure.
    if (stopsAllDownloads(error)) {
      throw error;
    }
  }
}

async function fetchWholeFile(job: Job, file: MediaFile): Promise<void> {
  const { context, connection, dispatch, isSuperseded } = job;
  const { id, sizeBytes: totalBytes } = file;
  await fetchThumbnail(job, file);
  const isComplete = await downloadFile(context, connection, file, {
    shouldPause: isSuperseded,
    onProgress: (transferredBytes) =>
      dispatch(transferProgressed(['download', { id, transferredBytes, totalBytes }])),
  });
  if (isComplete) {
    dispatch(transferCompleted('download'));
    dispatch(backupApi.util.invalidateTags(['Backup', { type: 'MediaFile', id }]));
  }
}

function handleFailure({ connection, dispatch }: Job, file: MediaFile, error: unknown): void {
  const reason = getFailureReason(error);
  if (!connection.signal.aborted) {
    dispatch(downloadFailed({ fileId: file.id, reason }));
  }
  if (stopsAllDownloads(error)) {
    throw error;
  }
  if (reason === 'unknown') {
    reportError(error);
  }
}

function stopsAllDownloads(error: unknown): boolean {
  return ['network', 'unauthorized'].includes(getFailureReason(error));
}
