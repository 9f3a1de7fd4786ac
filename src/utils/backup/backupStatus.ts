import type {
  BackupAccount,
  BackupSummary,
  FailureReason,
  SyncProgress,
  Transfers,
  UploadEntry,
} from '../../types/backup';

export type BackupActivity = {
  account: BackupAccount;
  syncProgress: SyncProgress | null;
  syncFailure: FailureReason | null;
  upload: Transfers;
  download: Transfers;
};

export type BackupStatus =
  | { kind: 'expired' | 'checking' | 'restorePaused' | 'interrupted' | 'complete' }
  | { kind: 'restoring' | 'failed' | 'waiting' | 'filesToDownload' | 'notRestored'; count: number }
  | { kind: 'pushing' | 'uploading' | 'downloading'; count: number; done: number; total: number };

/** Returns the one thing that the student most needs to know. `complete` needs all else clear. */
export function getBackupStatus(
  { account, syncProgress, syncFailure, upload, download }: BackupActivity,
  entries: UploadEntry[],
  summary: BackupSummary,
): BackupStatus {
  if (account.status !== 'signedIn') {
    return { kind: 'expired' };
  }
  if (account.restorePhase === 'records') {
    return syncFailure && !syncProgress
      ? { kind: 'restorePaused' }
      : { kind: 'restoring', count: syncProgress?.doneCount ?? 0 };
  }
  const activeEntries = entries.filter(({ failureReason }) => failureReason === null);
  if (upload.isActive && activeEntries.length > 0) {
    const remainingBytes = activeEntries.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    return {
      kind: 'uploading',
      count: activeEntries.length,
      ...measureTransfers(upload, remainingBytes),
    };
  }
  if (syncProgress?.phase === 'pushing') {
    const { doneCount, totalCount } = syncProgress;
    return { kind: 'pushing', count: totalCount, done: doneCount, total: totalCount };
  }
  if (download.isActive && summary.remoteFileCount > 0) {
    const progress = measureTransfers(download, summary.remoteFileBytes);
    return { kind: 'downloading', count: summary.remoteFileCount, ...progress };
  }
  if (syncProgress) {
    return { kind: 'checking' };
  }

  const counts = [
    { kind: 'failed', count: countFailures(entries, summary) },
    { kind: 'waiting', count: summary.pendingCount },
    { kind: 'notRestored', count: summary.unsupportedCount + summary.unappliedCount },
    { kind: 'filesToDownload', count: summary.remoteFileCount },
  ] as const;
  return (
    counts.find(({ count }) => count > 0) ?? { kind: syncFailure ? 'interrupted' : 'complete' }
  );
}

export function countFailures(entries: UploadEntry[], summary: BackupSummary): number {
  return new Set([
    ...entries.filter(({ failureReason }) => failureReason).map(({ blockId }) => blockId),
    ...summary.waitingRecords.filter(({ refusalReason }) => refusalReason).map(({ id }) => id),
  ]).size;
}

function measureTransfers(
  { completedBytes, current }: Transfers,
  remainingBytes: number,
): { done: number; total: number } {
  return {
    done: completedBytes + (current?.transferredBytes ?? 0),
    total: completedBytes + remainingBytes,
  };
}
