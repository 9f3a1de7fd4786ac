import { isAnyOf } from '@reduxjs/toolkit';

import { teacherPinApi } from '../endpoints/teacherPin';
import { appForegrounded, appStarted } from '../lifecycle';
import type { StartListening } from '../types';

const { getTeacherPinStatus } = teacherPinApi.endpoints;

// Reading the status applies the end of a lockout and removes a PIN whose reset is due.
const refreshStatus = getTeacherPinStatus.initiate(undefined, {
  subscribe: false,
  forceRefetch: true,
});

export function addTeacherPinListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded),
    effect: async (_action, { dispatch }) => {
      await dispatch(refreshStatus);
    },
  });

  startListening({
    matcher: getTeacherPinStatus.matchFulfilled,
    effect: async ({ payload }, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      const nextDeadline = Math.min(payload.lockedUntil ?? Infinity, payload.resetAt ?? Infinity);
      if (nextDeadline !== Infinity) {
        await delay(nextDeadline - Date.now());
        await dispatch(refreshStatus);
      }
    },
  });
}
