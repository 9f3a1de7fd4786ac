import type { TFunction } from 'i18next';

import type { CellPosition, Grid, GridCell } from './grid';

/** Returns what a screen reader says for a cell: its row, column, value and marks. */
export function describeCell(t: TFunction, { row, col }: CellPosition, cell: GridCell): string {
  const parts = [
    t('grid.cell.position', { row: row + 1, column: col + 1 }),
    cell.value || t('grid.cell.empty'),
    cell.isCrossedOut && t('grid.cell.crossedOut'),
    cell.carry && t('grid.cell.carry', { carry: cell.carry }),
    cell.hasBottomLine && t('grid.cell.bottomLine'),
    cell.hasLeftLine && t('grid.cell.leftLine'),
  ];
  return parts.filter(Boolean).join(', ');
}

/** Returns one sentence for each row that has a value. */
export function describeRows(t: TFunction, grid: Grid): string[] {
  return grid.rows.flatMap((cells, row) => {
    const values = cells.map(({ value }) => value).filter(Boolean);
    return values.length > 0
      ? [t('grid.rowValues', { row: row + 1, values: values.join(' ') })]
      : [];
  });
}
