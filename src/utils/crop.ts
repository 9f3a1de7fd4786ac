import type { CropRect, ImageEdit, Rotation, Size } from '../types/image';
import { clamp } from './zoom';

export type CropEdge = keyof CropRect;

export const CROP_EDGES = ['left', 'top', 'right', 'bottom'] as const;
export const FULL_CROP: CropRect = { left: 0, top: 0, right: 1, bottom: 1 };
export const NO_EDIT: ImageEdit = { rotation: 0, crop: FULL_CROP };

const MIN_CROP_FRACTION = 0.1;
const NEXT_ROTATIONS: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

/** Moves `edges` by fractions of the image, keeping the crop inside it and above a minimum size. */
export function moveCropEdges(
  crop: CropRect,
  edges: readonly CropEdge[],
  deltaX: number,
  deltaY: number,
): CropRect {
  'worklet';
  const { left, top, right, bottom } = crop;
  return {
    left: edges.includes('left') ? clamp(left + deltaX, 0, right - MIN_CROP_FRACTION) : left,
    top: edges.includes('top') ? clamp(top + deltaY, 0, bottom - MIN_CROP_FRACTION) : top,
    right: edges.includes('right') ? clamp(right + deltaX, left + MIN_CROP_FRACTION, 1) : right,
    bottom: edges.includes('bottom') ? clamp(bottom + deltaY, top + MIN_CROP_FRACTION, 1) : bottom,
  };
}

/** Moves the whole crop by fractions of the image, keeping it inside the image. */
export function translateCrop(crop: CropRect, deltaX: number, deltaY: number): CropRect {
  'worklet';
  const x = clamp(deltaX, -crop.left, 1 - crop.right);
  const y = clamp(deltaY, -crop.top, 1 - crop.bottom);
  return { left: crop.left + x, top: crop.top + y, right: crop.right + x, bottom: crop.bottom + y };
}

/** Turns the image a quarter clockwise. The crop keeps covering the same part of it. */
export function rotateEdit({ rotation, crop }: ImageEdit): ImageEdit {
  return {
    rotation: NEXT_ROTATIONS[rotation],
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export type PixelRect = Size & { originX: number; originY: number };

/** Converts a crop to whole pixels. The result is inside the image and at least 1 × 1. */
export function getPixelRect(crop: CropRect, { width, height }: Size): PixelRect {
  const originX = clamp(Math.round(crop.left * width), 0, width - 1);
  const originY = clamp(Math.round(crop.top * height), 0, height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(crop.right * width) - originX, 1, width - originX),
    height: clamp(Math.round(crop.bottom * height) - originY, 1, height - originY),
  };
}

/** Scales a size down, never up, so that neither side exceeds `maxSidePx`. */
export function limitSize({ width, height }: Size, maxSidePx: number): Size {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
