import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { createTestClass, createTestFolder, createTestNote } from '../../../test/factories';
import {
  findLatestLiveClass,
  getNextClassNumber,
  listClassSummaries,
} from '../../db/repositories/classEntries';
import { editClass } from '../../services/classEntries';
import { deleteRecord } from '../../services/deletion';
import { STUDENT_ACTOR as actor } from '../../types/records';
import type { ClassSort } from '../../types/settings';

let context: TestContext;
let folderId: string;

beforeEach(async () => {
  context = await createTestContext();
  folderId = (await createTestFolder(context)).id;
});

function listClasses(sort: ClassSort = 'number') {
  return context.database.read((session) => listClassSummaries(session, folderId, sort));
}

function readNextNumber() {
  return context.database.read((session) => getNextClassNumber(session, folderId));
}

describe('numbers', () => {
  it('starts at 1', async () => {
    expect(await readNextNumber()).toBe(1);
  });

  it('continues from the highest number', async () => {
    await createTestClass(context, { folderId, number: 7 });
    await createTestClass(context, { folderId, number: 2 });

    expect(await readNextNumber()).toBe(8);
  });

  it('rejects an edit to a number that the folder uses', async () => {
    await createTestClass(context, { folderId, number: 1 });
    const { id: classId, date } = await createTestClass(context, { folderId, number: 2 });

    const edit = editClass(context, { classId, input: { number: '1', date, title: '' } });

    await expect(edit).rejects.toMatchObject({ code: 'duplicate_class_number' });
  });

  it('accepts a number that another folder uses', async () => {
    await createTestClass(context, { number: 3 });

    expect(await createTestClass(context, { folderId, number: 3 })).toMatchObject({ number: 3 });
  });

  it('accepts the number of a deleted class', async () => {
    const { id } = await createTestClass(context, { folderId, number: 3 });
    await deleteRecord(context, { type: 'classEntry', id, actor });

    expect(await createTestClass(context, { folderId, number: 3 })).toMatchObject({ number: 3 });
  });
});

describe('order', () => {
  beforeEach(async () => {
    await createTestClass(context, { folderId, number: 2, date: '2027-01-20' });
    await createTestClass(context, { folderId, number: 10, date: '2027-01-05' });
    await createTestClass(context, { folderId, number: 1, date: '2027-01-20' });
  });

  it('sorts by number, descending', async () => {
    expect((await listClasses('number')).map(({ number }) => number)).toEqual([10, 2, 1]);
  });

  it('sorts by date, then by number, descending', async () => {
    expect((await listClasses('date')).map(({ number }) => number)).toEqual([2, 1, 10]);
  });

  it('finds the latest class outside deleted folders', async () => {
    const laterClass = await createTestClass(context, { date: '2027-02-01' });
    await deleteRecord(context, { type: 'folder', id: laterClass.folderId, actor });

    const latest = await context.database.read((session) => findLatestLiveClass(session));

    expect(latest?.classEntry.date).toBe('2027-01-20');
  });
});

it('lists only the sections that have live blocks', async () => {
  const { id: classId } = await createTestClass(context, { folderId });
  await createTestClass(context, { folderId, number: 2 });
  await createTestNote(context, { classId, section: 'teacher' });
  await createTestNote(context, { classId, section: 'general' });
  const { id } = await createTestNote(context, { classId, section: 'homework' });
  await deleteRecord(context, { type: 'block', id, actor });

  expect((await listClasses()).map(({ sectionsWithContent }) => sectionsWithContent)).toEqual([
    [],
    ['general', 'teacher'],
  ]);
});
