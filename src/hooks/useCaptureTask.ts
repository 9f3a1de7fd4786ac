import { useRef, useState } from 'react';

import { toCaptureError } from '../store/captureThunks';
import { useShowError } from './useShowError';

type CaptureTask = { isRunning: boolean; runTask: (task: () => Promise<void>) => Promise<void> };

/** Runs one task at a time, ignoring repeated presses, and shows its failure. */
export function useCaptureTask(): CaptureTask {
  const showError = useShowError();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } catch (error) {
      showError(toCaptureError(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
