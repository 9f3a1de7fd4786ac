import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAdapters } from '../context/AdaptersContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { reminderPermissionChanged } from '../store/listeners/reminders';
import { updateSettings } from '../store/settingsSlice';
import { useConfirm } from './useConfirm';

type ReminderPermissions = {
  /** Shows the prompts that have not been answered yet. Call it after a reminder is saved. */
  requestPermissions(): Promise<void>;
  /** Shows the prompt, or the system settings when the prompt is no longer available. */
  turnOnReminders(): Promise<void>;
  /** Null where reminders are always exact. */
  openExactAlarmSettings: (() => Promise<void>) | null;
};

export function useReminderPermissions(): ReminderPermissions {
  const { t } = useTranslation();
  const { reminders } = useAdapters();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const hasSeenPrompt = useAppSelector(({ settings }) => settings.hasSeenExactAlarmPrompt);

  async function openExactAlarmSettings(): Promise<void> {
    await reminders.openExactAlarmSettings?.();
    dispatch(reminderPermissionChanged());
  }

  // The app cannot query this permission, so it explains it once and keeps a row in Settings.
  async function offerExactAlarms(): Promise<void> {
    dispatch(updateSettings({ hasSeenExactAlarmPrompt: true }));
    const isAccepted = await confirm({
      title: t('agenda.reminders.exactTitle'),
      message: t('agenda.reminders.exactMessage'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('agenda.reminders.notNow'),
    });
    if (isAccepted) {
      await openExactAlarmSettings();
    }
  }

  async function requestPermissions(): Promise<void> {
    let permission = await reminders.getPermission();
    if (permission === 'undetermined') {
      permission = await reminders.requestPermission();
      dispatch(reminderPermissionChanged());
    }
    if (permission === 'granted' && reminders.openExactAlarmSettings && !hasSeenPrompt) {
      await offerExactAlarms();
    }
  }

  async function turnOnReminders(): Promise<void> {
    const canPrompt = (await reminders.getPermission()) === 'undetermined';
    await (canPrompt ? requestPermissions() : Linking.openSettings());
  }

  return {
    requestPermissions,
    turnOnReminders,
    openExactAlarmSettings: reminders.openExactAlarmSettings && openExactAlarmSettings,
  };
}
