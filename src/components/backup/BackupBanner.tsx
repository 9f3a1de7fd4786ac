import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import type { BackupAccount } from '../../types/backup';
import type { BackupStatus } from '../../utils/backup/backupStatus';
import { GradientBanner } from '../GradientBanner';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

type BackupBannerProps = { account: BackupAccount; status: BackupStatus };

export function BackupBanner({ account, status }: BackupBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatRelativeDateTime } = useFormatters();
  const now = useCurrentTime();

  const headline = t(`backup.status.${status.kind}`, {
    count: 'count' in status ? status.count : 0,
  });
  useAnnouncement(status.kind === 'complete' || status.kind === 'failed' ? headline : undefined);

  const details = [
    account.lastBackupAt === null
      ? t('backup.status.noBackup')
      : t('backup.status.lastBackup', { time: formatRelativeDateTime(account.lastBackupAt, now) }),
  ];
  if (status.kind === 'uploading' || status.kind === 'downloading') {
    const amounts = { done: formatBytes(status.done), total: formatBytes(status.total) };
    details.unshift(t('backup.status.bytesOfTotal', amounts));
  } else if (status.kind === 'restoring') {
    details[0] = t('backup.status.receivedItems', { count: status.count });
  }

  return (
    <GradientBanner icon={status.kind === 'complete' ? 'cloud-done' : 'cloud'}>
      <Text variant="caption" color="onBannerSecondary">
        {account.email}
      </Text>
      <Text role="heading" variant="heading" color="onBanner" testID="backup-status">
        {headline}
      </Text>
      {'total' in status && (
        <View style={styles.progress}>
          <ProgressBar
            progress={status.done / Math.max(1, status.total)}
            label={t('backup.status.progress')}
            isOnBanner
          />
        </View>
      )}
      <Text variant="caption" color="onBannerSecondary">
        {details.join(' · ')}
      </Text>
    </GradientBanner>
  );
}

const styles = StyleSheet.create({ progress: { paddingVertical: spacing.sm } });
