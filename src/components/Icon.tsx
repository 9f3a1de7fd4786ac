import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';

import type { IconName } from '../config/icons';
import type { ColorName } from '../config/palettes';
import { useAppTheme } from '../context/AppThemeContext';

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value, such as a folder's accent. It overrides `color`. */
  tintColor?: string;
};

/** A decorative glyph. The control that contains it carries the label. */
export function Icon({ name, size = 22, color = 'text', tintColor }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return <Ionicons name={name} size={size} color={tintColor ?? colors[color]} aria-hidden />;
}
