import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../hooks/useConfirm';
import { useShowError } from '../../hooks/useShowError';
import { useSnackbar } from '../../hooks/useSnackbar';
import { deleteBackupAccount, signOutOfBackup } from '../../store/backup/accountThunks';
import { selectIsSignedIn } from '../../store/backup/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';
import type { BackupSummary } from '../../types/backup';
import { OptionSheet } from '../OptionSheet';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { UsageRow } from './UsageRow';

const VIDEO_NETWORKS = ['wifi', 'any'] as const;

export function BackupOptions({ summary }: { summary: BackupSummary }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showError = useShowError();
  const showSnackbar = useSnackbar();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const videoNetwork = useAppSelector(({ settings }) => settings.videoUploadNetwork);
  const [isVideoSheetOpen, setIsVideoSheetOpen] = useState(false);
  const { pendingCount, remoteFileCount, unappliedCount, unsupportedCount } = summary;

  async function signOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('backup.options.signOutTitle'),
      message: joinParagraphs([
        t('backup.options.signOutMessage'),
        pendingCount > 0 && t('backup.options.pendingWarning', { count: pendingCount }),
        remoteFileCount > 0 && t('backup.options.remoteWarning', { count: remoteFileCount }),
      ]),
      confirmLabel: t('backup.options.signOut'),
    });
    if (isConfirmed) {
      await dispatch(signOutOfBackup());
    }
  }

  async function deleteAccount(): Promise<void> {
    const lostCount = remoteFileCount + unappliedCount + unsupportedCount;
    const isConfirmed = await confirm({
      title: t('backup.options.deleteTitle'),
      message: joinParagraphs([
        t('backup.options.deleteMessage'),
        lostCount > 0 && t('backup.options.lossWarning', { count: lostCount }),
      ]),
      confirmLabel: t('backup.options.deleteAccount'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const isDeleted = await dispatch(deleteBackupAccount());
      showSnackbar({
        message: t(isDeleted ? 'backup.options.deleted' : 'backup.options.deleteFailed'),
      });
    }
  }

  return (
    <>
      <RowGroup>
        <Row
          title={t('backup.options.videos')}
          icon="wifi"
          iconColor="teal"
          value={t(`backup.options.${videoNetwork}`)}
          onPress={() => setIsVideoSheetOpen(true)}
          testID="backup-videos"
        />
        {isSignedIn && <UsageRow />}
        <Row
          title={t('backup.options.signOut')}
          icon="log-out"
          iconColor="amber"
          onPress={() => void signOut().catch(showError)}
          testID="backup-sign-out"
        />
        {isSignedIn && (
          <Row
            title={t('backup.options.deleteAccount')}
            icon="trash"
            isDestructive
            onPress={() => void deleteAccount().catch(showError)}
            testID="backup-delete-account"
          />
        )}
      </RowGroup>
      {isVideoSheetOpen && (
        <OptionSheet
          title={t('backup.options.videos')}
          options={VIDEO_NETWORKS.map((value) => ({ value, label: t(`backup.options.${value}`) }))}
          value={videoNetwork}
          onChange={(videoUploadNetwork) => dispatch(updateSettings({ videoUploadNetwork }))}
          onClose={() => setIsVideoSheetOpen(false)}
        />
      )}
    </>
  );
}

function joinParagraphs(paragraphs: (string | false)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}
