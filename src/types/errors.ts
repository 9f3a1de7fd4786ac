export type AppErrorCode =
  | 'duplicate_class_number'
  | 'invalid_input'
  | 'missing_file'
  | 'not_found'
  | 'storage_full'
  | 'teacher_locked'
  | 'unknown'
  | 'unreadable_file'
  | 'video_too_long';

/** An expected failure. Screens show the translation of `errors.<code>`, never `message`. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

/** The serializable error of every RTK Query endpoint. */
export type EndpointError = { code: AppErrorCode };
