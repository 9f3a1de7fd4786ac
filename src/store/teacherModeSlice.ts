import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { STUDENT_ACTOR, type Actor } from '../types/records';

type TeacherActor = Extract<Actor, { role: 'teacher' }>;

/** Not persisted: a restart ends teacher mode. */
type TeacherModeState = { actor: TeacherActor | null };

const initialState: TeacherModeState = { actor: null };

export const teacherModeSlice = createSlice({
  name: 'teacherMode',
  initialState,
  reducers: {
    startTeacherMode(state, { payload }: PayloadAction<Omit<TeacherActor, 'role'>>) {
      state.actor = { role: 'teacher', ...payload };
    },
    endTeacherMode(state) {
      state.actor = null;
    },
  },
  selectors: {
    selectActor: ({ actor }, classId: string): Actor =>
      actor?.classId === classId ? actor : STUDENT_ACTOR,
  },
});

export const { startTeacherMode, endTeacherMode } = teacherModeSlice.actions;
export const { selectActor } = teacherModeSlice.selectors;
