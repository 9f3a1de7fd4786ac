import { stageRecords } from '../../db/repositories/backup/stagedRecords';
import type { Connection } from '../../lib/backupApi/jsonClient';
import { getChanges } from '../../lib/backupApi/recordRequests';
import type { ServiceContext } from '../ServiceContext';
import { storedCursor } from './serverState';

/** Stages each page together with its cursor, so that an interrupted pull resumes. */
export async function pullChanges(
  { database }: ServiceContext,
  connection: Connection,
  onProgress: (recordCount: number) => void,
): Promise<void> {
  let cursor = (await database.read(storedCursor.get)) ?? '';
  let recordCount = 0;
  let hasMore = true;
  while (hasMore) {
    const page = await getChanges(connection, cursor);
    if (page.cursor !== cursor) {
      await database.write(async (session) => {
        await stageRecords(session, page.records);
        await storedCursor.set(session, page.cursor);
      });
    }
    ({ cursor, hasMore } = page);
    recordCount += page.records.length;
    onProgress(recordCount);
  }
}
