import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTENT_WIDTH, radius, spacing } from '../../config/tokens';
import { DarkThemeProvider, useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useRecordingControls } from '../../hooks/useRecordingControls';
import { useAppSelector } from '../../store/hooks';
import {
  selectRecordedSeconds,
  selectRecordingStatus,
  selectRecordingTarget,
  type RecordingStatus,
} from '../../store/recordingSlice';
import type { BlockTarget } from '../../types/records';
import { formatDuration } from '../../utils/formatting';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type BarStatus = Exclude<RecordingStatus, 'idle'>;

const STATUS_ICONS = {
  starting: 'ellipse-outline',
  recording: 'ellipse',
  paused: 'pause',
  saving: 'ellipse-outline',
  unsaved: 'alert-circle',
} as const;

/** The collapsed recorder. It renders nothing when there is no recording. */
export function RecordingBar(): ReactNode {
  const styles = useStyles();
  const status = useAppSelector(selectRecordingStatus);
  const target = useAppSelector(selectRecordingTarget);

  if (status === 'idle' || !target) {
    return null;
  }
  return (
    <View style={styles.container}>
      <View style={styles.bar} testID="audio-bar">
        <BarLabel status={status} target={target} />
        <BarButtons status={status} />
      </View>
    </View>
  );
}

function BarLabel({ status, target }: { status: BarStatus; target: BlockTarget }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const time = formatDuration(useAppSelector(selectRecordedSeconds));
  const statusText = t(`audio.status.${status}`);
  const isActive = status === 'recording' || status === 'paused';
  const fullText = isActive ? `${statusText} ${time}` : statusText;

  return (
    <Touchable
      // Without the time, which a screen reader would repeat every second.
      aria-label={t('audio.openRecorder', { status: statusText })}
      onPress={() => navigation.navigate('AudioRecorder', { target })}
      style={styles.label}
      testID="audio-bar-open"
    >
      {/* The bar is dark in both themes. */}
      <DarkThemeProvider>
        <Icon name={STATUS_ICONS[status]} size={14} color="danger" />
      </DarkThemeProvider>
      <Text color="onInverse" weight="medium" style={styles.labelText}>
        {isActive && isLargeText ? time : fullText}
      </Text>
    </Touchable>
  );
}

function BarButtons({ status }: { status: BarStatus }): ReactNode {
  const { t } = useTranslation();
  const controls = useRecordingControls();
  const bookmarkCount = useAppSelector((state) => state.recording.bookmarksMs.length);
  const styles = useStyles();
  const isPaused = status === 'paused';
  const buttonProps = { color: 'onInverse', disabled: status === 'saving' } as const;

  if (status === 'unsaved') {
    return (
      <IconButton
        {...buttonProps}
        icon="refresh"
        label={t('common.retry')}
        onPress={controls.retrySave}
      />
    );
  }
  return (
    <>
      <View>
        <IconButton
          {...buttonProps}
          icon="bookmark-outline"
          label={t('audio.mark')}
          onPress={controls.addBookmark}
        />
        {bookmarkCount > 0 && (
          <Text aria-hidden variant="label" color="onInverse" maxScale={1} style={styles.count}>
            {String(bookmarkCount)}
          </Text>
        )}
      </View>
      <IconButton
        {...buttonProps}
        icon={isPaused ? 'mic' : 'pause'}
        label={t(isPaused ? 'audio.resume' : 'audio.pause')}
        onPress={controls.togglePause}
      />
      <IconButton
        {...buttonProps}
        icon="stop"
        label={t('audio.stopAndSave')}
        onPress={controls.stop}
        testID="audio-bar-stop"
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
  },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  labelText: { flexShrink: 1 },
  count: { position: 'absolute', top: 2, right: 2, pointerEvents: 'none' },
}));
