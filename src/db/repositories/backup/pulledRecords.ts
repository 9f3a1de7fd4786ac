import { and, eq, isNull, sql } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import type { ClassEntry, RecordsByType, RecordType } from '../../../types/records';
import { isBlock } from '../../../utils/backup/versions';
import { getFileIds } from '../../../utils/blockContent';
import type { Session } from '../../database';
import { classEntries, tombstones } from '../../schema/records';
import { RECORD_TABLES } from '../recordQueries';
import { storeRecord } from '../records';
import { matchIds, toJsonRows } from './jsonRows';

/** Does what `storeRecord` does for each record, and inserts the plain new ones in bulk. */
export async function storeRecords<Type extends RecordType>(
  session: Session,
  type: Type,
  records: RecordsByType[Type][],
): Promise<void> {
  const table = RECORD_TABLES[type];
  const ids = records.map(({ id }) => id);
  const existingRows = [
    ...(await session.select({ id: table.id }).from(table).where(matchIds(table.id, ids))),
    ...(await session.select().from(tombstones).where(matchIds(tombstones.id, ids))),
  ];
  const existingIds = new Set(existingRows.map(({ id }) => id));

  const newRecords: RecordsByType[Type][] = [];
  for (const record of records) {
    if (existingIds.has(record.id) || !canInsertInBulk(record)) {
      await storeRecord(session, type, record);
    } else {
      newRecords.push(record);
    }
  }

  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([, column]) => sql.identifier(column.name));
  const values = columns.map(([field]) => sql`value ->> ${field}`);
  await session.run(sql`
    insert into ${table} (${sql.join(columnNames, sql`, `)})
    select ${sql.join(values, sql`, `)} from ${toJsonRows(newRecords)}`);
}

/** Deletes and files need rows in other tables, and SQLite can round a fraction in JSON. */
function canInsertInBulk(record: RecordsByType[RecordType]): boolean {
  return (
    record.deletedAt === null &&
    (!isBlock(record) ||
      (getFileIds(record.content).length === 0 && Number.isInteger(record.position)))
  );
}

export async function hasTombstone(session: Session, id: string): Promise<boolean> {
  return (await session.$count(tombstones, eq(tombstones.id, id))) > 0;
}

/**
 * Takes classes out of the unique index on live numbers, so that other classes can take their
 * numbers. The same transaction must then replace or delete each of these rows.
 */
export async function releaseClassNumbers(session: Session, classIds: string[]): Promise<void> {
  await session
    .update(classEntries)
    .set({ deletedAt: 0 })
    .where(matchIds(classEntries.id, classIds));
}

export function listLiveClasses(session: Session, folderId: string): Promise<ClassEntry[]> {
  return session
    .select()
    .from(classEntries)
    .where(and(eq(classEntries.folderId, folderId), isNull(classEntries.deletedAt)));
}
