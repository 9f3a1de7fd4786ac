import type { UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { dequal } from 'dequal/lite';

import { loadAccount } from '../../services/backup/account';
import { listPushableRecords } from '../../services/backup/push';
import { runDownloadTask } from '../backup/downloadTask';
import { addLiveUpdateListener } from '../backup/liveUpdates';
import { selectIsBackupOn, selectIsSignedIn } from '../backup/selectors';
import { sleep } from '../backup/sleep';
import { runSyncTask } from '../backup/syncTask';
import { rebuildUploadQueue } from '../backup/thunks';
import { runUploadTask } from '../backup/uploadTask';
import { addWorker } from '../backup/worker';
import {
  accountChanged,
  downloadFailuresCleared,
  downloadsRequested,
  networkChanged,
  syncRequested,
  uploadsRequested,
} from '../backupSlice';
import { backupApi } from '../endpoints/backup';
import { appBackgrounded, appForegrounded, appStarted, isDataChange } from '../lifecycle';
import type { StartListening } from '../types';
import { networkFailuresRequeued } from '../uploadQueueSlice';

const EDIT_DEBOUNCE_MS = 2_000;

export function addBackupListeners(startListening: StartListening): void {
  // A sync and a single block's write both read and update that block's revision.
  const recordMutex = new Mutex();
  addWorker(startListening, syncRequested, (job) => runSyncTask(job, recordMutex));
  addWorker(startListening, uploadsRequested, (job) => runUploadTask(job, recordMutex));
  addWorker(startListening, downloadsRequested, runDownloadTask);
  addLiveUpdateListener(startListening);
  addLaunchListeners(startListening);
  addTriggerListeners(startListening);
}

function addLaunchListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: async (_action, { extra, dispatch, getState }) => {
      dispatch(accountChanged(await loadAccount(extra)));
      if (selectIsBackupOn(getState())) {
        await dispatch(rebuildUploadQueue());
        dispatch(syncRequested());
      }
    },
  });

  startListening({
    actionCreator: appStarted,
    effect: async (_action, { extra, dispatch, signal }) => {
      const unsubscribe = extra.adapters.network.subscribe((status) => {
        dispatch(networkChanged(status));
      });
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      unsubscribe();
    },
  });
}

function addTriggerListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, { backup }, previousState) =>
      backup.network.isConnected &&
      (appForegrounded.match(action) || !dequal(backup.network, previousState.backup.network)),
    effect: (_action, { dispatch, getState }) => {
      dispatch(networkFailuresRequeued());
      dispatch(downloadFailuresCleared());
      if (selectIsSignedIn(getState())) {
        dispatch(syncRequested());
      }
    },
  });

  startListening({
    predicate: (_action, { settings }, previousState) =>
      settings.videoUploadNetwork !== previousState.settings.videoUploadNetwork,
    effect: (_action, { dispatch }) => {
      dispatch(uploadsRequested());
      dispatch(downloadsRequested());
    },
  });

  startListening({
    predicate: (action, state) =>
      selectIsBackupOn(state) && (isLocalEdit(action) || appBackgrounded.match(action)),
    effect: async (_action, { extra, dispatch, getState, signal, cancelActiveListeners }) => {
      cancelActiveListeners();
      // Timers stop in the background, where an editor's last save arrives.
      const isDebounced = getState().backup.isInForeground;
      if (isDebounced && !(await sleep(EDIT_DEBOUNCE_MS, signal))) {
        return;
      }
      await dispatch(rebuildUploadQueue());
      const hasRecordsToPush = (await listPushableRecords(extra)).length > 0;
      dispatch(hasRecordsToPush ? syncRequested() : uploadsRequested());
    },
  });
}

function isLocalEdit(action: UnknownAction): boolean {
  const isFromBackup =
    backupApi.util.invalidateTags.match(action) && action.payload.includes('Backup');
  return isDataChange(action) && !isFromBackup;
}
