import type { Timestamp } from './records';

export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPT_COUNT = 3;
export const PIN_LOCKOUT_MS = 30_000;
export const PIN_RESET_DELAY_MS = 24 * 60 * 60 * 1000;

/** Why the PIN pad is shown. */
export type PinPurpose = 'feedback' | 'resume' | 'protectedAction' | 'change' | 'remove' | 'keep';

export type TeacherPinStatus = {
  hasPin: boolean;
  /** The end of the lockout, or null when entry is open. */
  lockedUntil: Timestamp | null;
  /** When a forgotten PIN will be removed, or null when nobody has asked for that. */
  resetAt: Timestamp | null;
};

export type PinCheckResult =
  | { outcome: 'accepted' }
  | { outcome: 'rejected'; remainingAttemptCount: number }
  | { outcome: 'locked' };
