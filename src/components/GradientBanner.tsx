import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../config/icons';
import { radius, spacing } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';
import { Icon } from './Icon';

type GradientBannerProps = { icon: IconName; testID?: string; children: ReactNode };

export function GradientBanner({ icon, testID, children }: GradientBannerProps): ReactNode {
  const { bannerGradient, isHighContrast, isLargeText } = useAppTheme();

  return (
    <LinearGradient
      colors={bannerGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      testID={testID}
      style={[styles.banner, isLargeText && styles.narrowPadding]}
    >
      {!isHighContrast && (
        <View style={styles.watermark}>
          <Icon name={icon} size={128} color="onBanner" />
        </View>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.xs, padding: spacing.xl, borderRadius: radius.card, overflow: 'hidden' },
  narrowPadding: { padding: spacing.lg },
  watermark: { position: 'absolute', top: -8, right: -12, opacity: 0.1 },
});
