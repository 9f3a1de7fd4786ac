import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestItem, HOUR_MS } from '../../../test/agendaFactories';
import { setCurrentTime } from '../../../test/clock';
import type { TestContext } from '../../../test/createTestContext';
import { createTestClass } from '../../../test/factories';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { openLatestClass, pressTestId } from '../../../test/notebookNavigation';
import { emitAppState, renderApp } from '../../../test/renderApp';

const NOW = new Date(2027, 0, 11, 9).getTime();

beforeEach(() => setCurrentTime(NOW));
afterEach(() => jest.useRealTimers());

async function seedItem(context: TestContext) {
  const { id: classId, folderId } = await createTestClass(context);
  return createTestItem(context, { folderId, classId, dueAt: NOW + 2 * HOUR_MS });
}

async function openNewItem(adapters = createFakeAdapters()) {
  await renderApp({ adapters, seed: createTestClass });
  await pressTestId('tab-agenda');
  await screen.findByText('All folders');
  await pressTestId('agenda-add');
  fireEvent.changeText(await screen.findByTestId('agenda-editor-title'), 'Hand in essay');
  return adapters.reminders;
}

async function pickTimeToday(time: string) {
  await pressTestId('agenda-editor-day-0');
  await pressTestId('agenda-editor-time');
  fireEvent.changeText(screen.getByTestId('time-picker'), time);
}

async function openSeededAgenda() {
  const { adapters } = await renderApp({ seed: seedItem });
  await pressTestId('tab-agenda');
  await waitFor(() => expect(adapters.reminders.scheduled.size).toBe(1));
  return adapters.reminders;
}

it('acceptance check 7: the reminder of an item due in 2 min arrives and opens the item', async () => {
  const reminders = await openNewItem();
  await pickTimeToday('09:02');
  await pressTestId('agenda-editor-reminder-0');
  await pressTestId('agenda-editor-save');
  await waitFor(() => expect(reminders.scheduled.size).toBe(1));
  await pressTestId('tab-folders');

  const [notification] = reminders.deliverUntil(NOW + 2 * 60_000);
  expect(notification).toMatchObject({ at: NOW + 2 * 60_000, title: 'Hand in essay' });
  await act(async () => reminders.tapNotification(notification!.notificationId));

  expect(await screen.findByTestId('agenda-editor-title')).toHaveDisplayValue('Hand in essay');
});

it('acceptance check 8: an item marked done moves to Done and no notification fires', async () => {
  const reminders = await openSeededAgenda();

  await pressTestId('agenda-row-check');

  expect(await screen.findByText('Done · 1')).toBeOnTheScreen();
  await waitFor(() => expect(reminders.scheduled.size).toBe(0));
});

it('schedules the reminder again after Undo', async () => {
  const reminders = await openSeededAgenda();
  await pressTestId('agenda-row-check');
  await waitFor(() => expect(reminders.scheduled.size).toBe(0));

  await pressTestId('snackbar-action');

  await waitFor(() => expect(reminders.scheduled.size).toBe(1));
});

it('rewrites reminders when the language changes', async () => {
  const reminders = await openSeededAgenda();
  await pressTestId('tab-settings');
  await pressTestId('settings-language');

  await pressTestId('settings-language-es');

  await waitFor(() => expect([...reminders.scheduled.values()][0]?.body).toContain('Entrega'));
});

it('moves an item to Overdue on return to the foreground', async () => {
  await openSeededAgenda();
  await screen.findByText('Today · 1');
  await emitAppState('background');
  jest.setSystemTime(NOW + 3 * HOUR_MS);

  await emitAppState('active');

  expect(await screen.findByText('Overdue · 1')).toBeOnTheScreen();
});

it('shows the hint for a reminder time that has passed', async () => {
  await openNewItem();
  await pickTimeToday('18:00');

  await pressTestId('agenda-editor-reminder-1440');

  expect(await screen.findByText(/there will be no reminder/)).toBeOnTheScreen();
});

describe('permission', () => {
  it('saves the item and shows the banner when the prompt is denied', async () => {
    const reminders = await openNewItem();
    reminders.permission = 'undetermined';
    reminders.promptAnswer = 'denied';

    await pressTestId('agenda-editor-save');

    expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
    expect(await screen.findByText('Hand in essay')).toBeOnTheScreen();
  });

  it('schedules a saved item after the permission is given in the system settings', async () => {
    const adapters = createFakeAdapters();
    adapters.reminders.permission = 'denied';
    await renderApp({ adapters, seed: seedItem });
    await pressTestId('tab-agenda');
    await pressTestId('agenda-turn-on-reminders');
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());

    await emitAppState('background');
    adapters.reminders.permission = 'granted';
    await emitAppState('active');

    await waitFor(() => expect(adapters.reminders.scheduled.size).toBe(1));
  });

  it('schedules again after the exact alarm screen', async () => {
    const adapters = createFakeAdapters();
    adapters.reminders.openExactAlarmSettings = async () => {
      adapters.reminders.calls.length = 0;
    };
    const reminders = await openNewItem(adapters);
    await pressTestId('agenda-editor-save');
    await waitFor(() => expect(reminders.scheduled.size).toBe(1));
    reminders.calls.length = 0;

    await pressTestId('dialog-confirm');

    await waitFor(() => expect(reminders.calls).toMatchObject([{ method: 'schedule' }]));
  });
});

describe('a notification tap', () => {
  it('opens its item from a cold start', async () => {
    await renderApp({
      seed: async (context) =>
        context.adapters.reminders.tapNotification((await seedItem(context)).id),
    });

    expect(await screen.findByTestId('agenda-editor-title')).toHaveDisplayValue('Exercises');
  });

  it('says that its item is gone', async () => {
    const reminders = await openSeededAgenda();

    await act(async () => reminders.tapNotification('deleted-item'));

    expect(await screen.findByText('That item is no longer in your agenda')).toBeOnTheScreen();
  });
});

describe('outside the Agenda tab', () => {
  it('shows the next item on its folder’s card and counts it in the banner', async () => {
    await renderApp({ seed: seedItem });

    expect(await screen.findByText('1 due today')).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.getByTestId('folders-card')).toHaveTextContent(/Exercises.*Today, 11:00/),
    );
  });

  it('adds a pre-filled item from the Homework tab and lists it there', async () => {
    await renderApp({ seed: (context) => createTestClass(context, { title: 'Fractions' }) });
    await openLatestClass('homework');
    await pressTestId('class-add-to-agenda');

    await pressTestId('agenda-editor-save');

    expect(await screen.findByTestId('agenda-row-check')).toHaveAccessibleName(
      'Homework: Fractions, Tomorrow, 18:00, with a reminder',
    );
  });
});
