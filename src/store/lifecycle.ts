import { createAction, isFulfilled, type UnknownAction } from '@reduxjs/toolkit';

import { notebookApi } from './notebookApi';

/** Dispatched once, after the database is open and the persisted state is loaded. */
export const appStarted = createAction('lifecycle/appStarted');
export const appForegrounded = createAction('lifecycle/appForegrounded');
export const appBackgrounded = createAction('lifecycle/appBackgrounded');

/** Matches a successful mutation, and the invalidation that follows a listener's own write. */
export function isDataChange(action: UnknownAction): boolean {
  const isMutation = action.type.startsWith(`${notebookApi.reducerPath}/executeMutation/`);
  return (isMutation && isFulfilled(action)) || notebookApi.util.invalidateTags.match(action);
}
