import type { UnknownAction } from '@reduxjs/toolkit';

import { openNotebook } from '../src/services/startup';
import { createStore } from '../src/store/createStore';
import { appStarted } from '../src/store/lifecycle';
import { notebookApi, RECORD_TAGS } from '../src/store/notebookApi';
import type { AppThunk } from '../src/store/types';
import type { Device } from './backupDevices';

const stopFunctions: (() => void)[] = [];

/** Runs everything that is due within `durationMs`. It needs Jest's fake timers. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Launches the app's store and listeners on a device, without any screen. */
export async function startStore({ adapters }: Device) {
  const creation = createStore(await openNotebook(adapters));
  await advanceTime();
  const { store, stopListeners } = await creation;
  stopFunctions.push(stopListeners);
  store.dispatch(appStarted());
  await advanceTime();

  return {
    getState: store.getState,
    getEntries: () => store.getState().uploadQueue.entries,
    /** Dispatches an action and runs the work that it starts. */
    async dispatch(action: UnknownAction | AppThunk<unknown>) {
      await store.dispatch(action);
      await advanceTime();
    },
    /** Reports a write that the test made through a service, and waits for the debounce. */
    async reportEdit() {
      store.dispatch(notebookApi.util.invalidateTags([...RECORD_TAGS]));
      await advanceTime(2000);
    },
    async kill() {
      // redux-persist writes on a timer.
      await advanceTime(100);
      adapters.sqlite.killApp();
      stopListeners();
    },
  };
}

export function stopStores() {
  stopFunctions.splice(0).forEach((stop) => stop());
}
