import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { Adapters } from './src/adapters/Adapters';
import { FONT_ASSETS } from './src/config/fonts';
import { AdaptersContext } from './src/context/AdaptersContext';
import { SettingsThemeProvider } from './src/context/SettingsThemeProvider';
import { useStartup } from './src/hooks/useStartup';
import { reportError } from './src/lib/sentry';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { FatalErrorScreen } from './src/screens/FatalErrorScreen';

export default function App({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <AppContent adapters={adapters} />
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useStartup(adapters);
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (startup.status === 'failed') {
    return <FatalErrorScreen cause="startup" onRetry={startup.retry} />;
  }
  return (
    <Provider store={startup.store}>
      <SettingsThemeProvider>
        <ErrorBoundary
          onError={(error) => reportError(error)}
          fallbackRender={({ resetErrorBoundary }) => (
            <FatalErrorScreen cause="crash" onRetry={resetErrorBoundary} />
          )}
        >
          <NavigationRoot />
        </ErrorBoundary>
      </SettingsThemeProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
