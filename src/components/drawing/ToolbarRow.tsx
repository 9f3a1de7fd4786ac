import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../config/tokens';

/** One of the toolbar's three groups. They stack on a phone and share lines on a wide screen. */
export function ToolbarRow(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexBasis: 6 * MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.xs / 2,
  },
});
