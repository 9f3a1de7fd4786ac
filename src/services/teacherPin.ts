import { Mutex } from 'async-mutex';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { SecureStorage } from '../adapters/SecureStorage';
import { AppError } from '../types/errors';
import type { Timestamp } from '../types/records';
import {
  MAX_PIN_ATTEMPT_COUNT,
  PIN_LENGTH,
  PIN_LOCKOUT_MS,
  PIN_RESET_DELAY_MS,
  type PinCheckResult,
  type TeacherPinStatus,
} from '../types/teacherPin';
import type { ServiceContext } from './ServiceContext';

/** One secure storage item, so that the lockout survives a restart and changes atomically. */
type PinRecord = {
  salt: string;
  hash: string;
  failedAttemptCount: number;
  lockedUntil: Timestamp | null;
  resetAt: Timestamp | null;
};

const PIN_PATTERN = new RegExp(`^[0-9]{${PIN_LENGTH}}$`);

// Secure storage has no transactions. Without the mutex, concurrent attempts would count as one.
const pinMutex = new Mutex();

export function getTeacherPinStatus(context: ServiceContext): Promise<TeacherPinStatus> {
  return withPinRecord(context, async (record) => ({
    hasPin: record !== null,
    lockedUntil: record?.lockedUntil ?? null,
    resetAt: record?.resetAt ?? null,
  }));
}

/** A correct PIN also cancels a pending reset. With no PIN set, every entry is accepted. */
export function verifyTeacherPin(context: ServiceContext, pin: string): Promise<PinCheckResult> {
  return withPinRecord(context, (record, storage) => checkPin(storage, record, pin));
}

/** `currentPin` is null when no PIN is set, and a null `newPin` removes the PIN. */
export type PinChange = { currentPin: string | null; newPin: string | null };

export async function changeTeacherPin(
  context: ServiceContext,
  { currentPin, newPin }: PinChange,
): Promise<void> {
  if (newPin !== null && !PIN_PATTERN.test(newPin)) {
    throw new AppError('invalid_input', `newPin must be ${PIN_LENGTH} digits`);
  }

  await withPinRecord(context, async (record, storage) => {
    const { outcome } = await checkPin(storage, record, currentPin ?? '');
    if (outcome !== 'accepted') {
      throw new AppError('teacher_locked', `The check of currentPin had the outcome ${outcome}`);
    }
    if (newPin === null) {
      await storage.deleteItem('teacherPin');
      return;
    }
    const salt = randomUUID();
    const hash = await hashPin(salt, newPin);
    await saveRecord(storage, {
      salt,
      hash,
      failedAttemptCount: 0,
      lockedUntil: null,
      resetAt: null,
    });
  });
}

/** Schedules the removal of a forgotten PIN. A repeated request keeps the first deadline. */
export function requestTeacherPinReset(context: ServiceContext): Promise<void> {
  return withPinRecord(context, async (record, storage) => {
    if (record?.resetAt === null) {
      await saveRecord(storage, { ...record, resetAt: Date.now() + PIN_RESET_DELAY_MS });
    }
  });
}

async function checkPin(
  storage: SecureStorage,
  record: PinRecord | null,
  pin: string,
): Promise<PinCheckResult> {
  if (record === null) {
    return { outcome: 'accepted' };
  }
  if (record.lockedUntil !== null) {
    return { outcome: 'locked' };
  }
  if ((await hashPin(record.salt, pin)) === record.hash) {
    await saveRecord(storage, { ...record, failedAttemptCount: 0, resetAt: null });
    return { outcome: 'accepted' };
  }

  const failedAttemptCount = record.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_PIN_ATTEMPT_COUNT) {
    await saveRecord(storage, { ...record, failedAttemptCount });
    return {
      outcome: 'rejected',
      remainingAttemptCount: MAX_PIN_ATTEMPT_COUNT - failedAttemptCount,
    };
  }
  const lockedUntil = Date.now() + PIN_LOCKOUT_MS;
  await saveRecord(storage, { ...record, failedAttemptCount: 0, lockedUntil });
  return { outcome: 'locked' };
}

function withPinRecord<Result>(
  { adapters: { secureStorage } }: ServiceContext,
  operation: (record: PinRecord | null, storage: SecureStorage) => Promise<Result>,
): Promise<Result> {
  return pinMutex.runExclusive(async () =>
    operation(await loadRecord(secureStorage), secureStorage),
  );
}

/** Returns the record after applying the deadlines that have passed. */
async function loadRecord(storage: SecureStorage): Promise<PinRecord | null> {
  const json = await storage.getItem('teacherPin');
  if (json === null) {
    return null;
  }
  const stored: PinRecord = JSON.parse(json);
  const now = Date.now();
  if (stored.resetAt !== null && stored.resetAt <= now) {
    await storage.deleteItem('teacherPin');
    return null;
  }

  const record = {
    ...stored,
    lockedUntil: clampDeadline(stored.lockedUntil, now, PIN_LOCKOUT_MS),
    resetAt: clampDeadline(stored.resetAt, now, PIN_RESET_DELAY_MS),
  };
  if (record.lockedUntil !== stored.lockedUntil || record.resetAt !== stored.resetAt) {
    await saveRecord(storage, record);
  }
  return record;
}

/** Clears a past deadline, and keeps a clock that was set back from extending a future one. */
function clampDeadline(
  deadline: Timestamp | null,
  now: Timestamp,
  maxDelayMs: number,
): Timestamp | null {
  return deadline === null || deadline <= now ? null : Math.min(deadline, now + maxDelayMs);
}

function saveRecord(storage: SecureStorage, record: PinRecord): Promise<void> {
  return storage.setItem('teacherPin', JSON.stringify(record));
}

function hashPin(salt: string, pin: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);
}
