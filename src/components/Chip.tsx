import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../config/icons';
import { radius, spacing } from '../config/tokens';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Omit<TouchableProps, 'children' | 'role'> & {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
};

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';

  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="caption" weight="semibold" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: 3 },
  chip: {
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
