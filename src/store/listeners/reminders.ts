import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { reconcileReminders } from '../../services/reminders';
import { agendaApi } from '../endpoints/agenda';
import { blockApi } from '../endpoints/blocks';
import { appForegrounded, appStarted, isDataChange } from '../lifecycle';
import type { StartListening } from '../types';

/** Dispatched after the notification prompt or the exact alarm screen has closed. */
export const reminderPermissionChanged = createAction('reminders/permissionChanged');

const isSystemChange = isAnyOf(appStarted, appForegrounded, reminderPermissionChanged);
const isAutosave = isAnyOf(
  blockApi.endpoints.saveBlock.matchFulfilled,
  blockApi.endpoints.saveDraft.matchFulfilled,
);

export function addReminderListeners(startListening: StartListening): void {
  const mutex = new Mutex();

  startListening({
    predicate: (action, state, previousState) =>
      isSystemChange(action) ||
      (isDataChange(action) && !isAutosave(action)) ||
      state.settings.language !== previousState.settings.language,
    effect: (action, { extra, getState }) =>
      mutex.runExclusive(() =>
        reconcileReminders(extra, {
          language: getState().settings.language,
          reschedulesAll: isSystemChange(action),
        }),
      ),
  });

  startListening({
    matcher: isAnyOf(appForegrounded, reminderPermissionChanged),
    effect: (_action, { dispatch }) => {
      dispatch(agendaApi.util.invalidateTags(['ReminderPermission']));
    },
  });
}
