import { openNotebookDatabase } from '../src/db/database';
import { createFakeAdapters } from './fakes/createFakeAdapters';

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Returns a `ServiceContext` on a migrated database, with the fakes' own controls exposed. */
export async function createTestContext(adapters = createFakeAdapters()) {
  const database = await openNotebookDatabase(adapters.sqlite.openTestConnection());
  return { database, adapters };
}
