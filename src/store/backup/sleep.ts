/**
 * Resolves true after `delayMs`, or false as soon as `signal` aborts. Unlike `listenerApi.delay`,
 * it clears its timer, which matters for delays of many minutes.
 */
export function sleep(delayMs: number, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    const settle = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', settle);
      resolve(!signal.aborted);
    };
    const timer = setTimeout(settle, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', settle);
  });
}
