import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  label: string;
  isOnBanner?: boolean;
  testID?: string;
};

export function ProgressBar({ progress, label, isOnBanner, testID }: ProgressBarProps): ReactNode {
  const { colors } = useAppTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      testID={testID}
      style={[
        styles.bar,
        { backgroundColor: isOnBanner ? colors.bannerTrack : colors.surfaceMuted },
      ]}
    >
      <View
        style={[
          styles.bar,
          {
            width: `${percentage}%`,
            backgroundColor: isOnBanner ? colors.onBanner : colors.primary,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
});
