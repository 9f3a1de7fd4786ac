import { isAnyOf } from '@reduxjs/toolkit';

import {
  checkpointRecording,
  findUnsavedRecording,
  hasRecordingSpace,
  loadUnreadOutcome,
  MAX_RECORDING_SEC,
  storeUnreadOutcome,
} from '../../services/audioRecording';
import { convertDecibelsToLevel } from '../../utils/audioLevels';
import { appBackgrounded, appStarted } from '../lifecycle';
import {
  bookmarkAdded,
  recordingEnded,
  recordingOutcomeChanged,
  recordingRecovered,
  recordingSampled,
  recordingStarted,
  selectIsRecordingActive,
  selectRecordedSeconds,
  selectRecordingMetadata,
} from '../recordingSlice';
import { saveStoppedRecording, stopRecording } from '../recordingThunks';
import { selectActor } from '../teacherModeSlice';
import type { AppThunk, RootState, StartListening } from '../types';

const SAMPLE_INTERVAL_MS = 100;
const CHECKPOINT_INTERVAL_SEC = 10;

export function addRecordingListeners(startListening: StartListening): void {
  startListening({
    actionCreator: recordingStarted,
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      await delay(SAMPLE_INTERVAL_MS);
      while (selectIsRecordingActive(getState())) {
        await dispatch(sampleRecorder());
        await delay(SAMPLE_INTERVAL_MS);
      }
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      bookmarkAdded.match(action) || getCheckpointIndex(state) > getCheckpointIndex(previousState),
    effect: async (_action, { dispatch, extra, getState }) => {
      const metadata = selectRecordingMetadata(getState());
      if (!(await hasRecordingSpace(extra))) {
        await dispatch(stopRecording('storageFull'));
      } else if (metadata) {
        await checkpointRecording(extra, metadata);
      }
    },
  });

  // expo-audio only pauses in the background, and the file is unplayable until it is stopped.
  startListening({
    actionCreator: appBackgrounded,
    effect: async (_action, { condition, dispatch, getState }) => {
      if (getState().recording.status === 'starting') {
        await condition(isAnyOf(recordingStarted, recordingEnded));
      }
      await dispatch(stopRecording('background'));
    },
  });

  startListening({
    actionCreator: appStarted,
    effect: async (_action, { dispatch, extra }) => {
      const [metadata, outcome] = await Promise.all([
        findUnsavedRecording(extra),
        loadUnreadOutcome(extra),
      ]);
      if (metadata) {
        dispatch(recordingRecovered(metadata));
        await dispatch(saveStoppedRecording());
      } else if (outcome) {
        dispatch(recordingOutcomeChanged(outcome));
      }
    },
  });

  // The system can kill the app in the background, before the student has read the outcome.
  startListening({
    predicate: (_action, state, previousState) =>
      state.recording.outcome !== previousState.recording.outcome,
    effect: (_action, { extra, getState }) =>
      storeUnreadOutcome(extra, getState().recording.outcome),
  });
}

function sampleRecorder(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters: { audioRecorder } }) => {
    const { isRecording, durationMs, decibels } = audioRecorder.getStatus();
    if (hasTeacherLeft(getState())) {
      await dispatch(stopRecording('requested'));
    } else if (getState().recording.status === 'paused') {
      // When a call ends, expo-audio on iOS resumes even a recorder that the student had paused.
      if (isRecording) {
        audioRecorder.pause();
      }
    } else if (!isRecording) {
      await dispatch(stopRecording('interrupted'));
    } else if (durationMs >= MAX_RECORDING_SEC * 1000) {
      await dispatch(stopRecording('timeLimit'));
    } else {
      dispatch(recordingSampled({ durationMs, level: convertDecibelsToLevel(decibels) }));
    }
  };
}

/** Feedback must not keep recording once the phone is back with the student. */
function hasTeacherLeft(state: RootState): boolean {
  const target = state.recording.capture?.target;
  return target?.section === 'teacher' && selectActor(state, target.classId).role !== 'teacher';
}

function getCheckpointIndex(state: RootState): number {
  return Math.floor(selectRecordedSeconds(state) / CHECKPOINT_INTERVAL_SEC);
}
