import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { spacing } from '../config/tokens';

/** The space kept above the focused input, for its label. */
const INPUT_LABEL_MARGIN = 48;

/** The keyboard shortens a sheet instead of covering it, which can hide the focused input. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
          scrollViewRef.current?.scrollTo({ y: Math.max(0, y - INPUT_LABEL_MARGIN) }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
