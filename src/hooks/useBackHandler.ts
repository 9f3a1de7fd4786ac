import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useLatestRef } from './useLatestRef';

/** Consumes Android's back button. The handler that was enabled last receives the press. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const onBackRef = useLatestRef(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBackRef]);
}
