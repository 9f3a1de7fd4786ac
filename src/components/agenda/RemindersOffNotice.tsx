import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderPermissions } from '../../hooks/useReminderPermissions';
import { useShowError } from '../../hooks/useShowError';
import { useGetReminderStatusQuery } from '../../store/endpoints/agenda';
import { Notice } from '../Notice';

export function RemindersOffNotice(): ReactElement | null {
  const { t } = useTranslation();
  const showError = useShowError();
  const { turnOnReminders } = useReminderPermissions();
  const { data: status } = useGetReminderStatusQuery();

  const isOff =
    status?.permission === 'denied' ||
    (status?.permission === 'undetermined' && status.hasUpcomingReminder);
  if (!isOff) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('agenda.reminders.off')}
      message={t('agenda.reminders.offMessage')}
      action={{
        label: t('agenda.reminders.turnOn'),
        testID: 'agenda-turn-on-reminders',
        onPress: () => void turnOnReminders().catch(showError),
      }}
    />
  );
}
