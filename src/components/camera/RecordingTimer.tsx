import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_VIDEO_DURATION_SEC } from '../../config/capture';
import { radius, spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { Timestamp } from '../../types/records';
import { formatDuration } from '../../utils/formatting';
import { clamp } from '../../utils/zoom';
import { Text } from '../Text';

const TICK_INTERVAL_MS = 250;

export function RecordingTimer({ startedAt }: { startedAt: Timestamp }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const elapsedSec = Math.floor((useCurrentTime(TICK_INTERVAL_MS) - startedAt) / 1000);
  const elapsed = formatDuration(clamp(elapsedSec, 0, MAX_VIDEO_DURATION_SEC));
  const time = t('camera.timer', { elapsed, max: formatDuration(MAX_VIDEO_DURATION_SEC) });

  return (
    <View
      accessible
      role="timer"
      aria-label={t('camera.recordingTimer', { time })}
      style={styles.pill}
      testID="camera-timer"
    >
      <View style={styles.dot} />
      <Text variant="caption" weight="semibold" color="danger" style={styles.time}>
        {isLargeText ? elapsed : time}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerTint,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.danger },
  time: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
