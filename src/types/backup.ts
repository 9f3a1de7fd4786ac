import type { BlockKind } from './blockContent';
import type { MediaFile } from './mediaFile';
import type { RecordReference, RecordsByType, RecordType, Timestamp, Tombstone } from './records';

export type RecordVersion = RecordsByType[RecordType] | Tombstone;

export type FileDescriptor = Pick<MediaFile, 'id' | 'mime' | 'sizeBytes'>;

/** A validated and sanitized record from the server. */
export type RemoteRecord = {
  version: RecordVersion;
  revision: number;
  /** The writes that the server held before this one. */
  ancestorWriteIds: string[];
  files: FileDescriptor[];
};

/** `contentVersion` is null unless the record is a block. */
export type KnownWrite = { writeId: string; contentVersion: string | null };

/** What this phone knows about the server's copy of one record. */
export type SyncState = {
  id: string;
  /** The revision of the last version that the server confirmed, or 0 when there is none. */
  revision: number;
  /** The `contentVersion` of that version. */
  baseContentVersion: string | null;
  /** The latest writes that this phone sent or received. Its own version supersedes them all. */
  knownWrites: KnownWrite[];
};

export type LocalRecord = {
  version: RecordVersion | null;
  isPending: boolean;
  syncState: SyncState;
};

export type FailureReason =
  | 'missing_file'
  | 'network'
  | 'quota'
  | 'refused'
  | 'server'
  | 'storage_full'
  | 'too_large'
  | 'unauthorized'
  | 'unknown';

export type PendingRecord = RecordReference & {
  writeId: string;
  sizeBytes: number;
  isTombstone: boolean;
  isConflictCopy: boolean;
  /** The server has a version that this phone could not apply and must not overwrite. */
  isHeld: boolean;
  hasFilesToUpload: boolean;
  /** Why the server refused the current `writeId`. */
  refusalReason: FailureReason | null;
};

/** A block in the upload queue, as the database describes it. */
export type QueuedBlock = { blockId: string; isVideo: boolean; sizeBytes: number };

export type RetryState = {
  /** The number of consecutive attempts that failed for lack of network. */
  attemptCount: number;
  nextAttemptAt: Timestamp | null;
  /** Set once no automatic attempt is left. */
  failureReason: FailureReason | null;
};

export type UploadEntry = QueuedBlock &
  RetryState & {
    /** The student asked for this upload, so it goes over any connection. */
    isManual: boolean;
  };

/** The block that is being uploaded, or the file that is being downloaded. */
export type TransferProgress = { id: string; transferredBytes: number; totalBytes: number };

export type Transfers = {
  /** Stays true between one transfer and the next. */
  isActive: boolean;
  current: TransferProgress | null;
  /** The bytes of the transfers that finished since the last idle moment. */
  completedBytes: number;
};

export type SyncProgress =
  | { phase: 'pulling'; doneCount: number }
  | { phase: 'pushing'; doneCount: number; totalCount: number };

export type SignInFailure =
  | { failure: 'invalid_code' | 'invalid_email' | 'unreachable' }
  | { failure: 'rate_limited'; retryAfterSec: number | null };

export type NetworkStatus = { isConnected: boolean; isCellular: boolean };

export type BackupAccount = {
  userId: string;
  email: string;
  /** `expired` keeps the queue and asks the student to sign in again. */
  status: 'signedIn' | 'expired' | 'signedOut';
  tokenIssuedAt: Timestamp;
  /** The last time that nothing was left to upload. */
  lastBackupAt: Timestamp | null;
  /** What a restore that the student asked for has yet to fetch. */
  restorePhase: 'records' | 'files' | null;
};

/** A record that is not in the backup yet, with the names that identify it to the student. */
export type WaitingRecord = RecordReference & {
  blockKind: BlockKind | null;
  folderName: string | null;
  classNumber: number | null;
  title: string | null;
  refusalReason: FailureReason | null;
};

export type BackupSummary = {
  pendingCount: number;
  /** The refused records and the queued blocks. */
  waitingRecords: WaitingRecord[];
  remoteFileCount: number;
  remoteFileBytes: number;
  /** Pulled records that a newer version of the app wrote. */
  unsupportedCount: number;
  /** The other pulled records that are not applied yet. */
  unappliedCount: number;
  conflictCopyCount: number;
};
