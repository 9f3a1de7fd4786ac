import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useDownloadFailureText } from '../../hooks/useDownloadFailureText';
import { useFormatters } from '../../hooks/useFormatters';
import { selectIsSignedIn } from '../../store/backup/selectors';
import { requestFileDownload } from '../../store/backup/thunks';
import { useGetMediaFileQuery } from '../../store/endpoints/mediaFiles';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

/** The state of a restored file that is not downloaded yet. Its action downloads that file first. */
export function RemoteFileNotice({ fileId }: { fileId: string }): ReactElement {
  return (
    <View style={styles.container} testID="remote-file">
      <DownloadState fileId={fileId} />
    </View>
  );
}

function DownloadState({ fileId }: { fileId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getFailureText = useDownloadFailureText();
  const sizeBytes = useGetMediaFileQuery(fileId).currentData?.file.sizeBytes ?? 0;
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const failureReason = useAppSelector(({ backup }) => backup.downloadFailures[fileId]);
  const transfer = useAppSelector(({ backup: { download } }) =>
    download.current?.id === fileId ? download.current : null,
  );
  const download = (): void => dispatch(requestFileDownload(fileId));

  if (failureReason) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title={t('backup.file.failed')}
        message={getFailureText(failureReason)}
        action={{ label: t('backup.retry'), onPress: download, testID: 'remote-file-download' }}
      />
    );
  }
  if (transfer) {
    const progress = transfer.transferredBytes / transfer.totalBytes;
    const text = t('backup.file.downloading', { percent: formatPercent(progress) });
    return (
      <>
        <Text variant="caption" color="textSecondary">
          {text}
        </Text>
        <ProgressBar progress={progress} label={text} />
      </>
    );
  }
  const action = isSignedIn
    ? { label: t('backup.file.download', { size: formatBytes(sizeBytes) }), onPress: download }
    : {
        label: t('backup.file.signInToDownload'),
        onPress: () => navigation.navigate('SignIn', { restoresAfterSignIn: false }),
      };
  return (
    <Notice
      icon="cloud-download"
      message={t('backup.file.notDownloaded')}
      action={{ ...action, testID: 'remote-file-download' }}
    />
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm, padding: spacing.md } });
