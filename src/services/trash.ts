import { addDays } from 'date-fns/addDays';

import { DELETED_RETENTION_DAYS } from '../config/limits';
import type { Session } from '../db/database';
import { listExpiredDeletions } from '../db/repositories/hierarchy';
import {
  getTrashedContentBytes,
  listDeletedRecords,
  listReclaimableFiles,
} from '../db/repositories/trash';
import type { Trash, TrashEntry } from '../types/trash';
import type { ServiceContext } from './ServiceContext';

export async function loadTrash(context: ServiceContext): Promise<Trash> {
  return {
    entries: await context.database.read(listTrashEntries),
    reclaimableBytes: await getReclaimableBytes(context),
  };
}

async function listTrashEntries(session: Session): Promise<TrashEntry[]> {
  const records = await listDeletedRecords(session);
  const expiringRecords = await listExpiredDeletions(session, Number.MAX_SAFE_INTEGER);
  const expiringIds = new Set(expiringRecords.map(({ id }) => id));
  const expiryTimes = new Map<string | null, number>(
    records
      .filter(({ id }) => expiringIds.has(id))
      .map(({ id, seenAt }) => [id, addDays(seenAt, DELETED_RETENTION_DAYS).getTime()]),
  );

  return records.map((record) => {
    // The purge of a class or folder takes its descendants with it.
    const ownAndAncestorIds = [record.id, record.classId, record.folderId];
    const expiresAt = Math.min(...ownAndAncestorIds.map((id) => expiryTimes.get(id) ?? Infinity));
    return { ...record, expiresAt: expiresAt === Infinity ? null : expiresAt };
  });
}

/** Measures files on disk, because a restored file may not be downloaded yet. */
async function getReclaimableBytes({ database, adapters }: ServiceContext): Promise<number> {
  const files = await database.read(listReclaimableFiles);
  const paths = files.flatMap(({ localPath, thumbnailPath }) => [localPath, thumbnailPath]);
  let sizeBytes = await database.read(getTrashedContentBytes);
  for (const path of paths.filter((path) => path !== null)) {
    sizeBytes += (await adapters.fileStorage.getSizeBytes(path)) ?? 0;
  }
  return sizeBytes;
}
