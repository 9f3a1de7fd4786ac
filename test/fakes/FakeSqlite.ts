import Libsql from 'libsql';

import type { SqlConnection, SqlValue } from '../../src/adapters/SqlConnection';

const WRITE_STATEMENT = /^\s*(insert|update|delete|replace|create|alter|drop)\b/i;

/** A real SQLite database that outlives the app's connections and can simulate a full disk. */
export class FakeSqlite {
  private readonly database: Libsql.Database;
  /** Prepared once each, as the phone's adapter does. */
  private readonly statements = new Map<string, Libsql.Statement>();
  private appConnection: SqlConnection | null = null;
  private readonly killedConnections = new Set<SqlConnection>();
  private transaction: { owner: SqlConnection; waiters: (() => void)[] } | null = null;
  private shouldFailWrite = () => false;

  constructor(path = ':memory:') {
    this.database = new Libsql(path);
  }

  /** Opens a connection for the test's own queries. `killApp` leaves it open. */
  openTestConnection(): SqlConnection {
    const connection: SqlConnection = {
      execute: (sql, parameters) => this.execute(connection, sql, parameters),
    };
    return connection;
  }

  openAppConnection(): SqlConnection {
    this.appConnection = this.openTestConnection();
    return this.appConnection;
  }

  /** Rolls back the app's open transaction. Its later statements never run and never settle. */
  killApp() {
    if (!this.appConnection) return;
    this.killedConnections.add(this.appConnection);
    if (this.transaction?.owner === this.appConnection) {
      this.database.exec('ROLLBACK');
      this.endTransaction();
    }
  }

  failAllWrites() {
    this.shouldFailWrite = () => true;
  }

  /** Fails one write statement. A `writeNumber` of 1 is the next one. */
  failNthWrite(writeNumber: number) {
    let writeCount = 0;
    this.shouldFailWrite = () => ++writeCount === writeNumber;
  }

  allowWrites() {
    this.shouldFailWrite = () => false;
  }

  private async execute(connection: SqlConnection, sql: string, parameters: SqlValue[]) {
    // The connections share one handle, so each waits for another's transaction to end.
    while (this.transaction && this.transaction.owner !== connection) {
      const { waiters } = this.transaction;
      await new Promise<void>((resolve) => waiters.push(resolve));
    }
    if (this.killedConnections.has(connection)) return new Promise<never>(() => {});
    if (WRITE_STATEMENT.test(sql) && this.shouldFailWrite()) {
      throw new Error('database or disk is full');
    }
    try {
      return this.runStatement(sql, parameters);
    } finally {
      if (this.database.inTransaction) this.transaction ??= { owner: connection, waiters: [] };
      else this.endTransaction();
    }
  }

  private runStatement(sql: string, parameters: SqlValue[]): SqlValue[][] {
    const statement = this.statements.get(sql) ?? this.database.prepare(sql);
    // A statement that fails is not reused.
    this.statements.delete(sql);
    let rows: SqlValue[][] = [];
    if (statement.columns().length === 0) statement.run(parameters);
    else rows = statement.raw().all(parameters) as SqlValue[][];
    this.statements.set(sql, statement);
    // The native module creates its arrays outside Jest's realm, where strict equality fails.
    return Array.from(rows, (row) => [...row]);
  }

  private endTransaction() {
    this.transaction?.waiters.forEach((resume) => resume());
    this.transaction = null;
  }
}
