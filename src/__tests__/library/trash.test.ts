import { createTestItem } from '../../../test/agendaFactories';
import { createPhotoContent } from '../../../test/cameraFactories';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { createTestBlock, createTestClass, createTestNote } from '../../../test/factories';
import { deleteTestRecord } from '../../../test/libraryFactories';
import { i18n } from '../../i18n';
import { keepConflictCopy } from '../../services/blocks';
import { purgeRecords } from '../../services/deletion';
import { loadTrash } from '../../services/trash';
import { STUDENT_ACTOR as actor, type BlockTarget, type ClassEntry } from '../../types/records';
import { describeDeletedRecord, getRemainingDayCount } from '../../utils/trash';

const NOW = new Date(2027, 0, 11, 9).getTime();
const DAY_MS = 24 * 60 * 60 * 1000;

let context: TestContext;
let classEntry: ClassEntry;
let target: BlockTarget;

beforeEach(async () => {
  context = await createTestContext();
  classEntry = await createTestClass(context, { number: 3, title: 'Fractions' });
  target = { classId: classEntry.id, section: 'homework' };
});

afterEach(() => jest.restoreAllMocks());

function setDay(dayIndex: number) {
  jest.spyOn(Date, 'now').mockReturnValue(NOW + dayIndex * DAY_MS);
}

function getStoredBytes() {
  return Buffer.concat([...context.adapters.fileStorage.files.values()]).length;
}

it('describes each deleted record, the latest first', async () => {
  const note = await createTestNote(context, target, 'Exercise 4\nand 5');
  await createTestNote(context, target);
  const item = await createTestItem(context, { folderId: classEntry.folderId, title: 'Study' });
  await createTestClass(context, { folderId: classEntry.folderId });
  setDay(0);
  await deleteTestRecord(context, 'block', note.id);
  setDay(1);
  await deleteTestRecord(context, 'agendaItem', item.id);
  setDay(2);
  await deleteTestRecord(context, 'classEntry', classEntry.id);
  setDay(3);
  await deleteTestRecord(context, 'folder', classEntry.folderId);

  const { entries } = await loadTrash(context);

  expect(entries.map((entry) => describeDeletedRecord(entry, i18n.getFixedT('en')))).toEqual([
    { title: 'Maths', details: 'Folder · 1 class' },
    { title: 'Class 3 · Fractions', details: 'Maths · 1 item' },
    { title: 'Study', details: 'Maths · Agenda' },
    { title: 'Exercise 4 · and 5', details: 'Maths · Class 3 · Homework' },
  ]);
});

it('expires a block with its class, when the class was deleted first', async () => {
  const note = await createTestNote(context, target);
  setDay(0);
  await deleteTestRecord(context, 'classEntry', classEntry.id);
  setDay(10);
  await deleteTestRecord(context, 'block', note.id);

  const { entries } = await loadTrash(context);

  expect(entries[0]).toMatchObject({ id: note.id, expiresAt: NOW + 30 * DAY_MS });
});

it('gives no expiry to a replaced version or to the class that holds it', async () => {
  const note = await createTestNote(context, target);
  await context.database.write((session) => keepConflictCopy(session, note));
  await deleteTestRecord(context, 'classEntry', classEntry.id);

  const { entries } = await loadTrash(context);

  expect(entries.map(({ expiresAt }) => expiresAt)).toEqual([null, null]);
});

it.each([
  [0, 30],
  [0.9, 30],
  [1, 29],
  [29.5, 1],
  [31, 1],
  [-5, 30],
])('counts, %d days after the delete, %d days left', (elapsedDayCount, expectedDayCount) => {
  expect(getRemainingDayCount(NOW + 30 * DAY_MS, NOW + elapsedDayCount * DAY_MS)).toBe(
    expectedDayCount,
  );
});

it('reports the bytes of the files and content that emptying erases', async () => {
  const content = await createPhotoContent(context);
  const photo = await createTestBlock(context, target, content);
  await deleteTestRecord(context, 'block', photo.id);
  await deleteTestRecord(context, 'folder', classEntry.folderId);
  const expectedBytes = getStoredBytes() + JSON.stringify(content).length;

  const { entries, reclaimableBytes } = await loadTrash(context);
  await purgeRecords(context, { references: entries.map(({ type, id }) => ({ type, id })), actor });

  expect(reclaimableBytes).toBe(expectedBytes);
  expect(getStoredBytes()).toBe(0);
});

it('does not count a file that a live block also uses', async () => {
  const content = await createPhotoContent(context);
  await createTestBlock(context, target, content);
  await deleteTestRecord(context, 'block', (await createTestBlock(context, target, content)).id);

  expect((await loadTrash(context)).reclaimableBytes).toBe(JSON.stringify(content).length);
});
