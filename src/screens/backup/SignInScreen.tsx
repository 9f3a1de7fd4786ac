import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupUnavailableView } from '../../components/backup/BackupUnavailableView';
import { CodeStep } from '../../components/backup/CodeStep';
import { EmailStep } from '../../components/backup/EmailStep';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAdapters } from '../../context/AdaptersContext';
import { useBackupActions } from '../../hooks/useBackupActions';
import { useSignIn } from '../../hooks/useSignIn';
import { selectIsSignedIn } from '../../store/backup/selectors';
import { useAppSelector } from '../../store/hooks';
import type { RootScreenProps } from '../../types/routes';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
  const { restoresAfterSignIn } = route.params;
  const { t } = useTranslation();
  const { backupTransport } = useAdapters();
  const { startRestore } = useBackupActions();
  const account = useAppSelector(({ backup }) => backup.account);
  const [wasSignedIn] = useState(useAppSelector(selectIsSignedIn));

  function leaveSignIn(): void {
    if (restoresAfterSignIn) {
      navigation.replace('Backup');
    } else {
      navigation.goBack();
    }
  }
  const flow = useSignIn(restoresAfterSignIn, leaveSignIn);

  const skipSignIn = useEffectEvent(() => {
    if (restoresAfterSignIn) {
      startRestore();
    }
    leaveSignIn();
  });
  useEffect(() => {
    if (wasSignedIn) {
      skipSignIn();
    }
  }, [wasSignedIn]);

  const header = <ScreenHeader title={t('backup.signIn.title')} />;
  if (!backupTransport || wasSignedIn) {
    return <Screen header={header}>{!backupTransport && <BackupUnavailableView />}</Screen>;
  }
  return (
    <Screen header={header} isScrollable>
      {flow.sentCode ? (
        <CodeStep key={flow.sentCode.sentAt} flow={flow} sentCode={flow.sentCode} />
      ) : (
        <EmailStep
          flow={flow}
          initialEmail={flow.lastEmail ?? (account?.status === 'expired' ? account.email : '')}
          isRestore={restoresAfterSignIn}
        />
      )}
    </Screen>
  );
}
