import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { ReminderTapHandler } from '../components/agenda/ReminderTapHandler';
import { AudioNotices } from '../components/audio/AudioNotices';
import { BackupNotices } from '../components/backup/BackupNotices';
import { CaptureNotices } from '../components/camera/CaptureNotices';
import { OverlayProvider } from '../components/OverlayProvider';
import { useAppTheme } from '../context/AppThemeContext';
import { RootNavigator } from './RootNavigator';

export function NavigationRoot(): ReactElement {
  const { colors, colorScheme } = useAppTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, border, primary, surface, text } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, border, primary, text, card: surface },
    };
  }, [colors, colorScheme]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <OverlayProvider>
        <RootNavigator />
        <ReminderTapHandler />
        <AudioNotices />
        <BackupNotices />
        <CaptureNotices />
      </OverlayProvider>
    </NavigationContainer>
  );
}
