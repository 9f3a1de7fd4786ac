import { useEffect, useId } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { reportError } from '../lib/sentry';

/** Prevents auto-lock while `isActive`. Audio recording and claimed playback already do. */
export function useKeepScreenAwake(isActive: boolean): void {
  const { keepAwake } = useAdapters();
  const tag = useId();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    keepAwake.activate(tag).catch(reportError);
    return () => {
      keepAwake.deactivate(tag).catch(reportError);
    };
  }, [isActive, keepAwake, tag]);
}
