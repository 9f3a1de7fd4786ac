import type { ReactNode } from 'react';

import type { ColorName } from '../../config/palettes';
import { CONTROL_HEIGHT, radius, spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ToolGlyph, type GlyphName } from './ToolGlyph';

type ToolButtonProps = {
  glyph: GlyphName;
  label: string;
  onPress: () => void;
  /** Makes the button one of a radio group. */
  isChecked?: boolean;
  color?: ColorName;
  testID: string;
};

/** Five of these share a row, so at large text the glyph grows and the label is only spoken. */
export function ToolButton({
  glyph,
  label,
  onPress,
  isChecked,
  color = isChecked ? 'primary' : 'textSecondary',
  testID,
}: ToolButtonProps): ReactNode {
  const styles = useStyles();
  const { colors, isLargeText } = useAppTheme();

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.button, isChecked && styles.checkedButton]}
      testID={testID}
    >
      <ToolGlyph name={glyph} size={isLargeText ? 34 : 22} color={colors[color]} />
      {!isLargeText && (
        <Text
          variant="label"
          weight={isChecked ? 'semibold' : 'medium'}
          color={color}
          align="center"
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  checkedButton: {
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0px 0px 0px 1.5px ${colors.primary}`,
  },
}));
