import type { Stroke } from '../src/types/drawing';
import { createStrokePoint } from '../src/utils/drawing/strokes';

/** Letter-sized loops, spread evenly over a blank page by a low-discrepancy sequence. */
export function createScribbles(strokeCount: number, pointCount = 30): Stroke[] {
  return Array.from({ length: strokeCount }, (_, strokeIndex) => {
    const left = ((strokeIndex * 0.754878) % 1) * 1160;
    const top = ((strokeIndex * 0.56984) % 1) * 1560;
    const points = Array.from({ length: pointCount }, (_, pointIndex) => {
      const ratio = pointIndex / pointCount;
      const x = left + 24 * ratio + 8 * Math.cos(ratio * 9);
      return createStrokePoint({ x, y: top + 20 + 16 * Math.sin(ratio * 9) }, 0.5);
    });
    return { tool: 'pen', color: 'black', size: 5, points };
  });
}
