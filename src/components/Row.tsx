import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../config/icons';
import type { ColorName } from '../config/palettes';
import { spacing } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';
import type { FolderColor } from '../types/records';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type RowProps = {
  title: string;
  icon?: IconName;
  iconColor?: FolderColor;
  subtitle?: string;
  subtitleColor?: ColorName;
  value?: string;
  onPress?: () => void;
  /** Replaces the chevron. A row with `onPress` must not hold another control here. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  testID?: string;
};

export function Row({ onPress, trailing, testID, ...contentProps }: RowProps): ReactNode {
  if (!onPress) {
    return (
      <View testID={testID}>
        <RowContent {...contentProps} trailing={trailing} />
      </View>
    );
  }

  return (
    <Touchable onPress={onPress} testID={testID}>
      <RowContent {...contentProps} trailing={trailing} hasChevron={!trailing} />
    </Touchable>
  );
}

/** With large text, the title takes the full width and a value or control moves below it. */
export function RowContent({
  title,
  icon,
  iconColor,
  subtitle,
  subtitleColor = 'textSecondary',
  value,
  trailing,
  isDestructive = false,
  hasChevron = false,
}: Omit<RowProps, 'onPress' | 'testID'> & { hasChevron?: boolean }): ReactNode {
  const { isLargeText } = useAppTheme();

  const tile = icon && <IconTile icon={icon} color={isDestructive ? 'red' : iconColor} />;
  const chevron = hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  const isStacked = isLargeText && Boolean(value || trailing);
  const texts = (
    <View style={!isStacked && styles.texts}>
      <Text weight="medium" color={isDestructive ? 'danger' : 'text'}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color={subtitleColor}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  const valueText = value ? (
    <Text
      variant="caption"
      color="textSecondary"
      align={isLargeText ? 'left' : 'right'}
      style={!isLargeText && styles.value}
    >
      {value}
    </Text>
  ) : null;

  if (isStacked) {
    return (
      <View style={styles.stack}>
        {texts}
        <View style={styles.line}>
          {tile}
          <View style={styles.texts}>{valueText}</View>
          {trailing}
          {chevron}
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.line, styles.row]}>
      {!isLargeText && tile}
      {texts}
      {valueText}
      {trailing}
      {chevron}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  stack: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  value: { maxWidth: '36%' },
});
