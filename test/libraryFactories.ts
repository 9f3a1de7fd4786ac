import { deleteRecord } from '../src/services/deletion';
import type { ServiceContext } from '../src/services/ServiceContext';
import type { GridContent, GridMark } from '../src/types/blockContent';
import type { RecordType } from '../src/types/records';

/** Deletes as the holder of the teacher PIN, so that it also works on feedback. */
export function deleteTestRecord(context: ServiceContext, type: RecordType, id: string) {
  return deleteRecord(context, { type, id, actor: { role: 'pinHolder' } });
}

export function createMarkedGrid(cells: string[][], marks: Partial<GridMark>[] = []): GridContent {
  const blankMark = {
    row: 0,
    col: 0,
    carry: '',
    isCrossedOut: false,
    hasBottomLine: false,
    hasLeftLine: false,
  };
  return {
    kind: 'grid',
    rows: cells.length,
    cols: cells[0]!.length,
    cellSize: 'm',
    cells,
    marks: marks.map((mark) => ({ ...blankMark, ...mark })),
    caption: null,
  };
}
