import type { Size } from '../types/image';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns the largest size with the aspect ratio of `content` that fits in `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Limits the translation of centred content on one axis, so that no edge moves into view. */
export function clampTranslation(
  translation: number,
  scaledContentLength: number,
  viewportLength: number,
): number {
  'worklet';
  const limit = Math.max(0, (scaledContentLength - viewportLength) / 2);
  return clamp(translation, -limit, limit);
}

/**
 * Returns the translation that keeps a point in position when the scale is multiplied by
 * `scaleRatio`. `focalOffset` is the point's distance from the viewport's centre.
 */
export function getAnchoredTranslation(
  translation: number,
  focalOffset: number,
  scaleRatio: number,
): number {
  'worklet';
  return focalOffset - (focalOffset - translation) * scaleRatio;
}

/** Returns the next whole zoom level in `direction`. */
export function stepZoom(zoom: number, direction: 1 | -1): number {
  const nextZoom = direction === 1 ? Math.floor(zoom) + 1 : Math.ceil(zoom) - 1;
  return clamp(nextZoom, MIN_ZOOM, MAX_ZOOM);
}
