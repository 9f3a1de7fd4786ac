import type { Position, Rect } from '../../types/drawing';
import type { Size } from '../../types/image';
import { clamp, MAX_ZOOM, MIN_ZOOM } from '../zoom';
import { getBoundingRect, getDistance, getFitScale, getMidpoint } from './geometry';

/** The page, and the area of the screen that shows all of it at zoom 1. */
export type PageLayout = { page: Size; frame: Size };

/** `center` is in page units, so a rotation or resize keeps the same content in view. */
export type Viewport = { zoom: number; center: Position };

/** Maps page units to the screen: `screen = page * scale + offset`. */
export type PageTransform = { scale: number; offset: Position };

export type PositionPair = readonly [Position, Position];

export const FITTED_VIEWPORT: Viewport = { zoom: 1, center: { x: 0, y: 0 } };

/** Limits the zoom, and keeps the page centred or covering the frame on each axis. */
export function clampViewport({ zoom, center }: Viewport, { page, frame }: PageLayout): Viewport {
  const clampedZoom = clamp(zoom, MIN_ZOOM, MAX_ZOOM);
  const scale = getFitScale(page, frame) * clampedZoom;
  const marginX = Math.min(frame.width / scale, page.width) / 2;
  const marginY = Math.min(frame.height / scale, page.height) / 2;
  return {
    zoom: clampedZoom,
    center: {
      x: clamp(center.x, marginX, page.width - marginX),
      y: clamp(center.y, marginY, page.height - marginY),
    },
  };
}

export function getPageTransform(viewport: Viewport, layout: PageLayout): PageTransform {
  const { zoom, center } = clampViewport(viewport, layout);
  const scale = getFitScale(layout.page, layout.frame) * zoom;
  return {
    scale,
    offset: {
      x: layout.frame.width / 2 - center.x * scale,
      y: layout.frame.height / 2 - center.y * scale,
    },
  };
}

export function toPagePosition({ x, y }: Position, { scale, offset }: PageTransform): Position {
  return { x: (x - offset.x) / scale, y: (y - offset.y) / scale };
}

/** Returns the part of the page that a canvas of `canvasSize` shows. */
export function getVisibleRect(transform: PageTransform, page: Size, canvasSize: Size): Rect {
  const corners = [
    { x: 0, y: 0 },
    { x: canvasSize.width, y: canvasSize.height },
  ].map((corner) => toPagePosition(corner, transform));
  return getBoundingRect(
    corners.map(({ x, y }) => ({ x: clamp(x, 0, page.width), y: clamp(y, 0, page.height) })),
  );
}

/** Multiplies the zoom by `factor` and moves the content under screen position `from` to `to`. */
export function transformViewport(
  viewport: Viewport,
  layout: PageLayout,
  { from, to, factor }: { from: Position; to: Position; factor: number },
): Viewport {
  const anchor = toPagePosition(from, getPageTransform(viewport, layout));
  const zoom = clamp(viewport.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const scale = getFitScale(layout.page, layout.frame) * zoom;
  const center = {
    x: anchor.x - (to.x - layout.frame.width / 2) / scale,
    y: anchor.y - (to.y - layout.frame.height / 2) / scale,
  };
  return clampViewport({ zoom, center }, layout);
}

export function pinchViewport(
  viewport: Viewport,
  layout: PageLayout,
  from: PositionPair,
  to: PositionPair,
): Viewport {
  return transformViewport(viewport, layout, {
    from: getMidpoint(...from),
    to: getMidpoint(...to),
    factor: Math.max(getDistance(...to), 1) / Math.max(getDistance(...from), 1),
  });
}
