import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { AudioContent } from '../../types/blockContent';
import { resampleLevels } from '../../utils/audioLevels';
import { formatDuration } from '../../utils/formatting';
import { Waveform } from './Waveform';

type SeekBarProps = {
  content: AudioContent;
  label: string;
  positionMs: number;
  onSeek: (positionMs: number) => void;
};

const BAR_PITCH = 6;
const WAVEFORM_HEIGHT = 34;
// Below the distance at which the section pager takes over a horizontal drag.
const DRAG_THRESHOLD = 4;
const SCREEN_READER_STEP_COUNT = 20;

/** The recorded levels as a slider: tap or drag to seek. Dots show the bookmarks. */
export function SeekBar({ content, label, positionMs, onSeek }: SeekBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ width }, onLayout] = useLayoutSize();
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const durationMs = Math.max(1, content.durationSec * 1000);
  const shownMs = dragPositionMs ?? positionMs;
  const stepMs = Math.max(1000, durationMs / SCREEN_READER_STEP_COUNT);

  const getPositionMs = (x: number): number => Math.min(Math.max(x / width, 0), 1) * durationMs;
  const getOffset = (offsetMs: number): number => Math.min(offsetMs / durationMs, 1) * width;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }, isSuccess) => isSuccess && onSeek(getPositionMs(x)));
  const drag = Gesture.Pan()
    .withTestId('audio-seek-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDragPositionMs(getPositionMs(x)))
    .onEnd(({ x }, isSuccess) => isSuccess && onSeek(getPositionMs(x)))
    .onFinalize(() => setDragPositionMs(null));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // iOS has no trait for role="slider".
        accessibilityRole="adjustable"
        aria-label={t('audio.player.position', { label })}
        aria-valuemin={0}
        aria-valuemax={content.durationSec}
        aria-valuenow={Math.floor(shownMs / 1000)}
        aria-valuetext={t('audio.player.positionValue', {
          position: formatDuration(shownMs / 1000),
          duration: formatDuration(content.durationSec),
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(positionMs + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs))
        }
        onLayout={onLayout}
        style={styles.bar}
        testID="audio-seek"
      >
        {width > 0 && (
          <Waveform
            levels={resampleLevels(content.levels, Math.ceil(width / BAR_PITCH))}
            progress={shownMs / durationMs}
            width={width}
            height={WAVEFORM_HEIGHT}
          />
        )}
        {content.bookmarksMs.map((bookmarkMs) => (
          <View key={bookmarkMs} style={[styles.bookmark, { left: getOffset(bookmarkMs) }]} />
        ))}
        {shownMs > 0 && <View style={[styles.playhead, { left: getOffset(shownMs) }]} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  bookmark: {
    position: 'absolute',
    top: 0,
    width: 6,
    height: 6,
    marginLeft: -3,
    borderRadius: 3,
    backgroundColor: colors.primary,
  },
  playhead: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
