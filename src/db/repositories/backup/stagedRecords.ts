import { count, eq, gt, sql } from 'drizzle-orm/sql';

import { SCHEMA_VERSION } from '../../../config/backup';
import type { BackupSummary } from '../../../types/backup';
import type { RecordType } from '../../../types/records';
import type { Session } from '../../database';
import { stagedRecords } from '../../schema/backup';
import { matchIds, toJsonRows } from './jsonRows';

type Payload = { id: string; type: string; schemaVersion: number };

/** A later version of a record replaces the staged one. */
export async function stageRecords(session: Session, payloads: Payload[]): Promise<void> {
  await session.run(sql`
    insert or replace into ${stagedRecords} (id, type, schema_version, size_bytes, payload)
    select value ->> 'id', value ->> 'type', value ->> 'schemaVersion', length(value), value
    from ${toJsonRows(payloads)}`);
}

export function listStagedRecords(
  session: Session,
  type: RecordType,
): Promise<{ id: string; sizeBytes: number }[]> {
  return session
    .select({ id: stagedRecords.id, sizeBytes: stagedRecords.sizeBytes })
    .from(stagedRecords)
    .where(eq(stagedRecords.type, type));
}

export async function loadStagedPayloads(session: Session, ids: string[]): Promise<unknown[]> {
  const rows = await session
    .select({ payload: stagedRecords.payload })
    .from(stagedRecords)
    .where(matchIds(stagedRecords.id, ids));
  return rows.map(({ payload }) => payload);
}

export async function isRecordStaged(session: Session, id: string): Promise<boolean> {
  return (await session.$count(stagedRecords, eq(stagedRecords.id, id))) > 0;
}

export async function deleteStagedRecords(session: Session, ids: string[]): Promise<void> {
  await session.delete(stagedRecords).where(matchIds(stagedRecords.id, ids));
}

export async function countStagedRecords(
  session: Session,
): Promise<Pick<BackupSummary, 'unsupportedCount' | 'unappliedCount'>> {
  const [{ totalCount, unsupportedCount } = { totalCount: 0, unsupportedCount: 0 }] = await session
    .select({
      totalCount: count(),
      unsupportedCount: sql<number>`total(${gt(stagedRecords.schemaVersion, SCHEMA_VERSION)})`,
    })
    .from(stagedRecords);
  return { unsupportedCount, unappliedCount: totalCount - unsupportedCount };
}
