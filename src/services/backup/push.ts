import { listPendingRecords, storeRefusal } from '../../db/repositories/backup/pendingRecords';
import { getFailureReason, hasStatus } from '../../lib/backupApi/errors';
import type { Connection } from '../../lib/backupApi/jsonClient';
import { postChanges } from '../../lib/backupApi/recordRequests';
import type { PendingRecord } from '../../types/backup';
import { selectPushableRecords, splitIntoBatches } from '../../utils/backup/batches';
import type { ServiceContext } from '../ServiceContext';
import { storedCursor } from './serverState';
import { prepareWrites, storeWriteResults } from './writes';

export async function listPushableRecords({ database }: ServiceContext): Promise<PendingRecord[]> {
  return selectPushableRecords(await database.read((session) => listPendingRecords(session)));
}

/** Sends the pending records that wait for no file. Returns whether a pull must follow. */
export async function pushRecords(
  context: ServiceContext,
  connection: Connection,
  onProgress: (sentCount: number, totalCount: number) => void,
): Promise<boolean> {
  const records = await listPushableRecords(context);
  let needsPull = false;
  let sentCount = 0;
  for (const batch of splitIntoBatches(records)) {
    onProgress(sentCount, records.length);
    needsPull = (await pushBatch(context, connection, batch)) || needsPull;
    sentCount += batch.length;
  }
  return needsPull;
}

async function pushBatch(
  context: ServiceContext,
  connection: Connection,
  batch: PendingRecord[],
): Promise<boolean> {
  const { database } = context;
  const writes = await database.write((session) => prepareWrites(session, batch));
  try {
    const { results, cursor } = await postChanges(connection, {
      records: writes.map(({ payload }) => payload),
      cursor: (await database.read(storedCursor.get)) ?? '',
    });
    return await database.write(async (session) => {
      if (cursor !== null) {
        await storedCursor.set(session, cursor);
      }
      return (await storeWriteResults(session, writes, results)) || cursor === null;
    });
  } catch (error) {
    if (!hasStatus(error, 413)) {
      throw error;
    }
    if (batch.length > 1) {
      // Halving finds the record that is too large, and fits a proxy with a lower limit.
      const middle = Math.ceil(batch.length / 2);
      const needsPull = await pushBatch(context, connection, batch.slice(0, middle));
      return (await pushBatch(context, connection, batch.slice(middle))) || needsPull;
    }
    const reason = getFailureReason(error);
    for (const { id, writeId } of writes.map(({ version }) => version)) {
      await database.write((session) => storeRefusal(session, { id, writeId, reason }));
    }
    return false;
  }
}
