import { createTestContext } from '../../../test/createTestContext';
import { createTestClass, createTestFolder } from '../../../test/factories';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { FakeSqlite } from '../../../test/fakes/FakeSqlite';
import { openNotebookDatabase } from '../../db/database';
import { listFolderSummaries } from '../../db/repositories/folders';
import { createRecord, getRecord, updateRecord } from '../../db/repositories/records';
import { editFolder } from '../../services/folders';
import { openNotebook } from '../../services/startup';

afterEach(() => jest.restoreAllMocks());

describe('transactions', () => {
  it('keeps one caller’s insert when a concurrent caller rolls back', async () => {
    const context = await createTestContext();

    await Promise.allSettled([
      context.database.write(() => Promise.reject(new Error('rollback'))),
      createTestFolder(context, { name: 'History' }),
    ]);

    expect(await context.database.read(listFolderSummaries)).toMatchObject([{ name: 'History' }]);
  });

  it('leaves bound parameters out of an error', async () => {
    const context = await createTestContext();
    const fields = { folderId: 'unknown', number: 1, date: '2027-01-11', title: 'Private title' };

    const error = await context.database
      .write((session) => createRecord(session, 'classEntry', fields))
      .catch(String);

    expect(error).toContain('FOREIGN KEY');
    expect(error).not.toContain('Private title');
  });

  it('commits with synchronous = full', async () => {
    const connection = new FakeSqlite().openTestConnection();

    await openNotebookDatabase(connection);

    expect(await connection.execute('pragma synchronous', [])).toEqual([[2]]);
  });
});

describe('opening', () => {
  it('refuses a database from a newer release and leaves its version', async () => {
    const connection = new FakeSqlite().openTestConnection();
    await connection.execute('pragma user_version = 999', []);

    await expect(openNotebookDatabase(connection)).rejects.toThrow('got 999');

    expect(await connection.execute('pragma user_version', [])).toEqual([[999]]);
  });

  it('clears a PIN that the keychain kept from an earlier install', async () => {
    const adapters = createFakeAdapters();
    await adapters.secureStorage.setItem('teacherPin', 'hash');

    await openNotebook(adapters);

    expect(await adapters.secureStorage.getItem('teacherPin')).toBeNull();
  });

  it('keeps the PIN on later launches', async () => {
    const adapters = createFakeAdapters();
    await openNotebook(adapters);
    await adapters.secureStorage.setItem('teacherPin', 'hash');

    await openNotebook(adapters);

    expect(await adapters.secureStorage.getItem('teacherPin')).toBe('hash');
  });
});

describe('the write path', () => {
  it('increases updatedAt when the clock was set back', async () => {
    const context = await createTestContext();
    const folder = await createTestFolder(context);
    jest.spyOn(Date, 'now').mockReturnValue(folder.updatedAt - 3_600_000);

    const input = { name: 'Algebra', color: 'blue' } as const;
    const editedFolder = await editFolder(context, { folderId: folder.id, input });

    expect(editedFolder.updatedAt).toBe(folder.updatedAt + 1);
  });

  it('touches nothing when no field changes', async () => {
    const context = await createTestContext();
    const classEntry = await createTestClass(context, { title: 'Fractions' });

    const storedClass = await context.database.write(async (session) => {
      await updateRecord(session, 'classEntry', classEntry, { title: 'Fractions' });
      return getRecord(session, 'classEntry', classEntry.id);
    });

    expect(storedClass).toEqual(classEntry);
  });
});
