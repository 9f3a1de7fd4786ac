import { RETRY_DELAYS_MS } from '../../config/backup';
import type { FailureReason, NetworkStatus, RetryState, UploadEntry } from '../../types/backup';
import type { Timestamp } from '../../types/records';
import type { Settings } from '../../types/settings';

export const INITIAL_RETRY_STATE: RetryState = {
  attemptCount: 0,
  nextAttemptAt: null,
  failureReason: null,
};

/** Only a lack of network is retried, once after each of `RETRY_DELAYS_MS`. */
export function addFailedAttempt(
  { attemptCount }: RetryState,
  reason: FailureReason,
  now: Timestamp,
): RetryState {
  const delayMs = reason === 'network' ? RETRY_DELAYS_MS[attemptCount] : undefined;
  return delayMs === undefined
    ? { attemptCount, nextAttemptAt: null, failureReason: reason }
    : { attemptCount: attemptCount + 1, nextAttemptAt: now + delayMs, failureReason: null };
}

/** Returns the time left until the next attempt. A clock that was set back does not extend it. */
export function getRetryDelayMs(
  { attemptCount, nextAttemptAt }: RetryState,
  now: Timestamp,
): number {
  const delayMs = (nextAttemptAt ?? now) - now;
  return delayMs > (RETRY_DELAYS_MS[attemptCount - 1] ?? 0) ? 0 : Math.max(0, delayMs);
}

export function canTransferVideos(
  network: NetworkStatus,
  setting: Settings['videoUploadNetwork'],
): boolean {
  return setting === 'any' || (network.isConnected && !network.isCellular);
}

export function isWaitingForWifi(entry: UploadEntry, isVideoAllowed: boolean): boolean {
  return entry.isVideo && !entry.isManual && !isVideoAllowed;
}
