import fc from 'fast-check';

import {
  FULL_CROP,
  getPixelRect,
  limitSize,
  moveCropEdges,
  rotateEdit,
  translateCrop,
} from '../../utils/crop';
import { clampTranslation, getAnchoredTranslation, stepZoom } from '../../utils/zoom';

describe('crop', () => {
  it('moves only the given edges', () => {
    expect(moveCropEdges(FULL_CROP, ['left', 'bottom'], 0.25, -0.5)).toEqual({
      left: 0.25,
      top: 0,
      right: 1,
      bottom: 0.5,
    });
  });

  it('keeps an edge inside the image', () => {
    expect(moveCropEdges(FULL_CROP, ['right', 'top'], 3, -3)).toEqual(FULL_CROP);
  });

  it('keeps an edge from crossing the opposite edge', () => {
    expect(moveCropEdges(FULL_CROP, ['left'], 5, 0).left).toBe(0.9);
  });

  it('keeps its size when it is dragged against the image edge', () => {
    const crop = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.5 };

    expect(translateCrop(crop, 1, -1)).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.25 });
  });

  it('covers the same part of the image after a rotation', () => {
    const topLeft = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

    expect(rotateEdit({ rotation: 270, crop: topLeft })).toEqual({
      rotation: 0,
      crop: { left: 0.75, top: 0, right: 1, bottom: 0.5 },
    });
  });

  it('converts any crop to a non-empty pixel rectangle inside the image', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    fc.assert(
      fc.property(fraction, fraction, fc.integer({ min: 1, max: 5000 }), (first, second, width) => {
        const crop = {
          ...FULL_CROP,
          left: Math.min(first, second),
          right: Math.max(first, second),
        };

        const rect = getPixelRect(crop, { width, height: 1 });

        expect(rect.width).toBeGreaterThanOrEqual(1);
        expect(rect.originX + rect.width).toBeLessThanOrEqual(width);
      }),
    );
  });

  it.each([
    [
      { width: 8000, height: 6000 },
      { width: 2560, height: 1920 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
    [
      { width: 1, height: 9000 },
      { width: 1, height: 2560 },
    ],
  ])('limits %j to %j', (size, expected) => {
    expect(limitSize(size, 2560)).toEqual(expected);
  });
});

describe('zoom', () => {
  it('keeps content centred on an axis where it fits the viewport', () => {
    expect(clampTranslation(80, 300, 400)).toBe(0);
  });

  it('stops panning at the edge of the content', () => {
    expect(clampTranslation(-900, 1000, 400)).toBe(-300);
  });

  it('keeps the focal point in position', () => {
    expect(getAnchoredTranslation(0, 100, 3)).toBe(-200);
  });

  it.each([
    [1, 1, 2],
    [2.5, 1, 3],
    [2.5, -1, 2],
    [5, 1, 5],
    [1, -1, 1],
  ] as const)('steps from %d in direction %d to %d', (zoom, direction, expected) => {
    expect(stepZoom(zoom, direction)).toBe(expected);
  });
});
