import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAudioPlayback } from '../../hooks/useAudioPlayback';
import type { AudioContent } from '../../types/blockContent';
import { formatDuration } from '../../utils/formatting';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { PlaybackControls } from './PlaybackControls';
import { SeekBar } from './SeekBar';

type AudioPlayerProps = {
  content: AudioContent;
  /** Null while the file's location is loading. */
  uri: string | null;
};

export function AudioPlayer({ content, uri }: AudioPlayerProps): ReactNode {
  const { t } = useTranslation();
  const durationMs = content.durationSec * 1000;
  const playback = useAudioPlayback(uri, durationMs);
  const { status, positionMs, playFrom, pause, seek } = playback;
  const isPlaying = status === 'playing';
  const label = content.caption ?? t('audio.player.defaultLabel');

  return (
    <View style={styles.player}>
      <View style={styles.mainRow}>
        <IconButton
          variant="filled"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'audio.player.pause' : 'audio.player.play', { label })}
          disabled={uri === null}
          onPress={isPlaying ? pause : () => playFrom(positionMs < durationMs ? positionMs : 0)}
          testID="audio-play"
        />
        <SeekBar content={content} label={label} positionMs={positionMs} onSeek={seek} />
        <Text variant="caption" color="textSecondary" testID="audio-duration">
          {formatDuration(content.durationSec)}
        </Text>
      </View>
      {(isPlaying || positionMs > 0) && <PlaybackControls playback={playback} />}
      {content.bookmarksMs.length > 0 && (
        <View style={styles.bookmarks}>
          {content.bookmarksMs.map((bookmarkMs) => {
            const time = formatDuration(bookmarkMs / 1000);
            return (
              <Chip
                key={bookmarkMs}
                icon="bookmark"
                label={time}
                aria-label={t('audio.player.bookmark', { time })}
                onPress={() => playFrom(bookmarkMs)}
              />
            );
          })}
        </View>
      )}
      {status === 'failed' && <Notice tone="danger" message={t('audio.player.failed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  mainRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bookmarks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
