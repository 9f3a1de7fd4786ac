import type { ApiSchema } from '../../types/api';
import type { FailureReason } from '../../types/backup';
import { getErrorCode } from '../../utils/errors';

/** A request that got no response: offline, timed out or cancelled. */
export class NetworkError extends Error {
  constructor(path: string) {
    super(`The request to ${path} got no response`);
    this.name = 'NetworkError';
  }
}

export class ApiError extends Error {
  readonly status: number;
  /** Null when the body is not the API's, as from a proxy. */
  readonly code: string | null;
  readonly retryAfterSec: number | null;

  constructor(path: string, status: number, body: unknown, retryAfterHeader?: unknown) {
    super(`The request to ${path} failed with status ${status}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = (body as Partial<ApiSchema<'Error'>> | null | undefined)?.code ?? null;
    this.retryAfterSec = Number(retryAfterHeader) || null;
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function getRefusalReason(code: string | null): FailureReason {
  if (code === 'quota_exceeded') {
    return 'quota';
  }
  return code?.endsWith('_too_large') ? 'too_large' : 'refused';
}

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof NetworkError) {
    return 'network';
  }
  if (!(error instanceof ApiError)) {
    const code = getErrorCode(error);
    return code === 'storage_full' || code === 'missing_file' ? code : 'unknown';
  }
  if (error.status === 401) {
    return 'unauthorized';
  }
  if (error.status === 413) {
    return getRefusalReason(error.code ?? 'request_too_large');
  }
  // The chunk was damaged on its way, so sending it again can succeed.
  if (error.code === 'digest_mismatch') {
    return 'network';
  }
  return [400, 409, 415].includes(error.status) ? 'refused' : 'server';
}
