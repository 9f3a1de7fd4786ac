import { createTestItem } from '../../../test/agendaFactories';
import {
  createDevice,
  createNote,
  deleteOne,
  editNote,
  EMAIL,
  purgeOne,
  readNotebook,
  readNoteTexts,
  storeVideo,
  syncDevice,
  syncInOrder,
} from '../../../test/backupDevices';
import { createSyncedDevices } from '../../../test/backupFixtures';
import { createTestBlock, createTestClass } from '../../../test/factories';
import { moveBlock } from '../../services/blockOrder';
import { saveBlock } from '../../services/blocks';
import { editClass } from '../../services/classEntries';
import { editFolder } from '../../services/folders';
import { restoreRecord } from '../../services/restoration';
import { STUDENT_ACTOR } from '../../types/records';
import { createTextContent } from '../../utils/richText/createTextContent';

const DROPPED_RESPONSE = { route: /^POST .backup.changes/, drop: 'response', count: 1 } as const;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

const advanceClock = () => jest.advanceTimersByTime(60_000);

describe('two edits of one record', () => {
  it('keeps the newer folder name', async () => {
    const { phone, tablet, classEntry } = await createSyncedDevices();
    const { folderId } = classEntry;
    await editFolder(phone, { folderId, input: { name: 'Older', color: 'blue' } });
    advanceClock();
    await editFolder(tablet, { folderId, input: { name: 'Newer', color: 'blue' } });

    await syncInOrder(tablet, phone);

    expect((await readNotebook(phone)).folders).toMatchObject([{ name: 'Newer' }]);
  });

  it.each(['older', 'newer'])('keeps the replaced text when the %s syncs first', async (first) => {
    const { phone, tablet, note } = await createSyncedDevices();
    await editNote(phone, note.id, 'older');
    advanceClock();
    await editNote(tablet, note.id, 'newer');

    await syncInOrder(...(first === 'older' ? [phone, tablet, phone] : [tablet, phone, tablet]));

    expect(await readNoteTexts(phone)).toEqual({ live: ['newer'], copies: ['older'] });
    expect(await readNotebook(tablet)).toEqual(await readNotebook(phone));
  });

  it('breaks a tie in updatedAt by writeId', async () => {
    const { phone, tablet, note } = await createSyncedDevices();
    const first = await editNote(phone, note.id, 'first');
    const second = await editNote(tablet, note.id, 'second');

    await syncInOrder(tablet, phone);

    expect(second.updatedAt).toBe(first.updatedAt);
    expect(second.writeId > first.writeId).toBe(true);
    expect((await readNoteTexts(phone)).live).toEqual(['second']);
  });

  it('makes no copy when both devices wrote the same text', async () => {
    const { phone, tablet, note } = await createSyncedDevices();
    await editNote(phone, note.id, 'same');
    await editNote(tablet, note.id, 'same');

    await syncInOrder(phone, tablet);

    expect(await readNoteTexts(tablet)).toEqual({ live: ['same'], copies: [] });
  });

  it('combines an edit with a later move', async () => {
    const { phone, tablet, note, target } = await createSyncedDevices();
    await editNote(phone, note.id, 'edited');
    advanceClock();
    const homework = { ...target, section: 'homework' } as const;
    await moveBlock(tablet, { blockId: note.id, target: homework, actor: STUDENT_ACTOR });

    await syncInOrder(phone, tablet, phone);

    expect((await readNotebook(phone)).blocks).toMatchObject([
      { section: 'homework', content: { plain: 'edited' } },
    ]);
  });

  it('keeps a copy of an edit that a later delete did not see', async () => {
    const { phone, tablet, note } = await createSyncedDevices();
    await editNote(phone, note.id, 'edited');
    advanceClock();
    await deleteOne(tablet, 'block', note.id);

    await syncInOrder(tablet, phone);

    expect(await readNoteTexts(phone)).toEqual({ live: [], copies: ['edited'] });
  });

  it("keeps the other device's text when an open editor saves over it", async () => {
    const { phone, tablet, note, target } = await createSyncedDevices();
    await editNote(tablet, note.id, 'from the tablet');
    await syncInOrder(tablet, phone);

    await saveBlock(phone, {
      blockId: note.id,
      target,
      content: createTextContent('from the editor'),
      baseContentVersion: note.contentVersion,
      actor: STUDENT_ACTOR,
    });
    await syncInOrder(phone, tablet);

    expect(await readNoteTexts(tablet)).toEqual({
      live: ['from the editor'],
      copies: ['from the tablet'],
    });
  });

  it('merges a write that arrives between its pull and its push', async () => {
    const { server, phone, tablet, note } = await createSyncedDevices();
    await editNote(tablet, note.id, 'older');
    advanceClock();
    await editNote(phone, note.id, 'newer');
    let hasInterleaved = false;

    await syncDevice(phone, {
      onApplied: async () => {
        if (!hasInterleaved) await syncDevice(tablet);
        hasInterleaved = true;
      },
    });

    const newPhone = await createDevice(server);
    await syncDevice(newPhone);
    expect(await readNoteTexts(newPhone)).toEqual({ live: ['newer'], copies: ['older'] });
  });
});

describe('a write whose response was lost', () => {
  it("is no conflict with this phone's next edit", async () => {
    const { server, phone, tablet, note } = await createSyncedDevices();
    await editNote(phone, note.id, 'first');
    server.faults.push({ ...DROPPED_RESPONSE });
    await expect(syncDevice(phone)).rejects.toThrow('no response');
    await editNote(phone, note.id, 'second');

    await syncInOrder(phone, tablet);

    expect(await readNoteTexts(tablet)).toEqual({ live: ['second'], copies: [] });
  });

  it("is no conflict with another device's edits on top of it", async () => {
    const { server, phone, tablet, note } = await createSyncedDevices();
    await editNote(phone, note.id, 'first');
    server.faults.push({ ...DROPPED_RESPONSE });
    await expect(syncDevice(phone)).rejects.toThrow('no response');
    for (const text of ['second', 'third']) {
      await syncDevice(tablet);
      await editNote(tablet, note.id, text);
    }

    await syncInOrder(tablet, phone);

    expect(await readNoteTexts(phone)).toEqual({ live: ['third'], copies: [] });
  });

  it("does not undo this phone's later purge", async () => {
    const { server, phone, note } = await createSyncedDevices();
    await editNote(phone, note.id, 'first');
    server.faults.push({ ...DROPPED_RESPONSE });
    await expect(syncDevice(phone)).rejects.toThrow('no response');
    await purgeOne(phone, 'block', note.id);

    await syncDevice(phone);

    expect(server.getNotebook(EMAIL).records.get(note.id)?.data).toBeNull();
  });
});

describe('a purge', () => {
  it('erases the folder and its descendants on the other device', async () => {
    const { phone, tablet, classEntry } = await createSyncedDevices();
    await purgeOne(phone, 'folder', classEntry.folderId);

    await syncInOrder(phone, tablet);

    expect(await readNotebook(tablet)).toMatchObject({ folders: [], classEntries: [], blocks: [] });
  });

  it.each(['purge', 'edit'])('loses to an unseen edit when the %s syncs first', async (first) => {
    const { phone, tablet, note } = await createSyncedDevices();
    await editNote(tablet, note.id, 'edited');
    advanceClock();
    await purgeOne(phone, 'block', note.id);

    await syncInOrder(...(first === 'purge' ? [phone, tablet, phone] : [tablet, phone, tablet]));

    expect((await readNoteTexts(phone)).live).toEqual(['edited']);
  });

  it.each(['purge', 'restore'])(
    'of a folder that another device restored loses with its content when the %s syncs first',
    async (first) => {
      const { phone, tablet, classEntry, target } = await createSyncedDevices();
      await createTestBlock(phone, target, await storeVideo(phone, Buffer.from('video')));
      await deleteOne(phone, 'folder', classEntry.folderId);
      await syncInOrder(phone, tablet);
      await restoreRecord(tablet, {
        type: 'folder',
        id: classEntry.folderId,
        actor: STUDENT_ACTOR,
      });
      const { fileChecksums } = await readNotebook(tablet);
      await purgeOne(phone, 'folder', classEntry.folderId);

      await syncInOrder(...(first === 'purge' ? [phone, tablet, phone] : [tablet, phone, tablet]));

      expect(await readNotebook(phone)).toMatchObject({
        folders: [{ name: 'Maths', deletedAt: null }],
        blocks: [{ content: { plain: 'original' } }, { content: { kind: 'video' } }],
        fileChecksums,
      });
      expect(await readNotebook(tablet)).toEqual(await readNotebook(phone));
    },
  );

  it('moves the children that it did not see to the Recovered folder', async () => {
    const { phone, tablet, classEntry, target } = await createSyncedDevices();
    await createNote(tablet, target, 'unseen');
    await createTestItem(tablet, { folderId: classEntry.folderId, classId: classEntry.id });
    await purgeOne(phone, 'folder', classEntry.folderId);

    await syncInOrder(phone, tablet, phone);

    const { folders, classEntries, blocks, agendaItems } = await readNotebook(phone);
    expect(folders).toMatchObject([{ name: 'Recovered' }]);
    expect(blocks).toMatchObject([{ classId: classEntries[0]?.id, content: { plain: 'unseen' } }]);
    expect(agendaItems).toMatchObject([{ folderId: folders[0]?.id, classId: null }]);
  });
});

describe('class numbers', () => {
  it('gives the later of two classes with one number the next free number', async () => {
    const { phone, tablet, classEntry } = await createSyncedDevices();
    const { folderId } = classEntry;
    await createTestClass(phone, { folderId, number: 2, title: 'Earlier' });
    advanceClock();
    const laterClass = await createTestClass(tablet, { folderId, number: 2, title: 'Later' });

    await syncInOrder(tablet, phone, tablet);

    expect((await readNotebook(tablet)).classEntries).toMatchObject([
      { number: 1 },
      { number: 2, title: 'Earlier' },
      { number: 3, title: 'Later', updatedAt: laterClass.updatedAt + 1 },
    ]);
  });

  it('applies a swap of two numbers as it is', async () => {
    const { phone, tablet, classEntry } = await createSyncedDevices();
    const other = await createTestClass(phone, { folderId: classEntry.folderId, number: 2 });
    await syncInOrder(phone, tablet);
    const setNumber = (classId: string, number: string) =>
      editClass(phone, { classId, input: { number, date: '2027-01-11', title: '' } });
    await setNumber(classEntry.id, '9');
    await setNumber(other.id, '1');
    await setNumber(classEntry.id, '2');

    await syncInOrder(phone, tablet);

    expect((await readNotebook(tablet)).classEntries).toMatchObject([{ number: 2 }, { number: 1 }]);
  });

  it("lets a new class take a purged class's number", async () => {
    const { phone, tablet, classEntry } = await createSyncedDevices();
    await purgeOne(phone, 'classEntry', classEntry.id);
    await createTestClass(phone, { folderId: classEntry.folderId, number: 1, title: 'New' });

    await syncInOrder(phone, tablet);

    expect((await readNotebook(tablet)).classEntries).toMatchObject([{ number: 1, title: 'New' }]);
  });
});
