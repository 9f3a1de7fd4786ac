import fc from 'fast-check';

import { createTestItem, HOUR_MS } from '../../../test/agendaFactories';
import { createTestContext } from '../../../test/createTestContext';
import { createTestFolder } from '../../../test/factories';
import { saveAgendaItem, setAgendaStatus } from '../../services/agenda';
import { deleteRecord } from '../../services/deletion';
import { reconcileReminders } from '../../services/reminders';
import { restoreRecord } from '../../services/restoration';
import {
  REMINDER_OFFSETS_MIN,
  STUDENT_ACTOR as actor,
  type AgendaItem,
  type Language,
} from '../../types/records';

const NOW = new Date(2027, 0, 11, 12).getTime();

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

async function createNotebook() {
  const context = await createTestContext();
  const { id: folderId } = await createTestFolder(context);
  const reconcile = (language: Language = 'en') => reconcileReminders(context, { language });
  return { context, folderId, reconcile, reminders: context.adapters.reminders };
}

async function createHourlyItems(itemCount: number) {
  const notebook = await createNotebook();
  const items: AgendaItem[] = [];
  for (let index = 1; index <= itemCount; index++) {
    const input = { folderId: notebook.folderId, dueAt: NOW + index * HOUR_MS };
    items.push(await createTestItem(notebook.context, input));
  }
  await notebook.reconcile();
  return { ...notebook, items };
}

it.each([
  ['en', 'Maths · Due: Tomorrow, 18:00'],
  ['es', 'Maths · Entrega: Mañana, 18:00'],
] as const)('writes a reminder one day ahead in %s', async (language, body) => {
  const { context, folderId, reconcile, reminders } = await createNotebook();
  const dueAt = new Date(2027, 0, 14, 18).getTime();
  await createTestItem(context, { folderId, dueAt, reminderOffsetMin: 1440 });

  await reconcile(language);

  expect(await reminders.listScheduled()).toMatchObject([
    { at: new Date(2027, 0, 13, 18).getTime(), title: 'Exercises', body },
  ]);
});

it('schedules the soonest 60 of 100 reminders', async () => {
  const { items, reminders } = await createHourlyItems(100);

  expect([...reminders.scheduled.keys()]).toEqual(items.slice(0, 60).map(({ id }) => id));
});

it('schedules the next reminders when earlier ones have fired', async () => {
  const { items, reconcile, reminders } = await createHourlyItems(100);
  jest.mocked(Date.now).mockReturnValue(NOW + 10 * HOUR_MS);
  reminders.deliverUntil(Date.now());

  await reconcile();

  expect([...reminders.scheduled.keys()]).toEqual(items.slice(10, 70).map(({ id }) => id));
});

it('makes one call for one edit among 100 items', async () => {
  const { context, items, reconcile, reminders } = await createHourlyItems(100);
  reminders.calls.length = 0;
  await saveAgendaItem(context, { itemId: items[5]!.id, input: { ...items[5]!, title: 'Essay' } });

  await reconcile();

  expect(reminders.calls).toEqual([{ method: 'schedule', id: items[5]!.id }]);
});

it('keeps a reminder that the system is delivering late', async () => {
  const { reconcile, reminders } = await createHourlyItems(1);
  jest.mocked(Date.now).mockReturnValue(NOW + 1.5 * HOUR_MS);

  await reconcile();

  expect(reminders.scheduled.size).toBe(1);
});

it('schedules nothing while the permission is denied', async () => {
  const { context, folderId, reconcile, reminders } = await createNotebook();
  reminders.permission = 'denied';
  await createTestItem(context, { folderId });

  await reconcile();

  expect(reminders.calls).toEqual([]);
});

it('schedules exactly the expected reminders after any sequence of changes', async () => {
  const operation = fc.record({
    type: fc.constantFrom('create', 'edit', 'done', 'undo', 'delete', 'restore', 'deleteFolder'),
    itemIndex: fc.nat(5),
    dueAt: fc.integer({ min: -8, max: 120 }).map((step) => NOW + (step * HOUR_MS) / 4),
    reminderOffsetMin: fc.constantFrom(null, ...REMINDER_OFFSETS_MIN),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(operation, { maxLength: 25, size: 'max' }), async (operations) => {
      const { context, folderId, reconcile, reminders } = await createNotebook();
      const model: { id: string; at: number; isDone: boolean; isDeleted: boolean }[] = [];
      let isFolderDeleted = false;

      for (const { type, itemIndex, dueAt, reminderOffsetMin } of operations) {
        const input = { title: 'Item', folderId, classId: null, dueAt, reminderOffsetMin };
        const at = reminderOffsetMin === null ? 0 : dueAt - reminderOffsetMin * 60_000;
        const item = model[itemIndex % model.length];
        if (type === 'create' || !item) {
          const { id } = await saveAgendaItem(context, { input });
          model.push({ id, at, isDone: false, isDeleted: false });
        } else if (type === 'edit') {
          await saveAgendaItem(context, { itemId: item.id, input });
          item.at = at;
        } else if (type === 'done' || type === 'undo') {
          item.isDone = type === 'done';
          await setAgendaStatus(context, {
            itemId: item.id,
            status: item.isDone ? 'done' : 'pending',
          });
        } else if (type === 'delete') {
          await deleteRecord(context, { type: 'agendaItem', id: item.id, actor });
          item.isDeleted = true;
        } else if (type === 'restore') {
          await restoreRecord(context, { type: 'agendaItem', id: item.id, actor });
          item.isDeleted = isFolderDeleted = false;
        } else {
          await deleteRecord(context, { type: 'folder', id: folderId, actor });
          isFolderDeleted = true;
        }
        await reconcile();

        const expected = model.filter(
          (entry) => entry.at > NOW && !entry.isDone && !entry.isDeleted && !isFolderDeleted,
        );
        expect(
          new Map([...reminders.scheduled].map(([id, reminder]) => [id, reminder.at])),
        ).toEqual(new Map(expected.map((entry) => [entry.id, entry.at])));
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});
