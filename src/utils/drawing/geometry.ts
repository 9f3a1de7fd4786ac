import type { Position, Rect } from '../../types/drawing';
import type { Size } from '../../types/image';
import { clamp } from '../zoom';

export function getDistance(a: Position, b: Position): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function getMidpoint(a: Position, b: Position): Position {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** Returns the smallest rectangle that contains `positions`, which must not be empty. */
export function getBoundingRect(positions: readonly Position[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of positions) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getBottomRight({ x, y, width, height }: Rect): Position {
  return { x: x + width, y: y + height };
}

export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function rectsIntersect(a: Rect, b: Rect): boolean {
  return (
    a.x <= b.x + b.width && b.x <= a.x + a.width && a.y <= b.y + b.height && b.y <= a.y + a.height
  );
}

export function rectContains(rect: Rect, position: Position): boolean {
  return rectsIntersect(rect, { ...position, width: 0, height: 0 });
}

export function getFitScale(content: Size, container: Size): number {
  return Math.min(container.width / content.width, container.height / content.height);
}

/** Returns the whole-number size with the aspect ratio of `size` and the given long side. */
export function scaleToLongSide({ width, height }: Size, longSide: number): Size {
  const scale = longSide / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** A cheap test that rules out most segments: both ends lie past the same edge of the rectangle. */
export function isSegmentBeyondEdge(
  a: Position,
  b: Position,
  { x, y, width, height }: Rect,
): boolean {
  return (
    (a.x < x && b.x < x) ||
    (a.y < y && b.y < y) ||
    (a.x > x + width && b.x > x + width) ||
    (a.y > y + height && b.y > y + height)
  );
}

/** Returns the shortest distance between the segments `ab` and `cd`. */
export function getSegmentDistance(a: Position, b: Position, c: Position, d: Position): number {
  const isCrossing =
    getCrossProduct(a, b, c) * getCrossProduct(a, b, d) < 0 &&
    getCrossProduct(c, d, a) * getCrossProduct(c, d, b) < 0;
  if (isCrossing) {
    return 0;
  }
  return Math.min(
    getDistanceToSegment(a, c, d),
    getDistanceToSegment(b, c, d),
    getDistanceToSegment(c, a, b),
    getDistanceToSegment(d, a, b),
  );
}

function getCrossProduct(origin: Position, a: Position, b: Position): number {
  return (a.x - origin.x) * (b.y - origin.y) - (a.y - origin.y) * (b.x - origin.x);
}

function getDistanceToSegment(position: Position, start: Position, end: Position): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const squaredLength = dx * dx + dy * dy;
  const projection = (position.x - start.x) * dx + (position.y - start.y) * dy;
  const ratio = squaredLength === 0 ? 0 : clamp(projection / squaredLength, 0, 1);
  return getDistance(position, { x: start.x + ratio * dx, y: start.y + ratio * dy });
}
