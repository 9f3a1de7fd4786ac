import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../config/icons';
import { radius, spacing } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';
import { useAccent } from '../hooks/useAccent';
import type { FolderColor } from '../types/records';
import { Icon } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; icon?: IconName; color?: FolderColor; testID?: string };

export function Badge({ label, icon, color, testID }: BadgeProps): ReactNode {
  const { fontScale } = useAppTheme();
  const { accent, tint } = useAccent(color);

  return (
    <View style={styles.container} testID={testID}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={14 * fontScale} tintColor={accent} />}
        <Text variant="label" weight="semibold" style={[styles.label, { color: accent }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The container takes the parent's alignment, and the badge keeps the width of its label.
  container: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
