import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm/errors';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '../adapters/SqlConnection';
import { migrateDatabase } from './migrate';
import { runInTransaction } from './transaction';

/** The query builder that repositories receive. Valid only inside `read` or `write`. */
export type Session = SqliteRemoteDatabase;

type Operation<Result> = (session: Session) => Promise<Result>;

/**
 * One connection behind a mutex: without it, one caller's rollback would undo another's insert.
 * The mutex is not reentrant, so an operation must not call `read` or `write`.
 */
export type Database = {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Resolves after the transaction is committed to disk. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
};

export async function openNotebookDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execute('pragma journal_mode = wal', []);
  await connection.execute('pragma synchronous = full', []);
  await connection.execute('pragma foreign_keys = on', []);
  await migrateDatabase(connection);

  const mutex = new Mutex();
  const session = drizzle(async (sql, parameters, method) => {
    const rows = await connection.execute(sql, parameters);
    // For `get`, the driver expects the row itself, and undefined when there is none.
    return { rows: method === 'get' ? rows[0]! : rows };
  });

  async function runOperation<Result>(operation: Operation<Result>): Promise<Result> {
    try {
      return await operation(session);
    } catch (error) {
      // The wrapper's message lists the bound parameters, which hold the student's content.
      throw error instanceof DrizzleQueryError ? error.cause : error;
    }
  }

  return {
    read: (operation) => mutex.runExclusive(() => runOperation(operation)),
    write: (operation) =>
      mutex.runExclusive(() => runInTransaction(connection, () => runOperation(operation))),
  };
}
