import type { ReactNode } from 'react';

import type { IconName } from '../config/icons';
import { spacing } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type FloatingButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows the label beside the icon, unless large text would make it cover the list. */
  isExtended?: boolean;
  testID?: string;
};

export function FloatingButton({
  label,
  onPress,
  icon = 'add',
  isExtended = false,
  testID,
}: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const isLabelVisible = isExtended && !isLargeText;

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      testID={testID}
      style={[styles.button, isLabelVisible && styles.extended]}
    >
      <Icon name={icon} size={isLabelVisible ? 24 : 30} color="onPrimary" />
      {isLabelVisible && (
        <Text variant="rowTitle" weight="semibold" color="onPrimary">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText, raisedShadow }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minWidth: isLargeText ? 68 : 56,
    minHeight: isLargeText ? 68 : 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: 18,
    backgroundColor: colors.primary,
    boxShadow: raisedShadow,
  },
  extended: { paddingLeft: spacing.xl, paddingRight: spacing.xxl },
}));
