import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { recordingRequested } from './recordingSlice';

/** `ownerId` identifies the one audio block, video or read-aloud that is playing. */
type PlaybackState = { ownerId: string | null };

const initialState: PlaybackState = { ownerId: null };

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    playbackClaimed(state, { payload }: PayloadAction<string>) {
      state.ownerId = payload;
    },
    playbackReleased(state, { payload }: PayloadAction<string>) {
      if (state.ownerId === payload) {
        state.ownerId = null;
      }
    },
    playbackInterrupted: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(recordingRequested, () => initialState),
  selectors: {
    selectPlaybackOwnerId: ({ ownerId }): string | null => ownerId,
  },
});

export const { playbackClaimed, playbackReleased, playbackInterrupted } = playbackSlice.actions;
export const { selectPlaybackOwnerId } = playbackSlice.selectors;
