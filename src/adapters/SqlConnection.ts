export type SqlValue = string | number | null;

/** One open SQLite connection. Callers serialize their access to it. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays, in column order. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
