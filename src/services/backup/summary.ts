import type { Session } from '../../db/database';
import { listQueuedBlocks, measureRemoteFiles } from '../../db/repositories/backup/files';
import {
  countPendingRecords,
  listPendingRecords,
} from '../../db/repositories/backup/pendingRecords';
import { countStagedRecords } from '../../db/repositories/backup/stagedRecords';
import { listConflictCopyIds, listPendingLabels } from '../../db/repositories/backup/summary';
import { defineDeviceValue } from '../../db/repositories/deviceValues';
import type { BackupSummary } from '../../types/backup';
import type { ServiceContext } from '../ServiceContext';

const announcedConflictIds = defineDeviceValue<string[]>('announcedConflictIds');

export async function loadBackupSummary(session: Session): Promise<BackupSummary> {
  const pendingRecords = await listPendingRecords(session);
  const reasonsById = new Map(
    pendingRecords.flatMap(({ id, refusalReason }) => (refusalReason ? [[id, refusalReason]] : [])),
  );
  const queuedIds = (await listQueuedBlocks(session)).map(({ blockId }) => blockId);
  const labels = await listPendingLabels(session, [...reasonsById.keys(), ...queuedIds]);
  return {
    ...(await measureRemoteFiles(session)),
    ...(await countStagedRecords(session)),
    pendingCount: pendingRecords.length,
    waitingRecords: labels.map((label) => ({
      ...label,
      refusalReason: reasonsById.get(label.id) ?? null,
    })),
    conflictCopyCount: (await listConflictCopyIds(session)).length,
  };
}

export async function isBackupComplete({ database }: ServiceContext): Promise<boolean> {
  return (await database.read(countPendingRecords)) === 0;
}

/** Counts the conflict copies that the student has not been told about, whichever device made them. */
export async function countNewConflicts(session: Session): Promise<number> {
  const announcedIds = (await announcedConflictIds.get(session)) ?? [];
  return (await listConflictCopyIds(session)).filter((id) => !announcedIds.includes(id)).length;
}

export function acknowledgeConflicts({ database }: ServiceContext): Promise<void> {
  return database.write(async (session) =>
    announcedConflictIds.set(session, await listConflictCopyIds(session)),
  );
}
