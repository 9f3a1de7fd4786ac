import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { GridCellSize } from '../../types/blockContent';
import type { GridCursorMove } from '../../types/settings';
import { createHistory, recordChange, redoChange, undoChange, type History } from '../history';
import { countCharacters } from '../text';
import {
  deleteRow,
  getCell,
  getColumnCount,
  insertRow,
  MAX_CARRY_LENGTH,
  MAX_CELL_LENGTH,
  resizeGrid,
  updateCell,
  type CellPosition,
  type Grid,
} from './grid';
import { findCarryPosition, toggleLine, type LineKind } from './gridMarks';

export type Direction = 'left' | 'right' | 'up' | 'down';

/** The history holds the cursor too, so that undo returns to where the change was made. */
type Snapshot = { grid: Grid; cursor: CellPosition };

export type GridEditorState = {
  history: History<Snapshot>;
  /** The next key writes a carry instead of a value. */
  isCarryMode: boolean;
};

export type GridEdit =
  | { type: 'typeKey'; key: string; cursorMove: GridCursorMove }
  | { type: 'backspace'; cursorMove: GridCursorMove }
  | { type: 'setValue'; value: string }
  | { type: 'toggleCrossOut' }
  | { type: 'toggleLine'; kind: LineKind }
  | { type: 'insertRowAbove' | 'insertRowBelow' | 'duplicateRow' | 'deleteRow' }
  | { type: 'resize'; rowCount: number; columnCount: number }
  | { type: 'setCellSize'; cellSize: GridCellSize };

export type GridAction =
  | GridEdit
  | { type: 'select'; position: CellPosition }
  | { type: 'move'; direction: Direction }
  | { type: 'toggleCarryMode' | 'undo' | 'redo' };

const OFFSETS: Record<Direction | 'stay', CellPosition> = {
  stay: { row: 0, col: 0 },
  left: { row: 0, col: -1 },
  right: { row: 0, col: 1 },
  up: { row: -1, col: 0 },
  down: { row: 1, col: 0 },
};

export function createGridEditorState(grid: Grid): GridEditorState {
  // The first row and column of a new sum stay free for its carries and its operator.
  const cursor = clampCursor(grid, { row: 1, col: 1 });
  return { history: createHistory({ grid, cursor }), isCarryMode: false };
}

export function reduceGridEditor(state: GridEditorState, action: GridAction): GridEditorState {
  const { history, isCarryMode } = state;
  const { grid, cursor } = history.present;

  switch (action.type) {
    case 'undo':
      return { history: undoChange(history), isCarryMode: false };
    case 'redo':
      return { history: redoChange(history), isCarryMode: false };
    case 'toggleCarryMode':
      return { history, isCarryMode: !isCarryMode };
    case 'select':
      return { ...state, history: { ...history, present: { grid, cursor: action.position } } };
    case 'move': {
      const position = offsetCursor(grid, cursor, OFFSETS[action.direction]);
      return reduceGridEditor(state, { type: 'select', position });
    }
    default: {
      const edited = applyEdit(history.present, action, isCarryMode);
      const present = { grid: edited.grid, cursor: clampCursor(edited.grid, edited.cursor) };
      return {
        history: present.grid === grid ? { ...history, present } : recordChange(history, present),
        isCarryMode: false,
      };
    }
  }
}

/** Tests whether the action would put more than the maximum of characters in the active cell. */
export function exceedsCellLength(state: GridEditorState, action: GridAction): boolean {
  const { grid, cursor } = state.history.present;
  const value = action.type === 'setValue' ? action.value : getTypedValue(grid, cursor, action);
  return !state.isCarryMode && countCharacters(value) > MAX_CELL_LENGTH;
}

/** A cursor that stays appends each key. A cursor that moves writes one key in each cell. */
function getTypedValue(grid: Grid, cursor: CellPosition, action: GridAction): string {
  if (action.type !== 'typeKey') {
    return '';
  }
  return action.cursorMove === 'stay' ? getCell(grid, cursor).value + action.key : action.key;
}

function applyEdit(snapshot: Snapshot, edit: GridEdit, isCarryMode: boolean): Snapshot {
  const { grid, cursor } = snapshot;
  const cursorBelow = { ...cursor, row: cursor.row + 1 };

  switch (edit.type) {
    case 'typeKey':
      return isCarryMode
        ? writeCarry(snapshot, edit.key)
        : {
            grid: writeValue(snapshot, getTypedValue(grid, cursor, edit)),
            cursor: offsetCursor(grid, cursor, OFFSETS[edit.cursorMove]),
          };
    case 'backspace':
      return isCarryMode
        ? { grid: updateCell(grid, findCarryPosition(grid, cursor), { carry: '' }), cursor }
        : eraseCharacter(snapshot, edit.cursorMove);
    case 'setValue':
      return { grid: writeValue(snapshot, edit.value), cursor };
    case 'toggleCrossOut': {
      const isCrossedOut = !getCell(grid, cursor).isCrossedOut;
      return { grid: updateCell(grid, cursor, { isCrossedOut }), cursor };
    }
    case 'toggleLine':
      return { grid: toggleLine(grid, cursor, edit.kind), cursor };
    case 'insertRowAbove':
      return { grid: insertRow(grid, cursor.row), cursor };
    case 'insertRowBelow':
      return { grid: insertRow(grid, cursorBelow.row), cursor: cursorBelow };
    case 'duplicateRow':
      return { grid: insertRow(grid, cursorBelow.row, grid.rows[cursor.row]), cursor: cursorBelow };
    case 'deleteRow':
      return { grid: deleteRow(grid, cursor.row), cursor };
    case 'resize':
      return { grid: resizeGrid(grid, edit.rowCount, edit.columnCount), cursor };
    case 'setCellSize':
      return { grid: { ...grid, cellSize: edit.cellSize }, cursor };
  }
}

function writeValue({ grid, cursor }: Snapshot, value: string): Grid {
  return countCharacters(value) > MAX_CELL_LENGTH ? grid : updateCell(grid, cursor, { value });
}

/** Appends to the carry, or starts again when it is full. */
function writeCarry({ grid, cursor }: Snapshot, key: string): Snapshot {
  const position = findCarryPosition(grid, cursor);
  const previousCarry = getCell(grid, position).carry;
  const carry = countCharacters(previousCarry) < MAX_CARRY_LENGTH ? previousCarry + key : key;
  return { grid: updateCell(grid, position, { carry }), cursor };
}

/** In a blank cell, a moving cursor first steps back to the cell that was typed last. */
function eraseCharacter({ grid, cursor }: Snapshot, cursorMove: GridCursorMove): Snapshot {
  const { row, col } = OFFSETS[cursorMove];
  const activeCell = getCell(grid, cursor);
  const isBlank = activeCell.value === '' && activeCell.carry === '';
  const position = isBlank ? offsetCursor(grid, cursor, { row: -row, col: -col }) : cursor;

  const cell = getCell(grid, position);
  const value = [...splitGraphemes(cell.value)].slice(0, -1).join('');
  const changes = {
    value,
    carry: cell.value === '' ? '' : cell.carry,
    isCrossedOut: cell.isCrossedOut && value !== '',
  };
  return { grid: updateCell(grid, position, changes), cursor: position };
}

function offsetCursor(grid: Grid, cursor: CellPosition, offset: CellPosition): CellPosition {
  return clampCursor(grid, { row: cursor.row + offset.row, col: cursor.col + offset.col });
}

function clampCursor(grid: Grid, { row, col }: CellPosition): CellPosition {
  return {
    row: Math.min(Math.max(row, 0), grid.rows.length - 1),
    col: Math.min(Math.max(col, 0), getColumnCount(grid) - 1),
  };
}
