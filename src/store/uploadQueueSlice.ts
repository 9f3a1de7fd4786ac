import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FailureReason, QueuedBlock, UploadEntry } from '../types/backup';
import type { Timestamp } from '../types/records';
import { addFailedAttempt, INITIAL_RETRY_STATE } from '../utils/backup/retries';

type FailedAttempt = { blockIds: string[]; reason: FailureReason; now: Timestamp };

/** SQLite decides which blocks are queued. This slice adds only their retry state. */
export const uploadQueueSlice = createSlice({
  name: 'uploadQueue',
  initialState: { entries: [] as UploadEntry[] },
  reducers: {
    queueRebuilt(queue, { payload: blocks }: PayloadAction<QueuedBlock[]>) {
      const entriesById = new Map(queue.entries.map((entry) => [entry.blockId, entry]));
      queue.entries = blocks.map((block) => {
        const entry = entriesById.get(block.blockId);
        // Another size means other files, which get a fresh start.
        return entry?.sizeBytes === block.sizeBytes
          ? entry
          : { ...block, ...INITIAL_RETRY_STATE, isManual: entry?.isManual ?? false };
      });
    },
    queueCleared(queue) {
      queue.entries = [];
    },
    /** Without a block id, it applies to the whole queue. */
    uploadsForced({ entries }, { payload: blockId }: PayloadAction<string | undefined>) {
      entries
        .filter((entry) => blockId === undefined || entry.blockId === blockId)
        .forEach((entry) => Object.assign(entry, INITIAL_RETRY_STATE, { isManual: true }));
    },
    networkFailuresRequeued({ entries }) {
      entries
        .filter(({ failureReason }) => failureReason === null || failureReason === 'network')
        .forEach((entry) => Object.assign(entry, INITIAL_RETRY_STATE));
    },
    /** A large file on an unstable connection does not fail while each attempt stores a chunk. */
    uploadAdvanced({ entries }, { payload: blockId }: PayloadAction<string>) {
      const entry = entries.find((candidate) => candidate.blockId === blockId);
      if (entry) {
        Object.assign(entry, INITIAL_RETRY_STATE);
      }
    },
    uploadAttemptFailed({ entries }, { payload }: PayloadAction<FailedAttempt>) {
      const blockIds = new Set(payload.blockIds);
      entries
        .filter(({ blockId }) => blockIds.has(blockId))
        .forEach((entry) =>
          Object.assign(entry, addFailedAttempt(entry, payload.reason, payload.now)),
        );
    },
  },
});

export const {
  queueRebuilt,
  queueCleared,
  uploadsForced,
  networkFailuresRequeued,
  uploadAdvanced,
  uploadAttemptFailed,
} = uploadQueueSlice.actions;
