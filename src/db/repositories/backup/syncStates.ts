import { sql } from 'drizzle-orm/sql';

import type { LocalRecord, RecordVersion, SyncState } from '../../../types/backup';
import { RECORD_TYPES, type RecordsByType, type RecordType } from '../../../types/records';
import { createSyncState } from '../../../utils/backup/versions';
import type { Session } from '../../database';
import { refusedWrites, stagedRecords, syncStates } from '../../schema/backup';
import { mediaFiles, pendingRecords } from '../../schema/device';
import { tombstones } from '../../schema/records';
import { RECORD_TABLES } from '../recordQueries';
import { matchIds, toJsonRows } from './jsonRows';

/** Returns a lookup for the records with `ids`, whether they exist, were purged or are unknown. */
export async function loadLocalRecords(
  session: Session,
  type: RecordType,
  ids: string[],
): Promise<(id: string) => LocalRecord> {
  const table = RECORD_TABLES[type];
  const records = await session.select().from(table).where(matchIds(table.id, ids));
  const versionsById = indexById<RecordVersion>([
    ...(records as RecordsByType[RecordType][]),
    ...(await session.select().from(tombstones).where(matchIds(tombstones.id, ids))),
  ]);
  const statesById = indexById(
    await session.select().from(syncStates).where(matchIds(syncStates.id, ids)),
  );
  const pendingById = indexById(
    await session.select().from(pendingRecords).where(matchIds(pendingRecords.id, ids)),
  );
  return (id) => ({
    version: versionsById.get(id) ?? null,
    isPending: pendingById.has(id),
    syncState: statesById.get(id) ?? createSyncState(id),
  });
}

export async function storeSyncStates(session: Session, states: SyncState[]): Promise<void> {
  await session.run(sql`
    insert or replace into ${syncStates} (id, revision, base_content_version, known_writes)
    select value ->> 'id', value ->> 'revision', value ->> 'baseContentVersion',
      value -> 'knownWrites'
    from ${toJsonRows(states)}`);
}

/**
 * Assumes that the server has nothing, and marks every record and file for upload. `knownWrites`
 * stay, so that an older version on a rolled-back server is recognized and causes no conflict.
 */
export async function forgetServerState(session: Session): Promise<void> {
  await session.update(syncStates).set({ revision: 0, baseContentVersion: null });
  await session.delete(stagedRecords);
  await session.delete(refusedWrites);
  await session.update(mediaFiles).set({ uploadState: 'local', remoteId: null });
  for (const type of RECORD_TYPES) {
    await session.run(sql`
      insert or ignore into ${pendingRecords} (id, type)
      select id, ${type} from ${RECORD_TABLES[type]}`);
  }
  await session.run(sql`
    insert or ignore into ${pendingRecords} (id, type) select id, type from ${tombstones}`);
}

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
