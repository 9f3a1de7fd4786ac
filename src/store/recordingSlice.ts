import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppErrorCode } from '../types/errors';
import type { RecordingMetadata, RecordingOutcome, RecordingStopReason } from '../types/recording';
import type { BlockTarget } from '../types/records';
import {
  appendLevel,
  EMPTY_LEVEL_HISTORY,
  listLevels,
  type LevelHistory,
} from '../utils/audioLevels';

export const METER_BAR_COUNT = 40;
const MIN_BOOKMARK_GAP_MS = 1000;

export type RecordingStatus = 'idle' | 'starting' | 'recording' | 'paused' | 'saving' | 'unsaved';

type RecordingState = {
  status: RecordingStatus;
  /** Null while the status is `idle` or `starting`. */
  capture: Pick<RecordingMetadata, 'fileId' | 'target' | 'actor'> | null;
  durationMs: number;
  /** The latest levels, oldest first. */
  meterLevels: number[];
  levelHistory: LevelHistory;
  bookmarksMs: number[];
  stopReason: RecordingStopReason;
  saveErrorCode: AppErrorCode | null;
  /** How the last recording ended, until the student has been told. */
  outcome: RecordingOutcome | null;
};

const initialState: RecordingState = {
  status: 'idle',
  capture: null,
  durationMs: 0,
  meterLevels: Array<number>(METER_BAR_COUNT).fill(0),
  levelHistory: EMPTY_LEVEL_HISTORY,
  bookmarksMs: [],
  stopReason: 'requested',
  saveErrorCode: null,
  outcome: null,
};

/** The state changes ten times a second while recording, so components select single values. */
export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingRequested(state) {
      state.status = 'starting';
    },
    recordingStarted(state, { payload }: PayloadAction<RecordingState['capture']>) {
      state.status = 'recording';
      state.capture = payload;
    },
    recordingSampled(state, { payload }: PayloadAction<{ durationMs: number; level: number }>) {
      state.durationMs = payload.durationMs;
      state.meterLevels = [...state.meterLevels.slice(1), payload.level];
      state.levelHistory = appendLevel(state.levelHistory, payload.level);
    },
    recordingPaused(state) {
      state.status = 'paused';
    },
    recordingResumed(state) {
      state.status = 'recording';
    },
    bookmarkAdded(state) {
      const previousMs = state.bookmarksMs.at(-1);
      if (previousMs === undefined || state.durationMs - previousMs >= MIN_BOOKMARK_GAP_MS) {
        state.bookmarksMs.push(state.durationMs);
      }
    },
    recordingStopped(state, { payload }: PayloadAction<RecordingStopReason>) {
      state.status = 'saving';
      state.stopReason = payload;
    },
    recordingRecovered(state, { payload }: PayloadAction<RecordingMetadata>) {
      const { levels, bookmarksMs, ...capture } = payload;
      state.status = 'saving';
      state.stopReason = 'killed';
      state.capture = capture;
      state.levelHistory = levels.reduce(appendLevel, EMPTY_LEVEL_HISTORY);
      state.bookmarksMs = bookmarksMs;
    },
    recordingSaveRetried(state) {
      state.status = 'saving';
    },
    recordingSaveFailed(state, { payload }: PayloadAction<AppErrorCode>) {
      state.status = 'unsaved';
      state.saveErrorCode = payload;
    },
    /** The payload is null when the recording was discarded or never started. */
    recordingEnded: (_state, { payload }: PayloadAction<RecordingOutcome | null>) => ({
      ...initialState,
      outcome: payload,
    }),
    recordingOutcomeChanged(state, { payload }: PayloadAction<RecordingOutcome | null>) {
      state.outcome = payload;
    },
  },
  selectors: {
    selectRecordingStatus: ({ status }): RecordingStatus => status,
    selectIsRecordingActive: ({ status }): boolean => status === 'recording' || status === 'paused',
    selectIsMicrophoneInUse: ({ status }): boolean => status !== 'idle' && status !== 'unsaved',
    selectRecordingTarget: ({ capture }): BlockTarget | null => capture?.target ?? null,
    selectRecordedSeconds: ({ durationMs }): number => Math.floor(durationMs / 1000),
    selectRecordingMetadata: ({ capture, levelHistory, bookmarksMs }): RecordingMetadata | null =>
      capture && { ...capture, levels: listLevels(levelHistory), bookmarksMs },
  },
});

export const {
  recordingRequested,
  recordingStarted,
  recordingSampled,
  recordingPaused,
  recordingResumed,
  bookmarkAdded,
  recordingStopped,
  recordingRecovered,
  recordingSaveRetried,
  recordingSaveFailed,
  recordingEnded,
  recordingOutcomeChanged,
} = recordingSlice.actions;

export const {
  selectRecordingStatus,
  selectIsRecordingActive,
  selectIsMicrophoneInUse,
  selectRecordingTarget,
  selectRecordedSeconds,
  selectRecordingMetadata,
} = recordingSlice.selectors;
