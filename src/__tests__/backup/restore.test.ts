import { randomBytes, randomUUID } from 'node:crypto';

import { createTestItem } from '../../../test/agendaFactories';
import {
  createDevice,
  createNote,
  deleteOne,
  editNote,
  EMAIL,
  readNotebook,
  readNoteTexts,
  signInDevice,
  storeVideo,
  syncDevice,
  syncInOrder,
} from '../../../test/backupDevices';
import { createSyncedDevices } from '../../../test/backupFixtures';
import { createErrorResponse } from '../../../test/backupServer/http';
import type { InMemoryBackupServer } from '../../../test/backupServer/InMemoryBackupServer';
import { createTestBlock, createTestClass } from '../../../test/factories';
import { searchNotebook } from '../../db/repositories/search';
import { loadBackupSummary } from '../../services/backup/summary';
import { editFolder } from '../../services/folders';
import type { ServiceContext } from '../../services/ServiceContext';

const readSummary = ({ database }: ServiceContext) => database.read(loadBackupSummary);

async function restoreOnNewPhone(server: InMemoryBackupServer, email = EMAIL) {
  const newPhone = await createDevice(server, email);
  await syncDevice(newPhone, { recoversOrphans: true });
  return newPhone;
}

/** Replaces fields of a stored record, as another version of the app could. */
function overwriteRecord(server: InMemoryBackupServer, id: string, fields: object, data = {}) {
  const notebook = server.getNotebook(EMAIL);
  const record = JSON.parse(JSON.stringify(notebook.records.get(id)));
  notebook.store({
    ...record,
    ...fields,
    writeId: randomUUID(),
    data: { ...record.data, ...data },
  });
}

afterEach(() => jest.useRealTimers());

describe('restore', () => {
  it('brings every record and file to a new phone', async () => {
    const { server, phone, classEntry, target } = await createSyncedDevices();
    await createTestBlock(phone, target, await storeVideo(phone, randomBytes(5000)));
    await createNote(phone, target, '3 &lt; 5 "quoted" \\ 😀 fracción');
    await createTestItem(phone, { folderId: classEntry.folderId, classId: classEntry.id });
    await syncDevice(phone);

    const newPhone = await restoreOnNewPhone(server);

    expect(await readNotebook(newPhone)).toEqual(await readNotebook(phone));
    expect(await readSummary(newPhone)).toMatchObject({ pendingCount: 0, remoteFileCount: 0 });
  });

  it('makes restored notes searchable, and forgets the text that an edit replaced', async () => {
    const { phone, tablet, note } = await createSyncedDevices();
    const countMatches = async (query: string) =>
      (await tablet.database.read((session) => searchNotebook(session, { query, folderId: null })))
        .totalCount;
    expect(await countMatches('original')).toBe(1);

    await editNote(phone, note.id, 'fracción');
    await syncInOrder(phone, tablet);

    expect([await countMatches('original'), await countMatches('fraccion')]).toEqual([0, 1]);
  });

  it('keeps and uploads again every record and file when the server was reset', async () => {
    const { server, phone, target } = await createSyncedDevices();
    await createTestBlock(phone, target, await storeVideo(phone, randomBytes(5000)));
    await syncDevice(phone);
    const notebook = await readNotebook(phone);
    server.resetNotebook(EMAIL);

    await syncDevice(phone, { recoversOrphans: true });

    expect(await readNotebook(phone)).toEqual(notebook);
    expect(await readNotebook(await restoreOnNewPhone(server))).toEqual(notebook);
  });

  it('uploads the writes that a restore from a dump lost, without a conflict', async () => {
    const { server, phone, note } = await createSyncedDevices();
    const rollBack = server.getNotebook(EMAIL).createDump();
    await editNote(phone, note.id, 'after the dump');
    await syncDevice(phone);
    rollBack();

    await syncDevice(phone);

    const texts = await readNoteTexts(await restoreOnNewPhone(server));
    expect(texts).toEqual({ live: ['after the dump'], copies: [] });
  });

  it('brings nothing back that was deleted or renamed after the backup', async () => {
    const { phone, classEntry, note } = await createSyncedDevices();
    const { folderId } = classEntry;
    const otherClass = await createTestClass(phone, { folderId, number: 2 });
    const item = await createTestItem(phone, { folderId });
    await syncDevice(phone);
    await deleteOne(phone, 'classEntry', otherClass.id);
    await deleteOne(phone, 'block', note.id);
    await deleteOne(phone, 'agendaItem', item.id);
    await editFolder(phone, { folderId, input: { name: 'Algebra', color: 'blue' } });
    const notebook = await readNotebook(phone);

    await syncDevice(phone, { recoversOrphans: true });

    expect(await readNotebook(phone)).toEqual(notebook);
  });

  it('keeps, once, an edit made after the clock was set back', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-11T10:00:00Z') });
    const { server, phone, note } = await createSyncedDevices();
    await editNote(phone, note.id, 'first');
    await syncDevice(phone);
    jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));
    await editNote(phone, note.id, 'second');

    await syncDevice(phone, { recoversOrphans: true });
    await syncDevice(phone, { recoversOrphans: true });

    const expectedTexts = { live: ['second'], copies: [] };
    expect(await readNoteTexts(phone)).toEqual(expectedTexts);
    expect(await readNoteTexts(await restoreOnNewPhone(server))).toEqual(expectedTexts);
  });

  it('applies nothing before the last page, and resumes at the page that failed', async () => {
    const { server, phone } = await createSyncedDevices();
    const newPhone = await createDevice(server);
    server.limits.pageSize = 1;
    server.faults.push({ route: /^GET .backup.changes/, skipCount: 2, count: 1, drop: 'request' });
    await expect(syncDevice(newPhone)).rejects.toThrow('no response');
    expect((await readNotebook(newPhone)).folders).toEqual([]);
    server.requestLog.length = 0;

    await syncDevice(newPhone);

    expect(server.requestLog).toEqual(['GET /backup/changes']);
    expect(await readNotebook(newPhone)).toEqual(await readNotebook(phone));
  });

  it('uploads the whole notebook to a different account', async () => {
    const { server, phone, target } = await createSyncedDevices();
    await createTestBlock(phone, target, await storeVideo(phone, randomBytes(5000)));
    await syncDevice(phone);
    const otherEmail = 'other@example.com';

    await signInDevice(phone, otherEmail, async () => server.codes.get(otherEmail) ?? '');
    await syncDevice(phone);

    const newPhone = await restoreOnNewPhone(server, otherEmail);
    expect(await readNotebook(newPhone)).toEqual(await readNotebook(phone));
  });
});

describe('received records', () => {
  it('sanitizes HTML and derives the plain text from it', async () => {
    const { server, tablet, note } = await createSyncedDevices();
    const html = '<b onclick="run()">Hi</b><script>run()</script><img src="x">';
    overwriteRecord(server, note.id, {}, { content: { kind: 'text', html, plain: 'other' } });

    await syncDevice(tablet);

    expect((await readNotebook(tablet)).blocks[0]?.content).toEqual({
      kind: 'text',
      html: '<div><b>Hi</b></div>',
      plain: 'Hi',
    });
  });

  it.each([
    ['an unknown section', { section: 'attic' }],
    [
      'a file id that is not a UUID',
      {
        content: { kind: 'photo', fileId: '../x', width: 1, height: 1, caption: null },
        files: [{ id: '../x', mime: 'image/jpeg', sizeBytes: 1 }],
      },
    ],
  ])('does not apply a block with %s', async (_name, data) => {
    const { server, tablet, note } = await createSyncedDevices();
    overwriteRecord(server, note.id, {}, data);

    await syncDevice(tablet);

    expect((await readNotebook(tablet)).blocks).toEqual([note]);
    expect(await readSummary(tablet)).toMatchObject({ unappliedCount: 1 });
  });

  it('neither drops nor overwrites a record with a newer schemaVersion', async () => {
    const { server, tablet, note } = await createSyncedDevices();
    overwriteRecord(server, note.id, { schemaVersion: 2 });
    await editNote(tablet, note.id, 'edited');

    await syncInOrder(tablet, tablet);

    expect(server.getNotebook(EMAIL).records.get(note.id)?.schemaVersion).toBe(2);
    expect((await readNoteTexts(tablet)).live).toEqual(['edited']);
    expect(await readSummary(tablet)).toMatchObject({ unsupportedCount: 1, pendingCount: 1 });
  });

  it('holds a block until its class arrives', async () => {
    const { server, phone, tablet, classEntry } = await createSyncedDevices();
    const newClass = await createTestClass(phone, { folderId: classEntry.folderId, number: 2 });
    await createNote(phone, { classId: newClass.id, section: 'general' }, 'early');
    server.refusedIds.add(newClass.id);
    await syncInOrder(phone, tablet);
    expect((await readNoteTexts(tablet)).live).toEqual(['original']);

    await syncDevice(tablet, { recoversOrphans: true });

    expect((await readNoteTexts(tablet)).live).toEqual(['early', 'original']);
  });
});

describe('push', () => {
  it('takes two requests for one edit', async () => {
    const { server, phone, note } = await createSyncedDevices();
    await editNote(phone, note.id, 'edited');
    server.requestLog.length = 0;

    await syncDevice(phone);

    expect(server.requestLog).toEqual(['GET /backup/changes', 'POST /backup/changes']);
  });

  it('fails only the refused record, and sends it again after an edit', async () => {
    const { server, phone, tablet, note, target } = await createSyncedDevices();
    await editNote(phone, note.id, 'refused');
    await createNote(phone, target, 'accepted');
    server.refusedIds.add(note.id);
    await syncInOrder(phone, tablet);
    expect((await readNoteTexts(tablet)).live).toEqual(['accepted', 'original']);
    expect((await readSummary(phone)).waitingRecords).toMatchObject([
      { id: note.id, refusalReason: 'refused', folderName: 'Maths', classNumber: 1 },
    ]);

    server.refusedIds.clear();
    await editNote(phone, note.id, 'corrected');
    await syncDevice(phone);

    expect(await readSummary(phone)).toMatchObject({ pendingCount: 0, waitingRecords: [] });
  });

  it('halves a batch after a 413 until the record that is too large is alone', async () => {
    const { server, phone, target } = await createSyncedDevices();
    await createNote(phone, target, 'too large');
    await createNote(phone, target, 'small');
    const response = createErrorResponse(413, 'request_too_large');
    server.faults.push({ route: /^POST .backup.changes/, count: 2, response });

    await syncDevice(phone);

    expect(await readSummary(phone)).toMatchObject({
      pendingCount: 1,
      waitingRecords: [{ refusalReason: 'too_large' }],
    });
  });
});
