import { useEffect, useState } from 'react';

import type { Adapters } from '../adapters/Adapters';
import { reportError } from '../lib/sentry';
import { openNotebook } from '../services/startup';
import { createStore, type AppStore } from '../store/createStore';
import { appBackgrounded, appForegrounded, appStarted } from '../store/lifecycle';
import { useAppStateChange } from './useAppStateChange';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; store: AppStore };

/** Opens the database, creates the store, and sends it the app's lifecycle events. */
export function useStartup(adapters: Adapters): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const store = startup.status === 'ready' ? startup.store : null;

  useEffect(() => {
    let stopListeners: (() => void) | undefined;

    async function startApp(): Promise<void> {
      try {
        const created = await createStore(await openNotebook(adapters));
        stopListeners = created.stopListeners;
        created.store.dispatch(appStarted());
        setStartup({ status: 'ready', store: created.store });
      } catch (error) {
        reportError(error);
        setStartup({ status: 'failed', retry: retryStartup });
      }
    }

    function retryStartup(): void {
      setStartup({ status: 'loading' });
      void startApp();
    }

    void startApp();
    return () => stopListeners?.();
  }, [adapters]);

  useAppStateChange({
    onForeground: () => store?.dispatch(appForegrounded()),
    onBackground: () => store?.dispatch(appBackgrounded()),
  });

  return startup;
}
