import fc from 'fast-check';

import type { GridCursorMove } from '../../types/settings';
import {
  createGrid,
  fromGridContent,
  getCell,
  getColumnCount,
  hasContentOutside,
  listFilledCells,
  toGridContent,
} from '../../utils/grid/grid';
import {
  createGridEditorState,
  reduceGridEditor,
  type GridAction,
} from '../../utils/grid/gridEditor';
import { LINE_KINDS } from '../../utils/grid/gridMarks';

function applyActions(actions: GridAction[], grid = createGrid(6, 6)) {
  return actions.reduce(reduceGridEditor, createGridEditorState(grid));
}

function editGrid(...actions: (GridAction | GridAction[])[]) {
  return applyActions(actions.flat()).history.present;
}

function selectCell(row: number, col: number): GridAction {
  return { type: 'select', position: { row, col } };
}

function typeKeys(keys: string, cursorMove: GridCursorMove = 'stay'): GridAction[] {
  return [...keys].map((key) => ({ type: 'typeKey', key, cursorMove }));
}

function listLinePositions({ grid }: ReturnType<typeof editGrid>) {
  return listFilledCells(grid).flatMap(({ row, col, cell }) => [
    ...(cell.hasBottomLine ? [`bottom ${row},${col}`] : []),
    ...(cell.hasLeftLine ? [`left ${row},${col}`] : []),
  ]);
}

const SUM_ACTIONS = [
  selectCell(1, 2),
  ...typeKeys('478', 'right'),
  selectCell(2, 1),
  ...typeKeys('+256', 'right'),
  { type: 'toggleLine', kind: 'underRow' },
] satisfies GridAction[];

describe('typing', () => {
  it('keeps at most four characters in a cell', () => {
    const { grid, cursor } = editGrid(typeKeys('12345'));

    expect(getCell(grid, cursor).value).toBe('1234');
  });

  it.each([
    ['stay', { row: 1, col: 1 }],
    ['right', { row: 1, col: 2 }],
    ['left', { row: 1, col: 0 }],
    ['down', { row: 2, col: 1 }],
  ] as const)('with %s leaves the cursor at %o', (cursorMove, expected) => {
    expect(editGrid(typeKeys('7', cursorMove)).cursor).toEqual(expected);
  });

  it('erases the last key after the cursor has moved', () => {
    const { grid } = editGrid(typeKeys('47', 'right'), { type: 'backspace', cursorMove: 'right' });

    expect(listFilledCells(grid).map(({ cell }) => cell.value)).toEqual(['4']);
  });

  it('erases an emoji sequence as one character', () => {
    const { grid, cursor } = editGrid(
      { type: 'setValue', value: '2👩‍🏫' },
      { type: 'backspace', cursorMove: 'stay' },
    );

    expect(getCell(grid, cursor).value).toBe('2');
  });
});

describe('carries', () => {
  it('goes to the top of the column when the cursor is on an answer', () => {
    const { grid, cursor } = editGrid(
      SUM_ACTIONS,
      selectCell(3, 3),
      { type: 'toggleCarryMode' },
      typeKeys('1', 'left'),
    );

    expect(getCell(grid, { row: 0, col: 3 }).carry).toBe('1');
    expect(cursor).toEqual({ row: 3, col: 3 });
  });

  it('goes beside the value of a filled cell', () => {
    const { grid, cursor } = editGrid(typeKeys('2'), { type: 'toggleCarryMode' }, typeKeys('1'));

    expect(getCell(grid, cursor)).toMatchObject({ value: '2', carry: '1' });
  });
});

describe('lines', () => {
  it('spans the operator and the numbers of a sum', () => {
    expect(listLinePositions(editGrid(SUM_ACTIONS))).toEqual([
      'bottom 2,1',
      'bottom 2,2',
      'bottom 2,3',
      'bottom 2,4',
    ]);
  });

  it('removes a line that is drawn', () => {
    const snapshot = editGrid(SUM_ACTIONS, { type: 'toggleLine', kind: 'underRow' });

    expect(listLinePositions(snapshot)).toEqual([]);
  });

  it.each([
    ['divisionOver', ['bottom 0,1', 'bottom 0,2', 'left 1,1']],
    ['divisionUnder', ['bottom 1,1', 'left 1,1', 'bottom 1,2']],
  ] as const)('draws %s around the number at the cursor', (kind, expected) => {
    const snapshot = editGrid(typeKeys('12', 'right'), selectCell(1, 1), {
      type: 'toggleLine',
      kind,
    });

    expect(listLinePositions(snapshot)).toEqual(expected);
  });
});

describe('rows', () => {
  it.each([
    ['insertRowAbove', [2]],
    ['insertRowBelow', [1]],
    ['duplicateRow', [1, 2]],
    ['deleteRow', []],
  ] as const)('after %s the value is in rows %o', (type, expected) => {
    const { grid } = editGrid(typeKeys('5'), { type });

    expect(listFilledCells(grid).map(({ row }) => row)).toEqual(expected);
  });

  it('counts a line as content that shrinking would remove', () => {
    const { grid } = editGrid(selectCell(5, 0), { type: 'toggleLine', kind: 'underCell' });

    expect(hasContentOutside(grid, 5, 6)).toBe(true);
  });
});

describe('properties', () => {
  const dimension = fc.integer({ min: 1, max: 30 });
  const cursorMove = fc.constantFrom('stay', 'right', 'left', 'down');
  const action: fc.Arbitrary<GridAction> = fc.oneof(
    fc.record({ type: fc.constant('typeKey'), key: fc.constantFrom(...'0189+²'), cursorMove }),
    fc.record({ type: fc.constant('backspace'), cursorMove }),
    fc.record({
      type: fc.constant('setValue'),
      value: fc.string({ unit: 'grapheme', maxLength: 6 }),
    }),
    fc.record({ type: fc.constant('toggleLine'), kind: fc.constantFrom(...LINE_KINDS) }),
    fc.record({
      type: fc.constant('move'),
      direction: fc.constantFrom('left', 'right', 'up', 'down'),
    }),
    fc.record({ type: fc.constant('resize'), rowCount: dimension, columnCount: dimension }),
    fc.record({ type: fc.constant('setCellSize'), cellSize: fc.constantFrom('s', 'm', 'l') }),
    fc.record({
      type: fc.constantFrom('insertRowAbove', 'insertRowBelow', 'duplicateRow', 'deleteRow'),
    }),
    fc.record({ type: fc.constantFrom('toggleCarryMode', 'toggleCrossOut') }),
  );
  const editedState = fc
    .array(action, { maxLength: 40, size: 'max' })
    .map((actions) => applyActions(actions));
  const options = { seed: 4, numRuns: 200 };

  it('undo inverts every edit, and redo inverts undo', () => {
    fc.assert(
      fc.property(editedState, action, (before, nextAction) => {
        const after = reduceGridEditor(before, nextAction);
        fc.pre(after.history.present.grid !== before.history.present.grid);

        const undone = reduceGridEditor(after, { type: 'undo' });
        const redone = reduceGridEditor(undone, { type: 'redo' });

        expect(undone.history.present).toBe(before.history.present);
        expect(redone.history.present).toBe(after.history.present);
      }),
      options,
    );
  });

  it('save and load round-trips', () => {
    fc.assert(
      fc.property(editedState, ({ history: { present } }) => {
        const storedContent = JSON.parse(JSON.stringify(toGridContent(present.grid, null)));

        expect(fromGridContent(storedContent)).toEqual(present.grid);
      }),
      options,
    );
  });

  it('the cursor stays inside a grid of at most 30 rows', () => {
    fc.assert(
      fc.property(editedState, ({ history: { present } }) => {
        expect(present.grid.rows.length).toBeLessThanOrEqual(30);
        expect(present.cursor.row).toBeLessThan(present.grid.rows.length);
        expect(present.cursor.col).toBeLessThan(getColumnCount(present.grid));
      }),
      options,
    );
  });
});
