import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import sqliteUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm';

import type { SqlValue } from '../../src/adapters/SqlConnection';

export type SqlRequest = { sql: string; parameters: SqlValue[] };
export type SqlResponse = { rows: SqlValue[][] } | { errorMessage: string };

const LOCK_TIMEOUT_MS = 10_000;

// Expo compiles `import.meta` to this global, and defines it on the page but not in workers.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });

// The storage pool admits one worker. After a reload, the previous one takes a moment to exit.
function acquireLockUntilExit(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('pauta-database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new Error('The preview database is open in another tab')));
  });
}

async function openDatabase(): Promise<Database> {
  await acquireLockUntilExit();
  // The package's types omit the Emscripten options that its loader accepts.
  const initialize: (options: { locateFile: () => string }) => ReturnType<typeof initializeSqlite> =
    initializeSqlite;
  const sqlite = await initialize({ locateFile: () => sqliteUrl });
  const pool = await sqlite.installOpfsSAHPoolVfs({ name: 'pauta' });
  return new pool.OpfsSAHPoolDb('/pauta.db');
}

const databasePromise = openDatabase();

async function executeRequest({ sql, parameters }: SqlRequest): Promise<SqlResponse> {
  try {
    const database = await databasePromise;
    const rows = database.exec({ sql, bind: parameters, returnValue: 'resultRows' });
    return { rows: rows as SqlValue[][] };
  } catch (error) {
    return { errorMessage: String(error) };
  }
}

self.onmessage = async (event: MessageEvent<SqlRequest>) => {
  self.postMessage(await executeRequest(event.data));
};
