import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { MAX_RECORDING_SEC } from '../../services/audioRecording';
import { useAppSelector } from '../../store/hooks';
import { selectRecordedSeconds, selectRecordingStatus } from '../../store/recordingSlice';
import { formatDuration } from '../../utils/formatting';
import { Badge } from '../Badge';
import { Text } from '../Text';
import { LevelMeter } from './LevelMeter';

const TIMER_FONT_SIZE = 64;

/** The status, timer, level meter and bookmarks of the recording in progress. */
export function RecordingProgress(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const isCompact = useIsPhoneLandscape() || isLargeText;
  const status = useAppSelector(selectRecordingStatus);
  const bookmarksMs = useAppSelector((state) => state.recording.bookmarksMs);
  const isLive = status === 'recording';

  return (
    <ScrollView contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
      <Badge
        label={t(`audio.status.${status === 'idle' ? 'starting' : status}`)}
        icon={isLive ? 'ellipse' : 'ellipse-outline'}
        color={isLive ? 'red' : 'slate'}
        testID="audio-status"
      />
      <Timer />
      <LevelMeter />
      <View style={styles.bookmarks}>
        {bookmarksMs.map((bookmarkMs) => (
          <Badge key={bookmarkMs} icon="bookmark" label={formatDuration(bookmarkMs / 1000)} />
        ))}
      </View>
    </ScrollView>
  );
}

function Timer(): ReactNode {
  const { t } = useTranslation();
  const recordedSeconds = useAppSelector(selectRecordedSeconds);

  return (
    <View accessible role="timer">
      <Text variant="display" align="center" style={styles.timer} testID="audio-timer">
        {formatDuration(recordedSeconds)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('audio.limit', { duration: formatDuration(MAX_RECORDING_SEC) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  compactContent: { gap: spacing.sm, paddingVertical: spacing.xs },
  // It does not scale: it is already larger than the display style at 200%.
  timer: {
    fontSize: TIMER_FONT_SIZE,
    lineHeight: TIMER_FONT_SIZE * 1.25,
    fontVariant: ['tabular-nums'],
  },
  bookmarks: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
