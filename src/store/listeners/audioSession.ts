import { isAnyOf } from '@reduxjs/toolkit';

import { appBackgrounded, appStarted } from '../lifecycle';
import { playbackClaimed, playbackInterrupted, selectPlaybackOwnerId } from '../playbackSlice';
import { recordingEnded, selectIsMicrophoneInUse } from '../recordingSlice';
import type { RootState, StartListening } from '../types';

const KEEP_AWAKE_TAG = 'audioSession';

export function addAudioSessionListeners(startListening: StartListening): void {
  // The video player and the camera change the iOS audio category, so each claim sets it again.
  startListening({
    matcher: isAnyOf(appStarted, playbackClaimed, recordingEnded),
    effect: async (_action, { extra, getState }) => {
      if (!selectIsMicrophoneInUse(getState())) {
        await extra.adapters.setAudioMode('playback');
      }
    },
  });

  startListening({
    actionCreator: appBackgrounded,
    effect: (_action, { dispatch }) => {
      dispatch(playbackInterrupted());
    },
  });

  // Auto-lock backgrounds the app, which ends both recording and playback.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsAudioInUse(state) !== selectIsAudioInUse(previousState),
    effect: (_action, { extra: { adapters }, getState }) =>
      selectIsAudioInUse(getState())
        ? adapters.keepAwake.activate(KEEP_AWAKE_TAG)
        : adapters.keepAwake.deactivate(KEEP_AWAKE_TAG),
  });
}

function selectIsAudioInUse(state: RootState): boolean {
  return selectIsMicrophoneInUse(state) || selectPlaybackOwnerId(state) !== null;
}
