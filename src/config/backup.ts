const MINUTE_MS = 60_000;
const MIB = 1024 * 1024;

/** The version of the record payloads that this app reads and writes. */
export const SCHEMA_VERSION = 1;

export const SIGN_IN_CODE_LENGTH = 6;
export const RESEND_CODE_DELAY_MS = 30_000;

export const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS];

// A full batch or chunk fits in one request timeout at 150 kbit/s.
export const MAX_BATCH_RECORD_COUNT = 500;
export const MAX_BATCH_BYTES = MIB;
export const CHUNK_BYTES = 2 * MIB;
export const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;
/** For the requests that the student waits for, such as sign-in. */
export const INTERACTIVE_TIMEOUT_MS = 15_000;

/** Downloads leave this much free, so that the student can still save new work. */
export const FREE_SPACE_RESERVE_BYTES = 100_000_000;
