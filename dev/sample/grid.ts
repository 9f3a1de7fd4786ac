import { saveBlock } from '../../src/services/blocks';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { STUDENT_ACTOR, type BlockTarget } from '../../src/types/records';
import { EMPTY_CELL, toGridContent, updateCell, type Grid } from '../../src/utils/grid/grid';
import { toggleLine } from '../../src/utils/grid/gridMarks';
import { createId } from '../../src/utils/ids';

/** Adds the column sum 478 + 256 with its carries. */
export async function addSampleGrid(context: ServiceContext, target: BlockTarget): Promise<void> {
  const rows = ['      ', '  478 ', ' +256 ', '  734 ', '      '].map((line) =>
    [...line].map((character) => ({ ...EMPTY_CELL, value: character.trim() })),
  );
  let grid: Grid = toggleLine({ cellSize: 'm', rows }, { row: 2, col: 2 }, 'underRow');
  grid = updateCell(grid, { row: 0, col: 2 }, { carry: '1' });
  grid = updateCell(grid, { row: 0, col: 3 }, { carry: '1' });

  const write = { blockId: createId(), target, baseContentVersion: null, actor: STUDENT_ACTOR };
  await saveBlock(context, { ...write, content: toGridContent(grid, null) });
}
