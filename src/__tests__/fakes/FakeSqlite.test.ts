import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';

async function createDatabase() {
  const { sqlite, openDatabase } = createFakeAdapters();
  const app = await openDatabase();
  await app.execute('CREATE TABLE notes (body TEXT UNIQUE)', []);
  return { sqlite, app, observer: sqlite.openTestConnection() };
}

it('returns rows as arrays', async () => {
  const { app } = await createDatabase();

  const rows = await app.execute('INSERT INTO notes VALUES (?) RETURNING body, rowid', [null]);

  expect(rows).toStrictEqual([[null, 1]]);
});

it('rejects a constraint violation in a statement that returns rows', async () => {
  const { app } = await createDatabase();
  await app.execute("INSERT INTO notes VALUES ('a')", []);

  await expect(app.execute("INSERT INTO notes VALUES ('a') RETURNING body", [])).rejects.toThrow(
    'UNIQUE',
  );
});

it('loses only the open transaction when the app is killed', async () => {
  const { sqlite, app, observer } = await createDatabase();
  await app.execute("INSERT INTO notes VALUES ('committed')", []);
  await app.execute('BEGIN', []);
  await app.execute("INSERT INTO notes VALUES ('open')", []);
  const rows = observer.execute('SELECT body FROM notes', []);

  sqlite.killApp();

  expect(await rows).toEqual([['committed']]);
});

it('fails only the chosen write', async () => {
  const { sqlite, app } = await createDatabase();
  sqlite.failNthWrite(2);

  await Promise.allSettled(
    ['a', 'b', 'c'].map((body) => app.execute('INSERT INTO notes VALUES (?)', [body])),
  );

  expect(await app.execute('SELECT body FROM notes', [])).toEqual([['a'], ['c']]);
});
