import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { combineFontScales, createTheme } from '../config/theme';
import { i18n } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { AppThemeContext } from './AppThemeContext';

/** Applies the student's reading settings and language to everything below it. */
export function SettingsThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const settings = useAppSelector((state) => state.settings);
  const { appearance, isHighContrast, hasWideSpacing, language } = settings;
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const fontScale = combineFontScales(settings.fontScale, useWindowDimensions().fontScale);
  const isReducedMotion = useReducedMotion();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  const theme = useMemo(
    () => createTheme({ colorScheme, isHighContrast, fontScale, hasWideSpacing, isReducedMotion }),
    [colorScheme, isHighContrast, fontScale, hasWideSpacing, isReducedMotion],
  );

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <AppThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </AppThemeContext>
  );
}
