import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

import { reportError } from '../lib/sentry';
import type { ServiceContext } from '../services/ServiceContext';
import { appBackgrounded } from './lifecycle';
import { addAudioSessionListeners } from './listeners/audioSession';
import { addBackupListeners } from './listeners/backup';
import { addCaptureRecoveryListeners } from './listeners/captureRecovery';
import { addLibraryListeners } from './listeners/library';
import { addMaintenanceListeners } from './listeners/maintenance';
import { addRecordingListeners } from './listeners/recording';
import { addReminderListeners } from './listeners/reminders';
import { addTeacherPinListeners } from './listeners/teacherPin';
import { notebookApi } from './notebookApi';
import { createRootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const LISTENER_GROUPS = [
  addMaintenanceListeners,
  addAudioSessionListeners,
  addRecordingListeners,
  addTeacherPinListeners,
  addCaptureRecoveryListeners,
  addBackupListeners,
  addLibraryListeners,
  addReminderListeners,
];

/** Resolves when the persisted state is loaded. `stopListeners` cancels all background work. */
export async function createStore(
  context: ServiceContext,
): Promise<{ store: AppStore; stopListeners: () => void }> {
  const listeners = createListenerMiddleware({ extra: context, onError: reportError });
  const store = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(notebookApi.middleware),
  });

  const persistor = await new Promise<Persistor>((resolve) => {
    const pendingPersistor = persistStore(store, null, () => resolve(pendingPersistor));
  });

  const startListening = listeners.startListening.withTypes<
    RootState,
    AppDispatch,
    ServiceContext
  >();
  // redux-persist writes on a timer, which a suspended app never runs.
  startListening({ actionCreator: appBackgrounded, effect: () => persistor.flush() });
  LISTENER_GROUPS.forEach((addListeners) => addListeners(startListening));

  return { store, stopListeners: listeners.clearListeners };
}
