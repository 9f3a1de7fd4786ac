import type { Dispatch, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../hooks/useConfirm';
import { GRID_CELL_SIZES } from '../../types/blockContent';
import {
  getColumnCount,
  hasContentOutside,
  MAX_GRID_DIMENSION,
  type Grid,
} from '../../utils/grid/grid';
import type { GridAction } from '../../utils/grid/gridEditor';
import { ChipGroup } from '../ChipGroup';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';

type GridSizeSheetProps = { grid: Grid; dispatch: Dispatch<GridAction>; onClose: () => void };

export function GridSizeSheet({ grid, dispatch, onClose }: GridSizeSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function requestResize(rowCount: number, columnCount: number): Promise<void> {
    const isAllowed =
      !hasContentOutside(grid, rowCount, columnCount) ||
      (await confirm({
        title: t(rowCount < grid.rows.length ? 'grid.shrinkRowTitle' : 'grid.shrinkColumnTitle'),
        message: t('grid.shrinkMessage'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (isAllowed) {
      dispatch({ type: 'resize', rowCount, columnCount });
    }
  }

  return (
    <Sheet title={t('grid.size')} testID="grid-size-sheet" onClose={onClose}>
      <Stepper
        label={t('grid.rows')}
        value={grid.rows.length}
        min={1}
        max={MAX_GRID_DIMENSION}
        testID="grid-rows"
        onChange={(rowCount) => void requestResize(rowCount, getColumnCount(grid))}
      />
      <Stepper
        label={t('grid.columns')}
        value={getColumnCount(grid)}
        min={1}
        max={MAX_GRID_DIMENSION}
        testID="grid-columns"
        onChange={(columnCount) => void requestResize(grid.rows.length, columnCount)}
      />
      <ChipGroup
        label={t('grid.cellSize')}
        isLabelVisible
        options={GRID_CELL_SIZES.map((value) => ({
          value,
          label: t(`grid.cellSizes.${value}`),
          testID: `grid-cell-size-${value}`,
        }))}
        value={grid.cellSize}
        onChange={(cellSize) => dispatch({ type: 'setCellSize', cellSize })}
      />
    </Sheet>
  );
}
