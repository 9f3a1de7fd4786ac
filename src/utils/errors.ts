import { AppError, type AppErrorCode } from '../types/errors';

// SQLite, POSIX (Android) and Cocoa (iOS) report a full disk only in the message.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

export function getErrorCode(error: unknown): AppErrorCode {
  if (error instanceof AppError) {
    return error.code;
  }
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'storage_full' : 'unknown';
}

/** Tests a thrown `AppError` or the rejection of an endpoint's `unwrap()`. */
export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
