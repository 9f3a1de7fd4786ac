import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useGetMediaFileQuery } from '../../store/endpoints/mediaFiles';
import type { AudioContent } from '../../types/blockContent';
import { AudioPlayer } from '../audio/AudioPlayer';
import { Notice } from '../Notice';
import type { BlockBodyProps } from './BlockBodyProps';

export function AudioBlockBody({ block: { content } }: BlockBodyProps<AudioContent>): ReactNode {
  const { t } = useTranslation();
  const { currentData, isError } = useGetMediaFileQuery(content.fileId);

  function renderContent(): ReactNode {
    if (isError || currentData?.uri === null) {
      return <Notice tone="warning" message={t('common.errors.missing_file')} />;
    }
    return <AudioPlayer key={content.fileId} content={content} uri={currentData?.uri ?? null} />;
  }

  return <View style={styles.body}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
