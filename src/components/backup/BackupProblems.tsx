import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupActions } from '../../hooks/useBackupActions';
import { useDownloadFailureText } from '../../hooks/useDownloadFailureText';
import { useAppSelector } from '../../store/hooks';
import type { BackupSummary } from '../../types/backup';
import { Notice } from '../Notice';

/** One notice for each thing that keeps the backup or a restore from being complete. */
export function BackupProblems({ summary }: { summary: BackupSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startRestore } = useBackupActions();
  const getFailureText = useDownloadFailureText();
  const { account, network, syncProgress, syncFailure, downloadFailures } = useAppSelector(
    ({ backup }) => backup,
  );
  const { unsupportedCount, unappliedCount, conflictCopyCount } = summary;
  const [downloadFailure] = Object.values(downloadFailures);

  return (
    <>
      {account?.status === 'expired' && (
        <Notice tone="warning" message={t('backup.notices.expired')} />
      )}
      {!network.isConnected && (
        <Notice icon="cloud-offline" message={t('backup.notices.offline')} />
      )}
      {network.isConnected && syncFailure && (
        <Notice
          tone="warning"
          message={t('backup.notices.syncFailed', { reason: t(`backup.reasons.${syncFailure}`) })}
        />
      )}
      {network.isConnected && downloadFailure && (
        <Notice
          tone="warning"
          message={t('backup.file.failedCount', {
            count: Object.keys(downloadFailures).length,
            reason: getFailureText(downloadFailure),
          })}
          action={{ label: t('backup.retry'), onPress: startRestore }}
        />
      )}
      {unsupportedCount > 0 && (
        <Notice
          tone="warning"
          title={t('backup.notices.updateTitle')}
          message={t('backup.notices.update', { count: unsupportedCount })}
        />
      )}
      {unappliedCount > 0 && !syncProgress && (
        <Notice tone="warning" message={t('backup.notices.unapplied', { count: unappliedCount })} />
      )}
      {conflictCopyCount > 0 && (
        <Notice
          message={t('backup.notices.conflict', { count: conflictCopyCount })}
          action={{
            label: t('backup.notices.viewConflicts'),
            onPress: () => navigation.navigate('RecentlyDeleted'),
          }}
        />
      )}
    </>
  );
}
