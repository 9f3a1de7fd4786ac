import { memo, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { describeCell } from '../../utils/grid/describeGrid';
import type { CellPosition, GridCell } from '../../utils/grid/grid';
import type { GridAction } from '../../utils/grid/gridEditor';
import type { GridMetrics } from '../../utils/grid/gridMetrics';
import { GridCellContent } from './GridCellContent';

type SharedProps = { metrics: GridMetrics; dispatch: Dispatch<GridAction> };

type EditableGridRowProps = SharedProps & { row: number; cells: GridCell[] };

// Rows and cells are memoized and do not receive the cursor, so a key renders only its own cell.
export const EditableGridRow = memo(function EditableGridRow({
  cells,
  ...cellProps
}: EditableGridRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {cells.map((cell, col) => (
        <EditableCell key={col} {...cellProps} col={col} cell={cell} />
      ))}
    </View>
  );
});

const EditableCell = memo(function EditableCell({
  row,
  col,
  cell,
  metrics,
  dispatch,
}: SharedProps & CellPosition & { cell: GridCell }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={describeCell(t, { row, col }, cell)}
      testID={`grid-cell-${row}-${col}`}
      style={{ width: metrics.cellSide, height: metrics.cellSide }}
      onPress={() => dispatch({ type: 'select', position: { row, col } })}
    >
      <GridCellContent cell={cell} metrics={metrics} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
