import { MAX_BATCH_BYTES, MAX_BATCH_RECORD_COUNT } from '../../config/backup';
import type { PendingRecord } from '../../types/backup';
import { RECORD_TYPES } from '../../types/records';

/** Keeps the order. An item larger than a batch gets a batch of its own. */
export function splitIntoBatches<Item extends { sizeBytes: number }>(items: Item[]): Item[][] {
  const batches: Item[][] = [];
  let batchBytes = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    batchBytes += item.sizeBytes;
    if (batch && batch.length < MAX_BATCH_RECORD_COUNT && batchBytes <= MAX_BATCH_BYTES) {
      batch.push(item);
    } else {
      batches.push([item]);
      batchBytes = item.sizeBytes;
    }
  }
  return batches;
}

/**
 * Returns the records that a batch can carry, in an order that is consistent wherever a push stops:
 * parents before children, a conflict copy before the write that replaces its original, and
 * tombstones last, children first.
 */
export function selectPushableRecords(records: PendingRecord[]): PendingRecord[] {
  return records
    .filter((record) => !record.isHeld && !record.hasFilesToUpload && !record.refusalReason)
    .sort((a, b) => getPushRank(a) - getPushRank(b) || +b.isConflictCopy - +a.isConflictCopy);
}

function getPushRank({ type, isTombstone }: PendingRecord): number {
  const depth = RECORD_TYPES.indexOf(type);
  return isTombstone ? 2 * RECORD_TYPES.length - depth : depth;
}
