import { useEffect, useState } from 'react';

import type { Timestamp } from '../types/records';
import { useAppStateChange } from './useAppStateChange';

/** Returns the time, refreshed every `intervalMs` and on return from the background. */
export function useCurrentTime(intervalMs = 30_000): Timestamp {
  const [now, setNow] = useState(() => Date.now());

  useAppStateChange({ onForeground: () => setNow(Date.now()) });

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
