import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderPermissions } from '../../hooks/useReminderPermissions';
import { useShowError } from '../../hooks/useShowError';
import { Row } from '../Row';

/** The Settings row for Android's exact alarm permission. */
export function ExactAlarmRow(): ReactElement | null {
  const { t } = useTranslation();
  const showError = useShowError();
  const { openExactAlarmSettings } = useReminderPermissions();
  if (!openExactAlarmSettings) {
    return null;
  }
  return (
    <Row
      icon="alarm"
      iconColor="amber"
      title={t('agenda.reminders.exactTitle')}
      subtitle={t('agenda.reminders.exactHint')}
      testID="settings-exact-alarms"
      onPress={() => void openExactAlarmSettings().catch(showError)}
    />
  );
}
