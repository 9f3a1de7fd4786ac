import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../SqlConnection';

const DATABASE_NAME = 'pauta.db';
const MAX_CACHED_STATEMENT_COUNT = 100;

export async function openNativeDatabase(): Promise<SqlConnection> {
  // By default expo-sqlite finalizes every statement on close, FTS5's internal ones included,
  // and FTS5 then frees them a second time.
  const database = await openDatabaseAsync(DATABASE_NAME, {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  // Preparing a write also compiles its triggers. The least recently used statement is first.
  const cachedStatements = new Map<string, SQLiteStatement>();

  async function cacheStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    cachedStatements.set(sql, statement);
    const [oldestEntry] = cachedStatements;
    if (oldestEntry && cachedStatements.size > MAX_CACHED_STATEMENT_COUNT) {
      cachedStatements.delete(oldestEntry[0]);
      await oldestEntry[1].finalizeAsync();
    }
  }

  async function executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const statement = cachedStatements.get(sql) ?? (await database.prepareAsync(sql));
    cachedStatements.delete(sql);
    let rows: SqlValue[][];
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      rows = await result.getAllAsync();
    } catch (error) {
      // Finalizing a failed statement rejects too, which would hide the original error.
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
    await cacheStatement(sql, statement);
    return rows;
  }

  return { execute: executeStatement };
}
