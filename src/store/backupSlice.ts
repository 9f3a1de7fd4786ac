import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type {
  BackupAccount,
  FailureReason,
  NetworkStatus,
  SyncProgress,
  TransferProgress,
  Transfers,
} from '../types/backup';
import { appBackgrounded, appForegrounded } from './lifecycle';

export type TransferDirection = 'upload' | 'download';

export type RestoreOutcome = {
  /** Null when records came back after a sign-in, without the student asking for a restore. */
  changedCount: number | null;
  hasUnprotectedFeedback: boolean;
};

export type BackupState = {
  isAccountLoaded: boolean;
  account: BackupAccount | null;
  network: NetworkStatus;
  isInForeground: boolean;
  /** Null while no sync is running. */
  syncProgress: SyncProgress | null;
  syncFailure: FailureReason | null;
  upload: Transfers;
  download: Transfers;
  downloadFailures: Record<string, FailureReason>;
  /** The files that the student tapped, most recent first. */
  requestedFileIds: string[];
  restoreOutcome: RestoreOutcome | null;
};

const IDLE_TRANSFERS: Transfers = { isActive: false, current: null, completedBytes: 0 };

const initialState: BackupState = {
  isAccountLoaded: false,
  account: null,
  network: { isConnected: false, isCellular: false },
  isInForeground: true,
  syncProgress: null,
  syncFailure: null,
  upload: IDLE_TRANSFERS,
  download: IDLE_TRANSFERS,
  downloadFailures: {},
  requestedFileIds: [],
  restoreOutcome: null,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    accountChanged(state, { payload: account }: PayloadAction<BackupAccount | null>) {
      if (account?.status === 'signedIn') {
        return { ...state, account, isAccountLoaded: true };
      }
      const { network, isInForeground } = state;
      return { ...initialState, network, isInForeground, account, isAccountLoaded: true };
    },
    networkChanged(state, { payload }: PayloadAction<NetworkStatus>) {
      state.network = payload;
    },
    syncProgressed(state, { payload }: PayloadAction<SyncProgress>) {
      state.syncProgress = payload;
    },
    syncEnded(state, { payload: failureReason }: PayloadAction<FailureReason | null>) {
      state.syncProgress = null;
      state.syncFailure = failureReason;
    },
    transferProgressed(state, { payload }: PayloadAction<[TransferDirection, TransferProgress]>) {
      const [direction, current] = payload;
      state[direction] = { ...state[direction], isActive: true, current };
    },
    transferCompleted(state, { payload: direction }: PayloadAction<TransferDirection>) {
      const transfers = state[direction];
      transfers.completedBytes += transfers.current?.totalBytes ?? 0;
      transfers.current = null;
    },
    transfersStopped(state, { payload: direction }: PayloadAction<TransferDirection>) {
      state[direction] = IDLE_TRANSFERS;
    },
    fileRequested(state, { payload: fileId }: PayloadAction<string>) {
      state.requestedFileIds = [fileId, ...state.requestedFileIds.filter((id) => id !== fileId)];
      delete state.downloadFailures[fileId];
    },
    downloadFailed(state, { payload }: PayloadAction<{ fileId: string; reason: FailureReason }>) {
      state.downloadFailures[payload.fileId] = payload.reason;
    },
    /** Without a reason, it clears every failure. */
    downloadFailuresCleared(state, { payload: reason }: PayloadAction<FailureReason | undefined>) {
      state.downloadFailures = Object.fromEntries(
        Object.entries(state.downloadFailures).filter(([, other]) => reason && other !== reason),
      );
    },
    restoreOutcomeChanged(state, { payload }: PayloadAction<RestoreOutcome | null>) {
      state.restoreOutcome = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(appForegrounded, (state) => ({ ...state, isInForeground: true }))
      .addCase(appBackgrounded, (state) => ({ ...state, isInForeground: false })),
});

export const {
  accountChanged,
  networkChanged,
  syncProgressed,
  syncEnded,
  transferProgressed,
  transferCompleted,
  transfersStopped,
  fileRequested,
  downloadFailed,
  downloadFailuresCleared,
  restoreOutcomeChanged,
} = backupSlice.actions;

export const syncRequested = createAction('backup/syncRequested');
export const uploadsRequested = createAction('backup/uploadsRequested');
export const downloadsRequested = createAction('backup/downloadsRequested');
