import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useGetMediaFileQuery } from '../../store/endpoints/mediaFiles';
import type { VideoContent } from '../../types/blockContent';
import { formatDuration } from '../../utils/formatting';
import { RemoteFileNotice } from '../backup/RemoteFileNotice';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { BlockBodyProps } from './BlockBodyProps';
import { MissingFileNotice } from './MissingFileNotice';

const PLAY_BUTTON_SIZE = 60;

/** Shows only the poster. The player exists only on its own screen. */
export function VideoBlockBody({ block, onLongPress }: BlockBodyProps<VideoContent>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { fileId, posterFileId, durationSec, caption } = block.content;
  const { currentData: video, isError } = useGetMediaFileQuery(fileId);
  const { currentData: poster } = useGetMediaFileQuery(posterFileId ?? skipToken);
  const isRemote = video?.file.state === 'remote';

  if (isError || (video?.uri === null && !isRemote)) {
    return <MissingFileNotice />;
  }
  const posterUri = poster?.thumbnailUri ?? poster?.uri;
  const duration = formatDuration(durationSec);

  return (
    <>
      <Touchable
        aria-label={t('viewer.videoLabel', {
          name: caption ?? t('common.blockKinds.video'),
          duration,
        })}
        accessibilityHint={t('viewer.openHint')}
        onPress={() => navigation.navigate('VideoPlayer', { blockId: block.id })}
        onLongPress={onLongPress}
        style={styles.frame}
        testID="block-video"
      >
        {posterUri && (
          <Image
            source={{ uri: posterUri }}
            accessibilityLabel=""
            cachePolicy="memory"
            recyclingKey={fileId}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.playButton}>
          <Icon name="play" size={28} color="onPrimary" />
        </View>
        <View style={styles.duration}>
          <Text variant="label" weight="semibold" color="onInverse">
            {duration}
          </Text>
        </View>
      </Touchable>
      {isRemote && <RemoteFileNotice fileId={fileId} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // The triangle's visual centre is left of its box's centre.
    paddingLeft: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
  duration: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: colors.inverseSurface,
  },
}));
