import { sql, type SQL, type SQLWrapper } from 'drizzle-orm/sql';

// One JSON parameter carries any number of values. SQLite allows at most 32,766 parameters, and
// the query builder's cost grows with their count.

/** A table with one row for each of `values`, in its `value` column. */
export function toJsonRows(values: readonly unknown[]): SQL {
  return sql`json_each(${JSON.stringify(values)})`;
}

export function matchIds(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} in (select value from ${toJsonRows(ids)})`;
}
