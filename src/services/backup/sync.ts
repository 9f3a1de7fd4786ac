import { hasStatus } from '../../lib/backupApi/errors';
import type { Connection } from '../../lib/backupApi/jsonClient';
import type { SyncProgress } from '../../types/backup';
import type { ServiceContext } from '../ServiceContext';
import { applyStagedRecords, type ApplyResult } from './apply';
import { pullChanges } from './pull';
import { pushRecords } from './push';
import { resetServerState } from './serverState';

/** Another device that keeps writing can force round after round. The rest stays pending. */
const MAX_ROUND_COUNT = 5;

export type SyncOptions = {
  /** Moves records whose parent is not in the backup to the "Recovered" folder. */
  recoversOrphans?: boolean;
  onProgress?: (progress: SyncProgress) => void;
  onApplied?: (result: ApplyResult) => void | Promise<void>;
};

/** Pulls, merges and pushes records. It must not overlap with itself or with `pushBlock`. */
export async function syncRecords(
  context: ServiceContext,
  connection: Connection,
  options: SyncOptions = {},
): Promise<void> {
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
    try {
      const needsPull = await runRound(context, connection, options);
      if (!needsPull) {
        return;
      }
    } catch (error) {
      const isLastRound = roundIndex === MAX_ROUND_COUNT - 1;
      if (!hasStatus(error, 409) || error.code !== 'foreign_cursor' || isLastRound) {
        throw error;
      }
      await context.database.write(resetServerState);
    }
  }
}

async function runRound(
  context: ServiceContext,
  connection: Connection,
  { recoversOrphans = false, onProgress, onApplied }: SyncOptions,
): Promise<boolean> {
  await pullChanges(context, connection, (doneCount) =>
    onProgress?.({ phase: 'pulling', doneCount }),
  );
  const result = await context.database.write((session) =>
    applyStagedRecords(session, recoversOrphans),
  );
  await onApplied?.(result);
  if (result.needsFullPull) {
    return true;
  }
  return pushRecords(context, connection, (doneCount, totalCount) =>
    onProgress?.({ phase: 'pushing', doneCount, totalCount }),
  );
}
