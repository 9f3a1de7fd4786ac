import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { GridContent } from '../../types/blockContent';
import { describeRows } from '../../utils/grid/describeGrid';
import { fromGridContent, listFilledCells } from '../../utils/grid/grid';
import { getGridMetrics } from '../../utils/grid/gridMetrics';
import { GridCellContent } from '../grid/GridCellContent';
import { GridLines } from '../grid/GridLines';
import { Touchable } from '../Touchable';
import type { BlockBodyProps } from './BlockBodyProps';

// A card's cells are no touch targets, so they can shrink this far before the grid scrolls.
const MIN_SIDE_RATIO = 0.6;
const MAX_SIDE_RATIO = 0.85;

export function GridBlockBody({
  block: { id: blockId, classId, section, content },
  canEdit,
  onLongPress,
}: BlockBodyProps<GridContent>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useAppTheme();
  const [viewport, handleLayout] = useLayoutSize();
  const grid = useMemo(() => fromGridContent(content), [content]);

  const editorMetrics = getGridMetrics(content.cellSize, fontScale);
  const fittingRatio = (viewport.width - 2 * spacing.lg) / content.cols / editorMetrics.cellSide;
  // A grid that does not open in the editor is shown at the editor's size.
  const sideRatio = canEdit ? Math.min(Math.max(fittingRatio, MIN_SIDE_RATIO), MAX_SIDE_RATIO) : 1;
  const side = Math.floor(editorMetrics.cellSide * sideRatio);
  const metrics = { cellSide: side, fontSize: editorMetrics.fontSize * 0.9 };

  const frameProps = {
    'aria-label': [content.caption ?? t('common.blockKinds.grid'), ...describeRows(t, grid)].join(
      '. ',
    ),
    testID: 'grid-block',
    style: styles.frame,
  };
  const paper = (
    <View style={{ width: side * content.cols, height: side * content.rows }}>
      <GridLines rowCount={content.rows} columnCount={content.cols} />
      {listFilledCells(grid).map(({ row, col, cell }) => (
        <View
          key={`${row}-${col}`}
          style={[styles.cell, { top: row * side, left: col * side, width: side, height: side }]}
        >
          <GridCellContent cell={cell} metrics={metrics} />
        </View>
      ))}
    </View>
  );

  return (
    <ScrollView horizontal contentContainerStyle={styles.scrollContent} onLayout={handleLayout}>
      {canEdit ? (
        <Touchable
          {...frameProps}
          onLongPress={onLongPress}
          onPress={() =>
            navigation.navigate('GridEditor', { blockId, target: { classId, section } })
          }
        >
          {paper}
        </Touchable>
      ) : (
        <View {...frameProps} accessible role="img" tabIndex={0}>
          {paper}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  frame: { flexGrow: 1, alignItems: 'center', padding: spacing.lg, paddingTop: 0 },
  cell: { position: 'absolute' },
});
