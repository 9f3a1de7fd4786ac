import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

type AppStateHandlers = { onForeground?: () => void; onBackground?: () => void };

/** Ignores the `inactive` state, which iOS reports during permission prompts and Control Centre. */
export function useAppStateChange({ onForeground, onBackground }: AppStateHandlers): void {
  const handleForeground = useEffectEvent(() => onForeground?.());
  const handleBackground = useEffectEvent(() => onBackground?.());

  useEffect(() => {
    let isInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background' && !isInBackground) {
        isInBackground = true;
        handleBackground();
      } else if (state === 'active' && isInBackground) {
        isInBackground = false;
        handleForeground();
      }
    });
    return () => subscription.remove();
  }, []);
}
