import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../../i18n';
import type { AgendaAdapters, ReminderPermission, Reminders } from '../AgendaAdapters';

const CHANNEL_ID = 'reminders';
// From Android 12, an alarm can be up to an hour late unless the user allows exact alarms.
const EXACT_ALARM_API_LEVEL = 31;

export function createNativeAgendaAdapters(): AgendaAdapters {
  // Without a handler, a notification that arrives in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL;

  const reminders: Reminders = {
    async schedule(id, at, title, body) {
      if (at <= Date.now()) {
        return null;
      }
      await ensureChannel();
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS reports a date trigger as an interval, so the time is read back from `data`.
        content: { title, body, sound: true, data: { at } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        notificationId: identifier,
        at: Number(content.data?.at),
        title: content.title ?? '',
        body: content.body ?? '',
      }));
    },
    getPermission: async () => toReminderPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await ensureChannel();
      return toReminderPermission(await Notifications.requestPermissionsAsync());
    },
    subscribeToTaps,
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
  };
  return { reminders };
}

async function ensureChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('agenda.reminders.title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Before the first prompt, Android reports the status `denied` with `canAskAgain`. */
function toReminderPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function subscribeToTaps(listener: (notificationId: string) => void): () => void {
  function reportTap(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    reportTap(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}
