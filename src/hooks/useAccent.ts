import type { Accent } from '../config/palettes';
import { useAppTheme } from '../context/AppThemeContext';
import type { FolderColor } from '../types/records';

/** Returns the accent and tint of `color`, or the theme's own when it is undefined. */
export function useAccent(color: FolderColor | undefined): Accent {
  const { colors, folderColors } = useAppTheme();
  return color ? folderColors[color] : { accent: colors.primary, tint: colors.primaryTint };
}
