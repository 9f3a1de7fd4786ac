import type { SqlConnection } from '../adapters/SqlConnection';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin immediate', []);
  try {
    const result = await operation();
    await connection.execute('commit', []);
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and this statement fails.
    await connection.execute('rollback', []).catch(() => undefined);
    throw error;
  }
}
