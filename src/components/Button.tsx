import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '../config/icons';
import type { ColorName } from '../config/palettes';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  dangerTinted: { background: 'dangerTint', foreground: 'danger' },
  text: { background: null, foreground: 'primary' },
  onBanner: { background: 'onBanner', foreground: 'bannerAccent' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

// With large text, a longer label wraps and would leave its icon stranded at the edge.
const MAX_LARGE_LABEL_LENGTH_WITH_ICON = 12;

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isCompact?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  isCompact = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors, isHighContrast, isLargeText } = useAppTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const hasRoomForIcon = !isLargeText || label.length <= MAX_LARGE_LABEL_LENGTH_WITH_ICON;

  return (
    <Touchable
      {...touchableProps}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isLargeText && styles.narrowPadding,
        isCompact && styles.compact,
        isCompact && !background && styles.narrowPadding,
        background && { backgroundColor: colors[background] },
        background && isHighContrast && { borderWidth: 1, borderColor: colors[foreground] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && hasRoomForIcon && !isLoading && (
        <Icon name={icon} color={foreground} size={isLargeText ? 26 : 20} />
      )}
      <Text weight="semibold" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  narrowPadding: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
