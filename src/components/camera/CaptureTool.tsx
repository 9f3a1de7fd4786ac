import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../config/icons';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

type CaptureToolProps = Omit<TouchableProps, 'children'> & { icon: IconName; label: string };

/** A round button over its label. At large text the label is only spoken, to leave the picture room. */
export function CaptureTool({ icon, label, ...touchableProps }: CaptureToolProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const isExpanded = touchableProps['aria-expanded'];

  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.tool}>
      <View style={[styles.circle, isExpanded && styles.expandedCircle]}>
        <Icon name={icon} size={isLargeText ? 32 : 24} color={isExpanded ? 'onPrimary' : 'text'} />
      </View>
      {!isLargeText && <Text variant="label">{label}</Text>}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  tool: { minWidth: 76, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: isLargeText ? 60 : MIN_TOUCH_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  expandedCircle: { backgroundColor: colors.primary },
}));
