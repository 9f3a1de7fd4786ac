import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { DarkThemeProvider } from '../../context/AppThemeContext';
import { Screen } from '../Screen';

type DarkScreenProps = {
  header: ReactNode;
  testID: string;
  children?: ReactNode;
};

/** A full-width screen that is dark in every appearance, so that the picture stands out. */
export function DarkScreen({ children, ...screenProps }: DarkScreenProps): ReactElement {
  const isFocused = useIsFocused();

  return (
    <DarkThemeProvider>
      {isFocused && <StatusBar style="light" />}
      <Screen {...screenProps} isFullWidth>
        {children}
      </Screen>
    </DarkThemeProvider>
  );
}
