import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../hooks/useConfirm';
import { useSnackbar } from '../../hooks/useSnackbar';
import { restoreOutcomeChanged, type RestoreOutcome } from '../../store/backupSlice';
import {
  useAcknowledgeConflictsMutation,
  useCountNewConflictsQuery,
} from '../../store/endpoints/backup';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Tells the student about a restore, a conflict or an expired session, on whichever screen. */
export function BackupNotices(): null {
  useRestoreNotice();
  useConflictNotice();
  useExpiredSessionNotice();
  return null;
}

function useRestoreNotice(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const outcome = useAppSelector(({ backup }) => backup.restoreOutcome);

  const announce = useEffectEvent(async (result: RestoreOutcome) => {
    const { changedCount: count, hasUnprotectedFeedback } = result;
    dispatch(restoreOutcomeChanged(null));
    if (count !== null) {
      showSnackbar({
        message:
          count > 0
            ? t('backup.notices.restored', { count })
            : t('backup.notices.nothingToRestore'),
      });
    }
    const wantsPin =
      hasUnprotectedFeedback &&
      (await confirm({
        title: t('backup.notices.pinTitle'),
        message: t('backup.notices.pinMessage'),
        confirmLabel: t('backup.notices.pinConfirm'),
        cancelLabel: t('backup.notices.pinCancel'),
      }));
    if (wantsPin) {
      navigation.navigate('TeacherPinSettings');
    }
  });

  useEffect(() => {
    if (outcome) {
      void announce(outcome);
    }
  }, [outcome]);
}

function useConflictNotice(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const hasAccount = useAppSelector(({ backup }) => backup.account !== null);
  const { data: conflictCount = 0 } = useCountNewConflictsQuery(undefined, { skip: !hasAccount });
  const [acknowledgeConflicts] = useAcknowledgeConflictsMutation();

  const announce = useEffectEvent((count: number) => {
    showSnackbar({
      message: t('backup.notices.conflict', { count }),
      action: {
        label: t('backup.notices.viewConflicts'),
        onPress: () => navigation.navigate('RecentlyDeleted'),
      },
    });
    void acknowledgeConflicts();
  });

  useEffect(() => {
    if (conflictCount > 0) {
      announce(conflictCount);
    }
  }, [conflictCount]);
}

function useExpiredSessionNotice(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isExpired = useAppSelector(({ backup }) => backup.account?.status === 'expired');

  const announce = useEffectEvent(() =>
    showSnackbar({
      message: t('backup.status.expired'),
      action: {
        label: t('backup.intro.signIn'),
        onPress: () => navigation.navigate('SignIn', { restoresAfterSignIn: false }),
      },
    }),
  );

  useEffect(() => {
    if (isExpired) {
      announce();
    }
  }, [isExpired]);
}
