import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { STUDENT_ACTOR, type Actor } from '../types/records';
import { appBackgrounded } from './lifecycle';
import type { AppThunk } from './types';

export type TeacherActor = Extract<Actor, { role: 'teacher' }>;

/** Not persisted: a restart ends teacher mode. */
type TeacherModeState = {
  actor: TeacherActor | null;
  /** The teacher whose session the last backgrounding ended. */
  interruptedActor: TeacherActor | null;
  /** The number of open pickers and permission prompts, which put the app in the background. */
  externalActivityCount: number;
};

const initialState: TeacherModeState = {
  actor: null,
  interruptedActor: null,
  externalActivityCount: 0,
};

export const teacherModeSlice = createSlice({
  name: 'teacherMode',
  initialState,
  reducers: {
    startTeacherMode(state, { payload }: PayloadAction<Omit<TeacherActor, 'role'>>) {
      state.actor = { ...payload, role: 'teacher' };
      state.interruptedActor = null;
    },
    setTeacherLabel(state, { payload }: PayloadAction<string | null>) {
      if (state.actor) {
        state.actor.label = payload;
      }
    },
    endTeacherMode(state) {
      state.actor = null;
      state.interruptedActor = null;
    },
    beginExternalActivity(state) {
      state.externalActivityCount += 1;
    },
    endExternalActivity(state) {
      state.externalActivityCount -= 1;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(appBackgrounded, (state) => {
      if (state.actor && state.externalActivityCount === 0) {
        state.interruptedActor = state.actor;
        state.actor = null;
      }
    });
  },
  selectors: {
    selectActor: ({ actor }, classId: string): Actor =>
      actor?.classId === classId ? actor : STUDENT_ACTOR,
  },
});

export const { startTeacherMode, setTeacherLabel, endTeacherMode } = teacherModeSlice.actions;
export const { selectActor } = teacherModeSlice.selectors;

/** Runs a picker or permission prompt. Android backgrounds the app for both. */
export function keepTeacherModeDuring<Result>(
  runActivity: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    dispatch(teacherModeSlice.actions.beginExternalActivity());
    try {
      return await runActivity();
    } finally {
      dispatch(teacherModeSlice.actions.endExternalActivity());
    }
  };
}
