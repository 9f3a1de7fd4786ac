import { createTestItem } from '../../../test/agendaFactories';
import { createTestContext } from '../../../test/createTestContext';
import { createTestClass, createTestFolder } from '../../../test/factories';
import { getAgendaPage, getFolderAgendas } from '../../db/repositories/agendaItems';
import { setAgendaStatus } from '../../services/agenda';
import { deleteRecord } from '../../services/deletion';
import type { AgendaFilter } from '../../types/agenda';
import { STUDENT_ACTOR as actor } from '../../types/records';
import { createAgendaRows, getDefaultReminderOffset, moveDueDay } from '../../utils/agenda';

function getJanuaryTime(day: number, hours: number, minutes = 0) {
  return new Date(2027, 0, day, hours, minutes).getTime();
}

const NOW = getJanuaryTime(11, 12);

async function createAgenda() {
  const context = await createTestContext();
  const { id: folderId } = await createTestFolder(context);
  await createTestItem(context, { folderId, title: 'Tomorrow', dueAt: getJanuaryTime(12, 0) });
  await createTestItem(context, { folderId, title: 'Tonight', dueAt: getJanuaryTime(11, 23, 59) });
  await createTestItem(context, { folderId, title: 'Late', dueAt: NOW - 1 });
  const { id: itemId } = await createTestItem(context, { folderId, title: 'Finished', dueAt: 0 });
  await setAgendaStatus(context, { itemId, status: 'done' });

  const readPage = (filter: AgendaFilter = {}, limit = 100) =>
    context.database.read((session) => getAgendaPage(session, { ...filter, now: NOW, limit }));
  return { context, folderId, readPage };
}

describe('the list', () => {
  it('has the groups Overdue, Today, Upcoming and Done in that order', async () => {
    const { entries } = await (await createAgenda()).readPage();

    expect(
      createAgendaRows(entries, NOW).map((row) => ('group' in row ? row.group : row.entry.title)),
    ).toEqual(['overdue', 'Late', 'today', 'Tonight', 'upcoming', 'Tomorrow', 'done', 'Finished']);
  });

  it('counts whole groups beyond the page', async () => {
    const page = await (await createAgenda()).readPage({}, 1);

    expect(page).toMatchObject({
      entries: [{ title: 'Late' }],
      counts: { overdue: 1, today: 1, upcoming: 1, done: 1 },
    });
  });

  it('filters by status', async () => {
    const { entries } = await (await createAgenda()).readPage({ status: 'done' });

    expect(entries).toMatchObject([{ title: 'Finished' }]);
  });

  it('leaves out the items of a deleted folder', async () => {
    const { context, folderId, readPage } = await createAgenda();

    await deleteRecord(context, { type: 'folder', id: folderId, actor });

    expect(await readPage()).toMatchObject({ entries: [], counts: { overdue: 0, done: 0 } });
  });

  it('summarizes a folder by its earliest pending item', async () => {
    const { context, folderId } = await createAgenda();

    const agendas = await context.database.read(getFolderAgendas);

    expect(agendas[folderId]).toMatchObject({ pendingCount: 3, nextTitle: 'Late' });
  });
});

describe('saving', () => {
  it('rejects a title of 101 characters', async () => {
    const { context, folderId } = await createAgenda();

    const save = createTestItem(context, { folderId, title: 'a'.repeat(101) });

    await expect(save).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('does not link a class of another folder', async () => {
    const { context, folderId } = await createAgenda();
    const { id: classId } = await createTestClass(context);

    expect(await createTestItem(context, { folderId, classId })).toMatchObject({ classId: null });
  });
});

describe('defaults', () => {
  it.each([
    [61, 60],
    [60, 15],
    [2, 0],
  ])('an item due in %d min gets a notice of %d min', (minutes, expected) => {
    expect(getDefaultReminderOffset(getJanuaryTime(11, 12, minutes), NOW)).toBe(expected);
  });

  it.each([
    ['keeps a later time', 12, getJanuaryTime(11, 18)],
    ['takes the next hour for a past time', 19, getJanuaryTime(11, 20)],
    ['stays before midnight', 23, getJanuaryTime(11, 23, 59)],
  ])('the Today shortcut %s', (_description, currentHour, expected) => {
    expect(moveDueDay(getJanuaryTime(12, 18), 0, getJanuaryTime(11, currentHour, 10))).toBe(
      expected,
    );
  });
});
