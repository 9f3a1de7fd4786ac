import type { Session } from './database';

/**
 * Builds a query once for each database. Building a small query costs Drizzle more than running
 * it costs SQLite, which adds up in an autosave, a purge and a restore.
 */
export function definePreparedQuery<Query>(
  buildQuery: (session: Session) => { prepare(): Query },
): (session: Session) => Query {
  const queries = new WeakMap<Session, Query>();
  return (session) => {
    const query = queries.get(session) ?? buildQuery(session).prepare();
    queries.set(session, query);
    return query;
  };
}
