import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { useBackupActions } from '../../hooks/useBackupActions';
import { useUploadStatus } from '../../hooks/useUploadStatus';
import { selectIsBackupOn } from '../../store/backup/selectors';
import { useGetPendingRecordQuery } from '../../store/endpoints/backup';
import { useGetMediaFileQuery } from '../../store/endpoints/mediaFiles';
import { useAppSelector } from '../../store/hooks';
import type { Block } from '../../types/records';
import { getFileIds } from '../../utils/blockContent';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

const STATE_STYLES = {
  queued: { icon: 'time-outline', color: 'textSecondary' },
  uploading: { icon: 'cloud-upload-outline', color: 'primary' },
  uploaded: { icon: 'cloud-done-outline', color: 'textSecondary' },
  failed: { icon: 'alert-circle', color: 'danger' },
} as const;

/** The last line of a media block's card while backup is on. */
export function BlockUploadStatus({ block }: { block: Block }): ReactElement | null {
  const isBackupOn = useAppSelector(selectIsBackupOn);
  const [fileId] = getFileIds(block.content);
  return isBackupOn && fileId ? <StatusLine blockId={block.id} fileId={fileId} /> : null;
}

function StatusLine({ blockId, fileId }: { blockId: string; fileId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { fontScale } = useAppTheme();
  const { startBackup } = useBackupActions();
  const { currentData: pendingRecord } = useGetPendingRecordQuery(blockId);
  const isRemote = useGetMediaFileQuery(fileId).currentData?.file.state === 'remote';
  const pendingStatus = useUploadStatus(blockId, pendingRecord?.refusalReason ?? null);
  const { state, text } =
    pendingRecord === null
      ? ({ state: 'uploaded', text: t('backup.item.uploaded') } as const)
      : pendingStatus;
  const { icon, color } = STATE_STYLES[state];

  // The block's body already shows the state of its download.
  if (isRemote && !pendingRecord) {
    return null;
  }
  // The line keeps its height while the state loads, so the list does not jump.
  return (
    <View style={styles.line} testID="block-upload-status">
      <View style={[styles.status, pendingRecord === undefined && styles.loading]}>
        <Icon name={icon} size={16 * fontScale} color={color} />
        <Text variant="caption" color={color} style={styles.text}>
          {pendingRecord === undefined ? ' ' : text}
        </Text>
      </View>
      {state === 'failed' && (
        <Button
          label={t('backup.retry')}
          variant="text"
          isCompact
          onPress={() => startBackup(blockId)}
          testID="block-upload-retry"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  status: { flex: 1, minWidth: 180, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  loading: { opacity: 0 },
  text: { flex: 1 },
});
