import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { createThemedStyles } from '../../hooks/createThemedStyles';
import { isCellEmpty, type GridCell } from '../../utils/grid/grid';
import type { GridMetrics } from '../../utils/grid/gridMetrics';
import { countCharacters } from '../../utils/text';
import { Text } from '../Text';

const GLYPH_WIDTH_EM = 0.66;
const LINE_HEIGHT_EM = 1.25;

type GridCellContentProps = { cell: GridCell; metrics: GridMetrics };

/** Draws a cell's value and marks, filling its parent. */
export function GridCellContent({ cell, metrics }: GridCellContentProps): ReactElement | null {
  const styles = useStyles();
  if (isCellEmpty(cell)) {
    return null;
  }
  const { value, carry } = cell;
  const { cellSide, fontSize } = metrics;
  // A carry above a value takes the top 38% of the cell.
  const carryHeight = value && carry ? cellSide * 0.38 : cellSide;
  const valueHeight = carry ? cellSide - carryHeight : cellSide;

  function fitText(text: string, maxFontSize: number, height: number): TextStyle {
    const widthLimit = (cellSide - 4) / (countCharacters(text) * GLYPH_WIDTH_EM);
    const size = Math.min(maxFontSize, widthLimit, height / LINE_HEIGHT_EM);
    return { fontSize: size, lineHeight: Math.floor(size * LINE_HEIGHT_EM), letterSpacing: 0 };
  }

  return (
    <View aria-hidden style={styles.content}>
      {carry !== '' && (
        <Text weight="medium" color="danger" style={fitText(carry, fontSize * 0.66, carryHeight)}>
          {carry}
        </Text>
      )}
      {value !== '' && (
        <View style={styles.value}>
          <Text weight="medium" style={fitText(value, fontSize, valueHeight)}>
            {value}
          </Text>
          {cell.isCrossedOut && <View style={[styles.crossOut, { width: valueHeight * 0.8 }]} />}
        </View>
      )}
      {cell.hasBottomLine && <View style={styles.bottomLine} />}
      {cell.hasLeftLine && <View style={styles.leftLine} />}
    </View>
  );
}

const LINE_WIDTH = 2.5;

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  value: { alignItems: 'center', justifyContent: 'center' },
  crossOut: {
    position: 'absolute',
    height: LINE_WIDTH,
    borderRadius: LINE_WIDTH,
    backgroundColor: colors.danger,
    transform: [{ rotate: '-45deg' }],
  },
  bottomLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: LINE_WIDTH,
    backgroundColor: colors.text,
  },
  leftLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: LINE_WIDTH,
    backgroundColor: colors.text,
  },
}));
