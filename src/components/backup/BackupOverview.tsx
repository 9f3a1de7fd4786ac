import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupActions } from '../../hooks/useBackupActions';
import { useAppSelector } from '../../store/hooks';
import type { BackupAccount, BackupSummary } from '../../types/backup';
import { getBackupStatus } from '../../utils/backup/backupStatus';
import { Button } from '../Button';
import { BackupBanner } from './BackupBanner';
import { BackupOptions } from './BackupOptions';
import { BackupProblems } from './BackupProblems';
import { WaitingRecordList } from './WaitingRecordList';

type BackupOverviewProps = { account: BackupAccount; summary: BackupSummary };

export function BackupOverview({ account, summary }: BackupOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startBackup, startRestore } = useBackupActions();
  const backup = useAppSelector((state) => state.backup);
  const entries = useAppSelector(({ uploadQueue }) => uploadQueue.entries);
  const status = getBackupStatus({ ...backup, account }, entries, summary);

  return (
    <>
      <BackupBanner account={account} status={status} />
      <BackupProblems summary={summary} />
      {summary.waitingRecords.length > 0 && <WaitingRecordList records={summary.waitingRecords} />}
      {account.status === 'signedIn' ? (
        <>
          <Button
            label={t('backup.backUpNow')}
            icon="cloud-upload-outline"
            onPress={() => startBackup()}
            testID="backup-start"
          />
          <Button
            label={t('backup.restore')}
            icon="cloud-download-outline"
            variant="tinted"
            isLoading={status.kind === 'restoring'}
            onPress={startRestore}
            testID="backup-restore"
          />
        </>
      ) : (
        <Button
          label={t('backup.signInAgain')}
          onPress={() => navigation.navigate('SignIn', { restoresAfterSignIn: false })}
          testID="backup-sign-in"
        />
      )}
      <BackupOptions summary={summary} />
    </>
  );
}
