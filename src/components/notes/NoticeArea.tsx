import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';

/** Holds a notice below a screen's text. At large sizes it scrolls, so the text stays visible. */
export function NoticeArea({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.area}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0, maxHeight: '60%' },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
