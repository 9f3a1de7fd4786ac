import { useMemo, type Dispatch, type ReactElement } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useKeepInView } from '../../hooks/useKeepInView';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { getColumnCount, type CellPosition } from '../../utils/grid/grid';
import type { GridAction, GridEditorState } from '../../utils/grid/gridEditor';
import { findCarryPosition } from '../../utils/grid/gridMarks';
import { getGridMetrics } from '../../utils/grid/gridMetrics';
import { EditableGridRow } from './EditableGridRow';
import { GridLines } from './GridLines';

const PAPER_MARGIN = 7;

type EditableGridProps = { state: GridEditorState; dispatch: Dispatch<GridAction> };

export function EditableGrid({ state, dispatch }: EditableGridProps): ReactElement {
  const { fontScale } = useAppTheme();
  const styles = useStyles();
  const [viewport, handleLayout] = useLayoutSize();
  const { grid, cursor } = state.history.present;
  const metrics = useMemo(
    () => getGridMetrics(grid.cellSize, fontScale),
    [grid.cellSize, fontScale],
  );
  const { cellSide } = metrics;
  const carryPosition = state.isCarryMode ? findCarryPosition(grid, cursor) : null;
  const inputPosition = carryPosition ?? cursor;

  const verticalScrollProps = useKeepInView({
    axis: 'y',
    start: PAPER_MARGIN + inputPosition.row * cellSide,
    length: cellSide,
    viewportLength: viewport.height,
  });
  const horizontalScrollProps = useKeepInView({
    axis: 'x',
    start: PAPER_MARGIN + inputPosition.col * cellSide,
    length: cellSide,
    viewportLength: viewport.width,
  });

  function getCellFrame({ row, col }: CellPosition): ViewStyle {
    return { top: row * cellSide, left: col * cellSide, width: cellSide, height: cellSide };
  }

  return (
    <View style={styles.paper}>
      <ScrollView
        {...verticalScrollProps}
        keyboardShouldPersistTaps="always"
        onLayout={handleLayout}
      >
        <ScrollView
          {...horizontalScrollProps}
          horizontal
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.scrollContent}
        >
          <View>
            <View style={[styles.column, { left: cursor.col * cellSide, width: cellSide }]} />
            <GridLines rowCount={grid.rows.length} columnCount={getColumnCount(grid)} />
            {grid.rows.map((cells, row) => (
              <EditableGridRow
                key={row}
                row={row}
                cells={cells}
                metrics={metrics}
                dispatch={dispatch}
              />
            ))}
            <View testID="grid-cursor" style={[styles.cursor, getCellFrame(cursor)]} />
            {carryPosition && (
              <View style={[styles.cursor, styles.carryCursor, getCellFrame(carryPosition)]} />
            )}
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  paper: {
    flexShrink: 1,
    marginHorizontal: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: PAPER_MARGIN },
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    opacity: 0.7,
    backgroundColor: colors.primaryTint,
  },
  cursor: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: 3,
    borderRadius: 6,
    borderColor: colors.primary,
  },
  carryCursor: { borderColor: colors.danger, borderStyle: 'dashed' },
}));
