import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { Appearance, PixelRatio } from 'react-native';

import { combineFontScales, createTheme, type Theme } from '../config/theme';
import type { FolderColor } from '../types/records';

/** The default value follows the system, for the error screens that render without the store. */
export const AppThemeContext = createContext<Theme>(
  createTheme({
    colorScheme: Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
    isHighContrast: false,
    fontScale: combineFontScales(1, PixelRatio.getFontScale()),
    hasWideSpacing: false,
    isReducedMotion: false,
  }),
);

export function useAppTheme(): Theme {
  return useContext(AppThemeContext);
}

type AccentProviderProps = { color: FolderColor | undefined; children: ReactNode };

/** Replaces the primary colour and its tint with those of a folder colour. */
export function AccentProvider({ color, children }: AccentProviderProps): ReactNode {
  const parentTheme = useAppTheme();
  const theme = useMemo(
    () => (color ? createTheme({ ...parentTheme, accentColor: color }) : parentTheme),
    [parentTheme, color],
  );

  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}

/** For screens that are dark in every appearance, such as the camera and the video player. */
export function DarkThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const parentTheme = useAppTheme();
  const theme = useMemo(() => createTheme({ ...parentTheme, colorScheme: 'dark' }), [parentTheme]);

  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}
