import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { createTestBlock, createTestClass, createTestNote } from '../../../test/factories';
import { findLiveClass } from '../../db/repositories/classEntries';
import { createRecord, findRecord } from '../../db/repositories/records';
import { tombstones } from '../../db/schema/records';
import { keepConflictCopy } from '../../services/blocks';
import { beginCapture, discardAbandonedCaptures, storeCapturedFile } from '../../services/captures';
import { deleteRecord, purgeExpiredRecords, purgeRecords } from '../../services/deletion';
import { saveDraft } from '../../services/drafts';
import { removeUnreferencedFiles } from '../../services/mediaFiles';
import { restoreRecord } from '../../services/restoration';
import {
  STUDENT_ACTOR as actor,
  type BlockTarget,
  type ClassEntry,
  type RecordType,
} from '../../types/records';
import { createId } from '../../utils/ids';

const DAY_MS = 24 * 60 * 60 * 1000;

let context: TestContext;
let classEntry: ClassEntry;
let target: BlockTarget;

beforeEach(async () => {
  context = await createTestContext();
  classEntry = await createTestClass(context);
  target = { classId: classEntry.id, section: 'general' };
});

afterEach(() => jest.restoreAllMocks());

function readRecord<Type extends RecordType>(type: Type, id: string) {
  return context.database.read((session) => findRecord(session, type, id));
}

function purgeRecord(type: RecordType, id: string) {
  return purgeRecords(context, { references: [{ type, id }], actor });
}

function advanceClockByDays(dayCount: number) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + dayCount * DAY_MS);
}

async function capturePhoto() {
  const file = await beginCapture(context, 'image/jpeg');
  const source = { bytes: new Uint8Array([1, 2, 3]) };
  await storeCapturedFile(context, file, { source, thumbnail: source });
  return { kind: 'photo', fileId: file.id, width: 1, height: 1, caption: null } as const;
}

function createLinkedItem() {
  return context.database.write((session) =>
    createRecord(session, 'agendaItem', {
      folderId: classEntry.folderId,
      classId: classEntry.id,
      title: 'Exercises',
      dueAt: 0,
      reminderOffsetMin: null,
      status: 'pending',
      completedAt: null,
    }),
  );
}

describe('deleteRecord', () => {
  it('hides a folder’s classes without writing to them', async () => {
    await deleteRecord(context, { type: 'folder', id: classEntry.folderId, actor });

    expect(await readRecord('classEntry', classEntry.id)).toEqual(classEntry);
    expect(
      await context.database.read((session) => findLiveClass(session, classEntry.id)),
    ).toBeNull();
  });

  it('keeps a class’s agenda items and unlinks them', async () => {
    const item = await createLinkedItem();

    await deleteRecord(context, { type: 'classEntry', id: classEntry.id, actor });

    expect(await readRecord('agendaItem', item.id)).toMatchObject({
      classId: null,
      deletedAt: null,
    });
  });
});

describe('restoreRecord', () => {
  it('gives a class the next number when its own is taken', async () => {
    await deleteRecord(context, { type: 'classEntry', id: classEntry.id, actor });
    await createTestClass(context, { folderId: classEntry.folderId, number: 1 });

    const result = await restoreRecord(context, { type: 'classEntry', id: classEntry.id, actor });

    expect(result).toEqual({ renumberedClass: { previousNumber: 1, number: 2 } });
  });

  it('restores a block’s deleted folder', async () => {
    const { id } = await createTestNote(context, target);
    await deleteRecord(context, { type: 'block', id, actor });
    await deleteRecord(context, { type: 'folder', id: classEntry.folderId, actor });

    await restoreRecord(context, { type: 'block', id, actor });

    expect(await readRecord('folder', classEntry.folderId)).toMatchObject({ deletedAt: null });
  });
});

describe('purgeRecords', () => {
  it('leaves a tombstone for a folder and each of its descendants', async () => {
    await createTestNote(context, target);
    await createLinkedItem();

    await purgeRecord('folder', classEntry.folderId);

    const rows = await context.database.read((session) => session.select().from(tombstones));
    expect(rows.map(({ type }) => type).sort()).toEqual([
      'agendaItem',
      'block',
      'classEntry',
      'folder',
    ]);
  });

  it('erases the files of a folder’s blocks', async () => {
    await createTestBlock(context, target, await capturePhoto());

    await purgeRecord('folder', classEntry.folderId);

    expect(context.adapters.fileStorage.files.size).toBe(0);
  });

  it('keeps a file that another block references', async () => {
    const content = await capturePhoto();
    const { id } = await createTestBlock(context, target, content);
    await createTestBlock(context, target, content);

    await purgeRecord('block', id);

    expect(context.adapters.fileStorage.files.size).toBe(2);
  });
});

describe('purgeExpiredRecords', () => {
  it.each([
    [29, 0],
    [31, 1],
  ])('after %d days purges %d records', async (dayCount, expectedCount) => {
    await deleteRecord(context, { type: 'classEntry', id: classEntry.id, actor });
    advanceClockByDays(dayCount);

    expect(await purgeExpiredRecords(context)).toBe(expectedCount);
  });

  it('keeps a record that was restored', async () => {
    await deleteRecord(context, { type: 'classEntry', id: classEntry.id, actor });
    await restoreRecord(context, { type: 'classEntry', id: classEntry.id, actor });
    advanceClockByDays(31);

    expect(await purgeExpiredRecords(context)).toBe(0);
  });

  it('keeps a deleted folder that holds a conflict copy', async () => {
    const block = await createTestNote(context, target);
    await context.database.write((session) => keepConflictCopy(session, block));
    await deleteRecord(context, { type: 'folder', id: classEntry.folderId, actor });
    advanceClockByDays(365);

    expect(await purgeExpiredRecords(context)).toBe(0);
  });

  it('keeps a conflict copy', async () => {
    const block = await createTestNote(context, target);
    await context.database.write((session) => keepConflictCopy(session, block));
    advanceClockByDays(365);

    expect(await purgeExpiredRecords(context)).toBe(0);
  });
});

describe('file clean-up', () => {
  it('keeps the files of a deleted block', async () => {
    const { id } = await createTestBlock(context, target, await capturePhoto());
    await deleteRecord(context, { type: 'block', id, actor });

    await removeUnreferencedFiles(context);

    expect(context.adapters.fileStorage.files.size).toBe(2);
  });

  it('keeps the files of a draft', async () => {
    const content = await capturePhoto();
    await saveDraft(context, {
      blockId: createId(),
      target,
      content,
      baseContentVersion: null,
      actor,
    });

    await removeUnreferencedFiles(context);

    expect(context.adapters.fileStorage.files.size).toBe(2);
  });

  it('keeps the files of a capture in progress', async () => {
    await capturePhoto();

    await removeUnreferencedFiles(context);

    expect(context.adapters.fileStorage.files.size).toBe(2);
  });

  it('discards at launch a capture that cannot be recovered', async () => {
    await capturePhoto();

    await discardAbandonedCaptures(context);

    expect(context.adapters.fileStorage.files.size).toBe(0);
  });
});
