import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../hooks/createThemedStyles';

type GridLinesProps = { rowCount: number; columnCount: number };

/** The squared paper. It fills its parent, with one view for each line instead of each cell. */
export const GridLines = memo(function GridLines({
  rowCount,
  columnCount,
}: GridLinesProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.layer}>
        {Array.from({ length: rowCount + 1 }, (_, index) => (
          <View key={index} style={styles.horizontalLine} />
        ))}
      </View>
      <View style={[styles.layer, styles.columns]}>
        {Array.from({ length: columnCount + 1 }, (_, index) => (
          <View key={index} style={styles.verticalLine} />
        ))}
      </View>
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', pointerEvents: 'none' },
  columns: { flexDirection: 'row' },
  horizontalLine: { height: 1, backgroundColor: colors.gridLine },
  verticalLine: { width: 1, backgroundColor: colors.gridLine },
}));
