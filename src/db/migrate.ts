import type { SqlConnection } from '../adapters/SqlConnection';
import migrations from './migrations/statements.json';
import { runInTransaction } from './transaction';

/** Applies each missing migration in its own transaction, together with `user_version`. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const rows = await connection.execute('pragma user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new RangeError(`user_version must be at most ${migrations.length}, got ${storedVersion}`);
  }

  for (const [offset, statements] of migrations.slice(storedVersion).entries()) {
    await runInTransaction(connection, async () => {
      for (const statement of statements) {
        await connection.execute(statement, []);
      }
      await connection.execute(`pragma user_version = ${storedVersion + offset + 1}`, []);
    });
  }
}
