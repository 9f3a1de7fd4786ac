import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupOverview } from '../../components/backup/BackupOverview';
import { BackupUnavailableView } from '../../components/backup/BackupUnavailableView';
import { Button } from '../../components/Button';
import { ErrorView } from '../../components/ErrorView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StatusView } from '../../components/StatusView';
import { Text } from '../../components/Text';
import { useAdapters } from '../../context/AdaptersContext';
import { useGetBackupSummaryQuery } from '../../store/endpoints/backup';
import { useAppSelector } from '../../store/hooks';
import type { RootScreenProps } from '../../types/routes';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation();
  const { backupTransport } = useAdapters();
  const account = useAppSelector(({ backup }) => backup.account);
  const isAccountLoaded = useAppSelector(({ backup }) => backup.isAccountLoaded);
  const {
    data: summary,
    error,
    refetch,
  } = useGetBackupSummaryQuery(undefined, { refetchOnMountOrArgChange: true });
  const header = <ScreenHeader title={t('backup.title')} />;

  if (!backupTransport) {
    return (
      <Screen header={header}>
        <BackupUnavailableView />
      </Screen>
    );
  }
  if (!summary || !isAccountLoaded) {
    return (
      <Screen header={header}>
        {error ? <ErrorView error={error} onRetry={refetch} /> : <SkeletonRows />}
      </Screen>
    );
  }
  if (!account || account.status === 'signedOut') {
    return (
      <Screen header={header}>
        <StatusView
          icon="cloud-upload"
          title={t('backup.intro.title')}
          message={t('backup.intro.message')}
        >
          <Button
            label={t('backup.intro.signIn')}
            onPress={() => navigation.navigate('SignIn', { restoresAfterSignIn: false })}
            testID="backup-sign-in"
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('backup.intro.optional')}
          </Text>
        </StatusView>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable testID="backup-overview">
      <BackupOverview account={account} summary={summary} />
    </Screen>
  );
}
