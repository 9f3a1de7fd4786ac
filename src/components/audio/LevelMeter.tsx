import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../context/AppThemeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useAppSelector } from '../../store/hooks';
import { Waveform } from './Waveform';

/** The microphone's levels over the last few seconds, newest on the right. */
export function LevelMeter(): ReactNode {
  const { isLargeText } = useAppTheme();
  const levels = useAppSelector((state) => state.recording.meterLevels);
  const isLive = useAppSelector((state) => state.recording.status === 'recording');
  const [{ width }, onLayout] = useLayoutSize();
  const height = isLargeText ? 48 : 112;

  return (
    <View aria-hidden onLayout={onLayout} style={[styles.meter, { height }]} testID="audio-meter">
      {width > 0 && (
        <Waveform levels={levels} progress={isLive ? 1 : 0} width={width} height={height} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { width: '100%', maxWidth: 344 },
});
