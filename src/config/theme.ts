import type { FolderColor } from '../types/records';
import { getPalette, type ColorScheme, type Palette } from './palettes';

/** Every layout is tested up to this scale. The system scale alone can reach 3.5. */
export const MAX_COMBINED_FONT_SCALE = 2;

const LARGE_TEXT_FONT_SCALE = 1.4;

export type ThemeOptions = {
  colorScheme: ColorScheme;
  isHighContrast: boolean;
  fontScale: number;
  hasWideSpacing: boolean;
  isReducedMotion: boolean;
  accentColor?: FolderColor;
};

export type Theme = ThemeOptions &
  Palette & {
    /** True when side-by-side layouts should reflow into a column. */
    isLargeText: boolean;
    cardShadow: string;
    raisedShadow: string;
  };

export function combineFontScales(appFontScale: number, systemFontScale: number): number {
  return Math.min(appFontScale * systemFontScale, MAX_COMBINED_FONT_SCALE);
}

export function createTheme(options: ThemeOptions): Theme {
  const palette = getPalette(options.colorScheme, options.isHighContrast);
  const accent = options.accentColor && palette.folderColors[options.accentColor];

  return {
    ...options,
    ...palette,
    colors: accent
      ? { ...palette.colors, primary: accent.accent, primaryTint: accent.tint }
      : palette.colors,
    isLargeText: options.fontScale >= LARGE_TEXT_FONT_SCALE,
    cardShadow: '0px 1px 3px rgba(15, 23, 42, 0.06)',
    raisedShadow: '0px 4px 12px rgba(2, 20, 50, 0.22)',
  };
}
