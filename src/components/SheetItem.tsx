import type { ReactNode } from 'react';

import type { IconName } from '../config/icons';
import { radius, spacing } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import type { FolderColor } from '../types/records';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SheetItemProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: FolderColor;
  /** Makes the item a radio button. */
  isChecked?: boolean;
  isDestructive?: boolean;
  testID?: string;
};

/** One row of an action menu or an option sheet. */
export function SheetItem({
  label,
  onPress,
  icon,
  iconColor,
  isChecked,
  isDestructive = false,
  testID,
}: SheetItemProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useAppTheme();

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={onPress}
      testID={testID}
      style={[styles.item, isChecked && styles.checkedItem]}
    >
      {icon && (
        <IconTile
          icon={icon}
          color={isDestructive ? 'red' : iconColor}
          size={isLargeText ? 32 : 40}
        />
      )}
      <Text weight="medium" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
        {label}
      </Text>
      {isChecked && <Icon name="checkmark" color="primary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  checkedItem: { backgroundColor: colors.primaryTint },
  label: { flex: 1 },
}));
