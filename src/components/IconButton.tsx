import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../config/icons';
import type { ColorName } from '../config/palettes';
import { MIN_TOUCH_SIZE } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  plain: { background: null, foreground: 'text' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  filled: { background: 'primary', foreground: 'onPrimary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: number;
  color?: ColorName;
  /** Makes the button a toggle, which is filled while it is on. */
  isChecked?: boolean;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  color,
  isChecked,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors, isLargeText } = useAppTheme();
  const { background, foreground } = VARIANT_COLORS[isChecked ? 'filled' : variant];

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      {...touchableProps}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={(isLargeText ? 18 : 12) + size / 4} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
