import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeAgendaAdapters } from '../../adapters/native/createNativeAgendaAdapters';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'test.pauta' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const notifications = jest.mocked(Notifications);
const FUTURE_TIME = Date.now() + 3_600_000;

function createReminders(apiLevel = 34) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createNativeAgendaAdapters().reminders;
}

it('lists a reminder with the values that it was scheduled with', async () => {
  const reminders = createReminders();
  await reminders.schedule('item', FUTURE_TIME, 'Essay', 'History');
  const [request] = notifications.scheduleNotificationAsync.mock.lastCall!;
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request as never]);

  expect(request.trigger).toEqual({ type: 'date', date: FUTURE_TIME, channelId: 'reminders' });
  expect(await reminders.listScheduled()).toEqual([
    { notificationId: 'item', at: FUTURE_TIME, title: 'Essay', body: 'History' },
  ]);
});

it('schedules nothing for a past time', async () => {
  expect(await createReminders().schedule('item', Date.now() - 1, 'Essay', '')).toBeNull();
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps %o to %s', async (response, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(response as never);

  expect(await createReminders().getPermission()).toBe(expected);
});

it('creates the channel before the prompt, on Android only', async () => {
  let channelCountAtPrompt;
  notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelCountAtPrompt = notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true } as never;
  });

  await createReminders().requestPermission();

  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

it('shows a notification that arrives in the foreground', async () => {
  createReminders();
  const [handler] = notifications.setNotificationHandler.mock.lastCall!;

  expect(await handler!.handleNotification({} as never)).toMatchObject({ shouldShowBanner: true });
});

it('reports and clears the tap that launched the app', () => {
  const response = { notification: { request: { identifier: 'item' } } };
  notifications.getLastNotificationResponse.mockReturnValueOnce(response as never);
  const listener = jest.fn();

  createReminders().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['item']]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('opens the app’s exact alarm screen, on Android only', async () => {
  await createReminders().openExactAlarmSettings?.();

  const intent = ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:test.pauta' }];
  expect(jest.mocked(startActivityAsync).mock.calls).toEqual(
    Platform.OS === 'android' ? [intent] : [],
  );
});

it('has no exact alarm screen before Android 12', () => {
  expect(createReminders(30).openExactAlarmSettings).toBeNull();
});
