import { PathVerb, Skia, type SkCanvas, type SkPath } from '@shopify/react-native-skia';

import { HIGHLIGHTER_OPACITY, INK_COLOR_VALUES } from '../../config/drawing';
import type { Stroke } from '../../types/drawing';
import { getStrokeCurves } from '../../utils/drawing/strokes';

const pathsByStroke = new WeakMap<Stroke, SkPath>();

export function paintStrokes(canvas: SkCanvas, strokes: readonly Stroke[]): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  for (const stroke of strokes) {
    paint.setColor(Skia.Color(INK_COLOR_VALUES[stroke.color]));
    paint.setAlphaf(stroke.tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1);
    canvas.drawPath(getPath(stroke), paint);
  }
  paint.dispose();
}

function getPath(stroke: Stroke): SkPath {
  const path = pathsByStroke.get(stroke) ?? createPath(stroke);
  if (!path) {
    throw new Error(`Skia rejected the outline of a stroke with ${stroke.points.length} points`);
  }
  pathsByStroke.set(stroke, path);
  return path;
}

function createPath(stroke: Stroke): SkPath | null {
  const curves = getStrokeCurves(stroke);
  const [, , startX = 0, startY = 0] = curves.at(-1) ?? [];
  return Skia.Path.MakeFromCmds([
    [PathVerb.Move, startX, startY],
    ...curves.map((curve) => [PathVerb.Quad, ...curve]),
    [PathVerb.Close],
  ]);
}
