import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../config/tokens';
import { Text } from '../Text';

const MAX_HEIGHT_FRACTION = 0.2;

/** A long caption scrolls, so that it leaves most of the screen to the picture. */
export function ViewerCaption({ caption }: { caption: string }): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;

  return (
    <ScrollView nestedScrollEnabled style={[styles.scroller, { maxHeight }]}>
      <Text align="center" style={styles.text}>
        {caption}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginVertical: spacing.sm },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
