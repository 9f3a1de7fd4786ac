import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../SqlConnection';

const DATABASE_NAME = 'pauta.db';

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  let rows: SqlValue[][];
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    rows = await result.getAllAsync();
  } catch (error) {
    // Finalizing a failed statement rejects too, which would hide the original error.
    await Promise.allSettled([statement.finalizeAsync()]);
    throw error;
  }
  await statement.finalizeAsync();
  return rows;
}

export async function openNativeDatabase(): Promise<SqlConnection> {
  // By default expo-sqlite finalizes every statement on close, FTS5's internal ones included,
  // and FTS5 then frees them a second time.
  const database = await openDatabaseAsync(DATABASE_NAME, {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return { execute: (sql, parameters) => executeStatement(database, sql, parameters) };
}
