import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../hooks/createThemedStyles';

// Fits the five tool buttons with their labels.
const WIDTH = 340;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Holds the toolbar beside the page. The screen has already applied the safe area here. */
export function SideToolbar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.column}>
      <SafeAreaInsetsContext value={NO_INSETS}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { width: WIDTH, backgroundColor: colors.surface },
}));
