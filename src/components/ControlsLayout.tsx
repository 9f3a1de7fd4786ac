import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape';

// The width of the narrowest phone, which every set of controls fits.
const SIDE_WIDTH = 320;

type ControlsLayoutProps = { controls: ReactNode; children: ReactNode };

/** Shows `controls` under the content, or beside it on a phone in landscape. */
export function ControlsLayout({ controls, children }: ControlsLayoutProps): ReactNode {
  const isPhoneLandscape = useIsPhoneLandscape();

  return (
    <View style={[styles.fill, isPhoneLandscape && styles.columns]}>
      <View style={styles.fill}>{children}</View>
      {isPhoneLandscape ? (
        <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
          {controls}
        </ScrollView>
      ) : (
        controls
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  side: { flexGrow: 0, width: SIDE_WIDTH },
  sideContent: { flexGrow: 1, justifyContent: 'center' },
});
