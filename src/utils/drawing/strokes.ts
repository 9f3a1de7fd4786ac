import { getStroke } from 'perfect-freehand';

import type { Position, Rect, Stroke, StrokePoint } from '../../types/drawing';
import { clamp } from '../zoom';
import {
  getBoundingRect,
  getDistance,
  getMidpoint,
  getSegmentDistance,
  inflateRect,
  isSegmentBeyondEdge,
  rectsIntersect,
} from './geometry';

/** The pressure of a finger, and of a stylus that reports none. */
export const DEFAULT_PRESSURE = 0.5;

export const EMPTY_SVG_PATH = 'M0 0';

const PEN_THINNING = 0.6;
const CIRCLE_VERTEX_COUNT = 16;

// As multiples of a stroke's size.
const DOT_RADIUS_RATIO = 0.6;
const MAX_RADIUS_RATIO = 0.5 + PEN_THINNING / 2;
const MIN_VERTEX_SPACING_RATIO = 0.25;

/** A quadratic Bézier curve from the end of the previous one. */
export type Curve = [controlX: number, controlY: number, endX: number, endY: number];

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
    bounds = inflateRect(
      getBoundingRect(stroke.points.map(toPosition)),
      stroke.size * MAX_RADIUS_RATIO + 1,
    );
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

  function isTouched(stroke: Stroke): boolean {
    if (!rectsIntersect(getStrokeBounds(stroke), sweptRect)) {
      return false;
    }
    const positions = stroke.points.map(toPosition);
    const reachableRect = inflateRect(sweptRect, stroke.size / 2);
    return positions.some((start, index) => {
      const end = positions[index + 1] ?? start;
      return (
        !isSegmentBeyondEdge(start, end, reachableRect) &&
        getSegmentDistance(start, end, from, to) <= radius + stroke.size / 2
      );
    });
  }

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

/** Returns the closed, smoothed outline of a stroke. It starts where its last curve ends. */
export function getStrokeCurves(stroke: Stroke): Curve[] {
  return getPolygonCurves(getOutlineVertices(stroke));
}

export function getStrokeSvgPath(stroke: Stroke): string {
  return toSvgPath(getStrokeCurves(stroke));
}

export function getCircleSvgPath(center: Position, radius: number): string {
  return toSvgPath(getPolygonCurves(getCircleVertices(center, radius)));
}

function getOutlineVertices({ tool, size, points }: Stroke): Position[] {
  const [firstPoint] = points;
  if (firstPoint && points.length === 1) {
    return getCircleVertices(toPosition(firstPoint), size * DOT_RADIUS_RATIO);
  }
  const outline = getStroke(points, {
    size,
    thinning: tool === 'pen' ? PEN_THINNING : 0,
    smoothing: 0.4,
    streamline: 0.45,
    simulatePressure: false,
    last: true,
  });
  // perfect-freehand gives the two caps 42 vertices at any size, half of a short stroke's cost.
  const vertices: Position[] = [];
  for (const [x, y] of outline) {
    const previous = vertices.at(-1);
    if (!previous || getDistance(previous, { x, y }) >= size * MIN_VERTEX_SPACING_RATIO) {
      vertices.push({ x, y });
    }
  }
  return vertices;
}

function getCircleVertices({ x, y }: Position, radius: number): Position[] {
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
}

/** Each vertex is the control point of a curve between the midpoints of its two edges. */
function getPolygonCurves(vertices: readonly Position[]): Curve[] {
  return vertices.map((vertex, index) => {
    const end = getMidpoint(vertex, vertices[(index + 1) % vertices.length] ?? vertex);
    return [vertex.x, vertex.y, end.x, end.y];
  });
}

function toSvgPath(curves: readonly Curve[]): string {
  const [, , startX = 0, startY = 0] = curves.at(-1) ?? [];
  const commands = curves.map((curve) => `Q${curve.map(roundToTenth).join(' ')}`);
  return `M${roundToTenth(startX)} ${roundToTenth(startY)}${commands.join('')}Z`;
}

function toPosition([x, y]: StrokePoint): Position {
  return { x, y };
}

function roundToTenth(value: number): number {
  // Adding 0 turns -0, which JSON cannot represent, into 0.
  return Math.round(value * 10) / 10 + 0;
}
