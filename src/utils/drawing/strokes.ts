import { getStroke } from 'perfect-freehand';

import type { Position, Rect, Stroke, StrokePoint } from '../../types/drawing';
import { clamp } from '../zoom';
import { getBoundingRect, getSegmentDistance, inflateRect, rectsIntersect } from './geometry';

/** The pressure of a finger, and of a stylus that reports none. */
export const DEFAULT_PRESSURE = 0.5;

export const EMPTY_SVG_PATH = 'M0 0';

const PEN_THINNING = 0.6;

// Strokes are immutable, so their bounds are computed once.
const boundsByStroke = new WeakMap<Stroke, Rect>();

/** Rounds to the stored precision: a tenth of a page unit is under one pixel at full zoom. */
export function createStrokePoint({ x, y }: Position, pressure: number): StrokePoint {
  return [roundToTenth(x), roundToTenth(y), Math.round(clamp(pressure, 0, 1) * 100) / 100];
}

export function countPoints(strokes: readonly Stroke[]): number {
  return strokes.reduce((pointCount, stroke) => pointCount + stroke.points.length, 0);
}

/** Returns a rectangle that contains the stroke's ink at any pressure. */
export function getStrokeBounds(stroke: Stroke): Rect {
  let bounds = boundsByStroke.get(stroke);
  if (!bounds) {
    bounds = inflateRect(getBoundingRect(stroke.points.map(toPosition)), stroke.size + 2);
    boundsByStroke.set(stroke, bounds);
  }
  return bounds;
}

/** Returns the strokes that a disc of `radius` does not touch on its way from `from` to `to`. */
export function eraseStrokes(
  strokes: readonly Stroke[],
  { from, to, radius }: { from: Position; to: Position; radius: number },
): readonly Stroke[] {
  const sweptRect = inflateRect(getBoundingRect([from, to]), radius);
  const isTouched = (stroke: Stroke): boolean =>
    rectsIntersect(getStrokeBounds(stroke), sweptRect) &&
    stroke.points.some((point, index) => {
      const nextPoint = stroke.points[index + 1] ?? point;
      const distance = getSegmentDistance(toPosition(point), toPosition(nextPoint), from, to);
      return distance <= radius + stroke.size / 2;
    });
  return strokes.filter((stroke) => !isTouched(stroke));
}

/** Returns the strokes that are in only one of the lists, compared by reference. */
export function getChangedStrokes(before: readonly Stroke[], after: readonly Stroke[]): Stroke[] {
  // Skipping the common prefix and suffix keeps the sets small for a typical edit.
  const commonLength = Math.min(before.length, after.length);
  let prefixLength = 0;
  while (prefixLength < commonLength && before[prefixLength] === after[prefixLength]) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < commonLength &&
    before[before.length - 1 - suffixLength] === after[after.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  const removed = new Set(before.slice(prefixLength, before.length - suffixLength));
  const added = after
    .slice(prefixLength, after.length - suffixLength)
    .filter((stroke) => !removed.delete(stroke));
  return [...removed, ...added];
}

/** Returns the stroke's smoothed outline as an SVG path to fill. */
export function getStrokeSvgPath({ tool, size, points }: Stroke): string {
  const [firstPoint] = points;
  if (firstPoint && points.length === 1) {
    return getCircleSvgPath(toPosition(firstPoint), size * 0.6);
  }
  const outline = getStroke(points, {
    size,
    thinning: tool === 'pen' ? PEN_THINNING : 0,
    smoothing: 0.4,
    streamline: 0.45,
    simulatePressure: false,
    last: true,
  });
  // Each vertex is the control point of a curve between the midpoints of its two edges.
  const curves = outline.map(([x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length] ?? [x, y];
    const midpoint = `${roundToTenth((x + nextX) / 2)} ${roundToTenth((y + nextY) / 2)}`;
    return { command: `Q${roundToTenth(x)} ${roundToTenth(y)} ${midpoint}`, midpoint };
  });
  const lastCurve = curves.at(-1);
  return lastCurve
    ? `M${lastCurve.midpoint}${curves.map(({ command }) => command).join('')}Z`
    : EMPTY_SVG_PATH;
}

export function getCircleSvgPath({ x, y }: Position, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${roundToTenth(x - radius)} ${roundToTenth(y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function toPosition([x, y]: StrokePoint): Position {
  return { x, y };
}

function roundToTenth(value: number): number {
  // Adding 0 turns -0, which JSON cannot represent, into 0.
  return Math.round(value * 10) / 10 + 0;
}
