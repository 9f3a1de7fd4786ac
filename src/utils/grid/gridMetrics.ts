import { MIN_TOUCH_SIZE } from '../../config/tokens';
import type { GridCellSize } from '../../types/blockContent';

export type GridMetrics = { cellSide: number; fontSize: number };

const BASE_METRICS: Record<GridCellSize, GridMetrics> = {
  s: { cellSide: 48, fontSize: 20 },
  m: { cellSide: 58, fontSize: 25 },
  l: { cellSide: 74, fontSize: 32 },
};

// Digits follow the whole font scale. Cells grow less, so that several columns stay in view.
const CELL_GROWTH_RATIO = 0.4;

export function getGridMetrics(cellSize: GridCellSize, fontScale: number): GridMetrics {
  const { cellSide, fontSize } = BASE_METRICS[cellSize];
  const scaledSide = Math.round(cellSide * (1 + (fontScale - 1) * CELL_GROWTH_RATIO));
  return { cellSide: Math.max(scaledSide, MIN_TOUCH_SIZE), fontSize: fontSize * fontScale };
}
