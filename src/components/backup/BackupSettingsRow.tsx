import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { selectIsBackupOn } from '../../store/backup/selectors';
import { useGetBackupSummaryQuery } from '../../store/endpoints/backup';
import { useAppSelector } from '../../store/hooks';
import { countFailures } from '../../utils/backup/backupStatus';
import { Row } from '../Row';

export function BackupSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const isBackupOn = useAppSelector(selectIsBackupOn);
  const account = useAppSelector(({ backup }) => backup.account);
  const entries = useAppSelector(({ uploadQueue }) => uploadQueue.entries);
  const { data: summary } = useGetBackupSummaryQuery(undefined, { skip: !isBackupOn });

  const needsAttention =
    isBackupOn &&
    (account?.status === 'expired' ||
      (summary !== undefined && countFailures(entries, summary) + summary.unsupportedCount > 0));

  function getValue(): string {
    if (!isBackupOn) {
      return t('common.off');
    }
    if (needsAttention) {
      return t('backup.row.needsAttention');
    }
    return account?.lastBackupAt
      ? formatRelativeDateTime(account.lastBackupAt, now)
      : t('backup.status.noBackup');
  }

  return (
    <Row
      title={t('backup.title')}
      icon={needsAttention ? 'cloud-offline' : 'cloud-done'}
      iconColor={needsAttention ? 'red' : 'green'}
      value={getValue()}
      onPress={() => navigation.navigate('Backup')}
      testID="settings-backup"
    />
  );
}
