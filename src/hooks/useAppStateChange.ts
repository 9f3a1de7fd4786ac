import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLatestRef } from './useLatestRef';

type AppStateHandlers = { onForeground?: () => void; onBackground?: () => void };

/** Ignores the `inactive` state, which iOS reports during permission prompts and Control Centre. */
export function useAppStateChange(handlers: AppStateHandlers): void {
  const handlersRef = useLatestRef(handlers);

  useEffect(() => {
    let isInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background' && !isInBackground) {
        isInBackground = true;
        handlersRef.current.onBackground?.();
      } else if (state === 'active' && isInBackground) {
        isInBackground = false;
        handlersRef.current.onForeground?.();
      }
    });
    return () => subscription.remove();
  }, [handlersRef]);
}
