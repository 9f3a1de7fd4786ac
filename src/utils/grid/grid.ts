import { dequal } from 'dequal/lite';

import type { GridCellSize, GridContent, GridMark } from '../../types/blockContent';

export const MAX_GRID_DIMENSION = 30;
export const MAX_CELL_LENGTH = 4;
export const MAX_CARRY_LENGTH = 2;

export type GridCell = Omit<GridMark, 'row' | 'col'> & { value: string };
export type CellPosition = { row: number; col: number };

/** Immutable. An operation keeps the identity of every row and cell that it does not change. */
export type Grid = { cellSize: GridCellSize; rows: GridCell[][] };

export const EMPTY_CELL: GridCell = {
  value: '',
  carry: '',
  isCrossedOut: false,
  hasBottomLine: false,
  hasLeftLine: false,
};

export function createGrid(rowCount: number, columnCount: number): Grid {
  return resizeGrid({ cellSize: 'm', rows: [] }, rowCount, columnCount);
}

export function getColumnCount(grid: Grid): number {
  return grid.rows[0]?.length ?? 0;
}

export function getCell(grid: Grid, { row, col }: CellPosition): GridCell {
  return grid.rows[row]?.[col] ?? EMPTY_CELL;
}

export function isCellEmpty(cell: GridCell): boolean {
  return dequal(cell, EMPTY_CELL);
}

/** Returns `grid` itself when nothing changes, or when `position` is outside it. */
export function updateCell(grid: Grid, position: CellPosition, changes: Partial<GridCell>): Grid {
  const cells = grid.rows[position.row];
  const cell = cells?.[position.col];
  if (!cells || !cell || dequal(cell, { ...cell, ...changes })) {
    return grid;
  }
  const updatedCells = cells.map((other, col) =>
    col === position.col ? { ...cell, ...changes } : other,
  );
  return { ...grid, rows: grid.rows.map((other) => (other === cells ? updatedCells : other)) };
}

export function resizeGrid(grid: Grid, rowCount: number, columnCount: number): Grid {
  for (const dimension of [rowCount, columnCount]) {
    if (dimension < 1 || dimension > MAX_GRID_DIMENSION) {
      throw new RangeError(`Dimensions must be 1 to ${MAX_GRID_DIMENSION}, got ${dimension}`);
    }
  }
  const rows = Array.from({ length: rowCount }, (_, row) =>
    Array.from({ length: columnCount }, (_, col) => getCell(grid, { row, col })),
  );
  return { ...grid, rows };
}

export function hasContentOutside(grid: Grid, rowCount: number, columnCount: number): boolean {
  return listFilledCells(grid).some(({ row, col }) => row >= rowCount || col >= columnCount);
}

export function listFilledCells(grid: Grid): (CellPosition & { cell: GridCell })[] {
  return grid.rows.flatMap((cells, row) =>
    cells.flatMap((cell, col) => (isCellEmpty(cell) ? [] : [{ row, col, cell }])),
  );
}

/** Inserts a copy of `cells`, or an empty row. A full grid is returned unchanged. */
export function insertRow(grid: Grid, rowIndex: number, cells?: GridCell[]): Grid {
  if (grid.rows.length >= MAX_GRID_DIMENSION) {
    return grid;
  }
  const row = Array.from({ length: getColumnCount(grid) }, (_, col) => cells?.[col] ?? EMPTY_CELL);
  return { ...grid, rows: [...grid.rows.slice(0, rowIndex), row, ...grid.rows.slice(rowIndex)] };
}

/** The only row of a grid is not deleted. */
export function deleteRow(grid: Grid, rowIndex: number): Grid {
  return grid.rows.length === 1
    ? grid
    : { ...grid, rows: grid.rows.filter((_, row) => row !== rowIndex) };
}

export function toGridContent(grid: Grid, caption: string | null): GridContent {
  const marks = listFilledCells(grid).flatMap(({ row, col, cell: { value: _value, ...mark } }) =>
    isCellEmpty({ ...mark, value: '' }) ? [] : [{ row, col, ...mark }],
  );
  return {
    kind: 'grid',
    rows: grid.rows.length,
    cols: getColumnCount(grid),
    cellSize: grid.cellSize,
    cells: grid.rows.map((cells) => cells.map(({ value }) => value)),
    marks,
    caption,
  };
}

export function fromGridContent({ rows, cols, cellSize, cells, marks }: GridContent): Grid {
  const gridRows = Array.from({ length: rows }, (_, row) =>
    Array.from({ length: cols }, (_, col) => ({ ...EMPTY_CELL, value: cells[row]?.[col] ?? '' })),
  );
  return marks.reduce<Grid>((grid, { row, col, ...mark }) => updateCell(grid, { row, col }, mark), {
    cellSize,
    rows: gridRows,
  });
}
