import { useState, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../config/icons';
import { spacing } from '../../config/tokens';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';
import type { GridCursorMove } from '../../types/settings';
import { getCell, MAX_GRID_DIMENSION } from '../../utils/grid/grid';
import type { GridAction, GridEditorState } from '../../utils/grid/gridEditor';
import { hasLine, LINE_KINDS, type LineKind } from '../../utils/grid/gridMarks';
import { Chip } from '../Chip';
import { OptionSheet } from '../OptionSheet';

const CURSOR_MOVES = ['stay', 'right', 'left', 'down'] as const;

const CURSOR_MOVE_ICONS: Record<GridCursorMove, IconName> = {
  stay: 'locate-outline',
  right: 'arrow-forward',
  left: 'arrow-back',
  down: 'arrow-down',
};

const LINE_ICONS: Record<LineKind, IconName> = {
  underRow: 'reorder-two',
  underCell: 'remove',
  leftOfCell: 'chevron-back',
  divisionOver: 'return-up-forward',
  divisionUnder: 'return-down-forward',
};

const INSERTIONS = [
  ['insertRowAbove', 'arrow-up'],
  ['insertRowBelow', 'arrow-down'],
  ['duplicateRow', 'copy'],
] as const;

type GridToolsProps = {
  state: GridEditorState;
  dispatch: Dispatch<GridAction>;
  /** Puts every tool but Carry in a menu, to leave the height to the grid. */
  isCollapsed: boolean;
};

export function GridTools({ state, dispatch, isCollapsed }: GridToolsProps): ReactElement {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const dispatchToStore = useAppDispatch();
  const cursorMove = useAppSelector(({ settings }) => settings.gridCursorMove);
  const [isChoosingMove, setIsChoosingMove] = useState(false);
  const { grid, cursor } = state.history.present;
  const activeCell = getCell(grid, cursor);

  function showLineMenu(): void {
    // A line over a cell is the bottom line of the cell above it.
    const kinds = LINE_KINDS.filter((kind) => kind !== 'divisionOver' || cursor.row > 0);
    const actions = kinds.map((kind) => {
      const name = t(`grid.lines.${kind}`);
      return {
        label: hasLine(grid, cursor, kind) ? t('grid.lines.remove', { name }) : name,
        icon: LINE_ICONS[kind],
        testID: `grid-line-${kind}`,
        onPress: () => dispatch({ type: 'toggleLine', kind }),
      };
    });
    showMenu({ title: t('grid.line'), actions });
  }

  function showRowMenu(): void {
    const insertions = grid.rows.length < MAX_GRID_DIMENSION ? INSERTIONS : [];
    const deletions = grid.rows.length > 1 ? ([['deleteRow', 'trash']] as const) : [];
    const actions = [...insertions, ...deletions].map(([type, icon]) => ({
      label: t(`grid.rowActions.${type}`),
      icon,
      isDestructive: type === 'deleteRow',
      testID: `grid-${type}`,
      onPress: () => dispatch({ type }),
    }));
    showMenu({ title: t('grid.rowNumber', { row: cursor.row + 1 }), actions });
  }

  const moveTool = {
    label: `${t('grid.cursorMove')}: ${t(`grid.cursorMoves.${cursorMove}`)}`,
    icon: CURSOR_MOVE_ICONS[cursorMove],
    testID: 'grid-cursor-move',
    onPress: () => setIsChoosingMove(true),
  };
  const lineTool = { label: t('grid.line'), testID: 'grid-line', onPress: showLineMenu };
  const rowTool = { label: t('grid.row'), testID: 'grid-row', onPress: showRowMenu };
  const crossOutTool = {
    label: t('grid.crossOut'),
    testID: 'grid-cross-out',
    onPress: () => dispatch({ type: 'toggleCrossOut' }),
  };
  const canCrossOut = activeCell.value !== '' || activeCell.isCrossedOut;

  function showToolMenu(): void {
    showMenu({
      title: t('common.moreActions'),
      actions: [
        { ...lineTool, icon: 'remove' },
        ...(canCrossOut ? [{ ...crossOutTool, icon: 'close' as const }] : []),
        { ...rowTool, icon: 'menu' },
        moveTool,
      ],
    });
  }

  return (
    <View style={styles.chips}>
      <Chip
        style={styles.chip}
        role="checkbox"
        label={t('grid.carry')}
        isSelected={state.isCarryMode}
        testID="grid-carry"
        onPress={() => dispatch({ type: 'toggleCarryMode' })}
      />
      {isCollapsed ? (
        <Chip
          style={styles.chip}
          label={t('grid.more')}
          testID="grid-more"
          onPress={showToolMenu}
        />
      ) : (
        <>
          <Chip style={styles.chip} {...lineTool} />
          <Chip
            style={styles.chip}
            {...crossOutTool}
            role="checkbox"
            isSelected={activeCell.isCrossedOut}
            disabled={!canCrossOut}
          />
          <Chip style={styles.chip} {...rowTool} />
          <Chip style={styles.chip} {...moveTool} isSelected={cursorMove !== 'stay'} />
        </>
      )}
      {isChoosingMove && (
        <OptionSheet
          title={t('grid.cursorMove')}
          options={CURSOR_MOVES.map((value) => ({
            value,
            label: t(`grid.cursorMoves.${value}`),
            icon: CURSOR_MOVE_ICONS[value],
            testID: `grid-cursor-move-${value}`,
          }))}
          value={cursorMove}
          onChange={(gridCursorMove) => dispatchToStore(updateSettings({ gridCursorMove }))}
          onClose={() => setIsChoosingMove(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
