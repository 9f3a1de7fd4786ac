import { getCell, getColumnCount, updateCell, type CellPosition, type Grid } from './grid';

export const LINE_KINDS = [
  'underRow',
  'underCell',
  'leftOfCell',
  'divisionOver',
  'divisionUnder',
] as const;
export type LineKind = (typeof LINE_KINDS)[number];

type Edge = CellPosition & { field: 'hasBottomLine' | 'hasLeftLine' };

/** Draws the line, or removes it when all of it is drawn. */
export function toggleLine(grid: Grid, cursor: CellPosition, kind: LineKind): Grid {
  const edges = listEdges(grid, cursor, kind);
  const isDrawn = hasLine(grid, cursor, kind);
  return edges.reduce((result, edge) => updateCell(result, edge, { [edge.field]: !isDrawn }), grid);
}

export function hasLine(grid: Grid, cursor: CellPosition, kind: LineKind): boolean {
  return listEdges(grid, cursor, kind).every((edge) => getCell(grid, edge)[edge.field]);
}

/**
 * Returns the cell that takes a carry. From an answer, which is an empty cell under a line, that
 * is the top of the same column, so that the cursor can stay on the answer.
 */
export function findCarryPosition(grid: Grid, cursor: CellPosition): CellPosition {
  const cellAbove = getCell(grid, { ...cursor, row: cursor.row - 1 });
  if (getCell(grid, cursor).value !== '' || !cellAbove.hasBottomLine) {
    return cursor;
  }
  let row = cursor.row - 1;
  while (row > 0 && listValueColumns(grid, row).length > 0) {
    row--;
  }
  return { ...cursor, row };
}

function listEdges(grid: Grid, cursor: CellPosition, kind: LineKind): Edge[] {
  const leftEdge: Edge = { ...cursor, field: 'hasLeftLine' };
  switch (kind) {
    case 'underCell':
      return listBottomEdges(cursor.row, cursor.col, cursor.col);
    case 'leftOfCell':
      return [leftEdge];
    case 'underRow': {
      // The line of a sum spans its operator and both of its numbers.
      const columns = [cursor.row - 1, cursor.row].flatMap((row) => listValueColumns(grid, row));
      return columns.length > 0
        ? listBottomEdges(cursor.row, Math.min(...columns), Math.max(...columns))
        : listBottomEdges(cursor.row, 0, getColumnCount(grid) - 1);
    }
    case 'divisionOver':
      return [
        leftEdge,
        ...listBottomEdges(cursor.row - 1, cursor.col, findLastDigit(grid, cursor)),
      ];
    case 'divisionUnder':
      return [leftEdge, ...listBottomEdges(cursor.row, cursor.col, findLastDigit(grid, cursor))];
  }
}

function listBottomEdges(row: number, firstColumn: number, lastColumn: number): Edge[] {
  return Array.from({ length: lastColumn - firstColumn + 1 }, (_, offset) => ({
    row,
    col: firstColumn + offset,
    field: 'hasBottomLine',
  }));
}

function listValueColumns(grid: Grid, row: number): number[] {
  return (grid.rows[row] ?? []).flatMap(({ value }, col) => (value === '' ? [] : [col]));
}

/** Returns the last column of the number that starts at `cursor`. */
function findLastDigit(grid: Grid, cursor: CellPosition): number {
  let col = cursor.col;
  while (getCell(grid, { ...cursor, col: col + 1 }).value !== '') {
    col++;
  }
  return col;
}
