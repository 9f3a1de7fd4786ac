import { escapeText } from 'entities/escape';

import { MAX_FIGURE_HEIGHT_PX, PRINTABLE_WIDTH_PX } from '../../config/export';
import { i18n } from '../../i18n';
import type { GridCellSize, GridContent, GridMark } from '../../types/blockContent';
import type { ExportOptions } from '../../types/export';
import { countCharacters } from '../text';

const CELL_SIZES_PX: Record<GridCellSize, number> = { s: 32, m: 40, l: 52 };
const LARGE_PRINT_SCALE = 1.5;
const LARGE_PRINT_MAX_COLUMN_COUNT = 15;

/** The font size as a fraction of the cell, for values of two, three and four characters. */
const VALUE_SCALES: Record<number, number> = { 2: 0.54, 3: 0.44, 4: 0.35 };

export type RenderedGrid = { html: string; fitsOnePage: boolean };

/** Cells shrink to fit the page's width. In large print, a wide grid is split by columns instead. */
export function renderGrid(
  { rows, cols, cellSize, cells, marks }: GridContent,
  { language, isLargePrint }: ExportOptions,
): RenderedGrid {
  const t = i18n.getFixedT(language);
  const partCount = isLargePrint ? Math.ceil(cols / LARGE_PRINT_MAX_COLUMN_COUNT) : 1;
  const partColumnCount = Math.ceil(cols / partCount);
  const cellSizePx = Math.min(
    CELL_SIZES_PX[cellSize] * (isLargePrint ? LARGE_PRINT_SCALE : 1),
    Math.floor(PRINTABLE_WIDTH_PX / partColumnCount),
  );
  const marksByCell = new Map(marks.map((mark) => [mark.row * cols + mark.col, mark]));

  function renderPart(start: number): string {
    const end = Math.min(cols, start + partColumnCount);
    const rowsHtml = cells.map((values, row) => {
      const cellsHtml = values
        .slice(start, end)
        .map((value, offset) => renderCell(value, marksByCell.get(row * cols + start + offset)));
      return `<div class="row">${cellsHtml.join('')}</div>`;
    });
    const label = t('export.document.columns', { first: start + 1, last: end, total: cols });
    const labelHtml = partCount > 1 ? `<p class="detail">${label}</p>` : '';
    return `${labelHtml}<div class="grid" style="--cell:${cellSizePx}px">${rowsHtml.join('')}</div>`;
  }

  return {
    html: Array.from({ length: partCount }, (_, index) => renderPart(index * partColumnCount)).join(
      '',
    ),
    fitsOnePage: partCount * rows * cellSizePx <= MAX_FIGURE_HEIGHT_PX,
  };
}

function renderCell(value: string, mark: GridMark | undefined): string {
  const scale = VALUE_SCALES[countCharacters(value)];
  const style = scale ? ` style="--scale:${scale}"` : '';
  const children = [
    mark?.carry && `<span class="carry">${escapeText(mark.carry)}</span>`,
    escapeText(value),
    mark?.isCrossedOut && '<span class="strike"></span>',
    mark?.hasBottomLine && '<span class="bottom-line"></span>',
    mark?.hasLeftLine && '<span class="left-line"></span>',
  ];
  const className = mark?.carry ? `cell ${value ? 'carried' : 'blank'}` : 'cell';
  return `<span class="${className}"${style}>${children.filter(Boolean).join('')}</span>`;
}
