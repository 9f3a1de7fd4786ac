import { reportError } from '../lib/sentry';
import { beginRecording, cancelRecording, saveRecording } from '../services/audioRecording';
import type { RecordingStopReason } from '../types/recording';
import type { Actor, BlockTarget } from '../types/records';
import { getErrorCode } from '../utils/errors';
import { notebookApi, RECORD_TAGS } from './notebookApi';
import {
  recordingEnded,
  recordingPaused,
  recordingRequested,
  recordingResumed,
  recordingSaveFailed,
  recordingSaveRetried,
  recordingStarted,
  recordingStopped,
  selectIsRecordingActive,
  selectRecordingMetadata,
  selectRecordingStatus,
} from './recordingSlice';
import type { AppThunk } from './types';

/** Does nothing while another recording is in progress or unsaved. */
export function startRecording(target: BlockTarget, actor: Actor): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    if (selectRecordingStatus(getState()) !== 'idle') {
      return;
    }
    dispatch(recordingRequested());
    try {
      const fileId = await beginRecording(context, target, actor);
      dispatch(recordingStarted({ fileId, target, actor }));
    } catch (error) {
      dispatch(recordingEnded(null));
      throw error;
    }
  };
}

export function toggleRecordingPause(): AppThunk {
  return (dispatch, getState, { adapters: { audioRecorder } }) => {
    const status = selectRecordingStatus(getState());
    if (status === 'recording') {
      audioRecorder.pause();
      dispatch(recordingPaused());
    } else if (status === 'paused') {
      audioRecorder.record();
      dispatch(recordingResumed());
    }
  };
}

export function stopRecording(reason: RecordingStopReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters }) => {
    if (!selectIsRecordingActive(getState())) {
      return;
    }
    dispatch(recordingStopped(reason));
    // The file can be playable even when `stop` rejects, and the save checks that.
    await adapters.audioRecorder.stop().catch(reportError);
    await dispatch(saveStoppedRecording());
  };
}

export function retryRecordingSave(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectRecordingStatus(getState()) === 'unsaved') {
      dispatch(recordingSaveRetried());
      await dispatch(saveStoppedRecording());
    }
  };
}

export function saveStoppedRecording(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const metadata = selectRecordingMetadata(getState());
    if (!metadata) {
      return;
    }
    try {
      const durationSec = await saveRecording(context, metadata);
      dispatch(notebookApi.util.invalidateTags([...RECORD_TAGS]));
      dispatch(recordingEnded({ reason: getState().recording.stopReason, durationSec }));
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'unknown') {
        reportError(error);
      }
      dispatch(recordingSaveFailed(code));
    }
  };
}

export function discardRecording(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { status, capture } = getState().recording;
    if (!capture || status === 'saving') {
      return;
    }
    dispatch(recordingStopped('requested'));
    try {
      await cancelRecording(context, capture.fileId);
    } finally {
      dispatch(recordingEnded(null));
    }
  };
}
