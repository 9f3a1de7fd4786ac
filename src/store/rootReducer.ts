import { combineReducers } from '@reduxjs/toolkit';

import { backupSlice } from './backupSlice';
import { notebookApi } from './notebookApi';
import { createPersistedReducer } from './persistence';
import { playbackSlice } from './playbackSlice';
import { recordingSlice } from './recordingSlice';
import { settingsSlice } from './settingsSlice';
import { teacherModeSlice } from './teacherModeSlice';
import { uploadQueueSlice } from './uploadQueueSlice';

// A persisted reducer holds its writer in a closure, so each store needs its own.
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- RootState is inferred from it.
export function createRootReducer() {
  return combineReducers({
    [notebookApi.reducerPath]: notebookApi.reducer,
    settings: createPersistedReducer('settings', settingsSlice.reducer),
    teacherMode: teacherModeSlice.reducer,
    [recordingSlice.name]: recordingSlice.reducer,
    [playbackSlice.name]: playbackSlice.reducer,
    [backupSlice.name]: backupSlice.reducer,
    [uploadQueueSlice.name]: createPersistedReducer(
      uploadQueueSlice.name,
      uploadQueueSlice.reducer,
    ),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
