import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from '../StatusView';

/** For a build without an API address. */
export function BackupUnavailableView(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      icon="cloud-offline"
      title={t('backup.unavailable.title')}
      message={t('backup.unavailable.message')}
      testID="backup-unavailable"
    />
  );
}
