import { ClipOp, Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';

import type { Rect, Stroke } from '../../types/drawing';
import {
  getBottomRight,
  getBoundingRect,
  inflateRect,
  rectsIntersect,
} from '../../utils/drawing/geometry';
import { getChangedStrokes, getStrokeBounds } from '../../utils/drawing/strokes';
import { paintStrokes } from './paintInk';
import { createSurface } from './surfaces';

/**
 * The finished strokes of one region of the page, as pixels. A frame draws one image whatever the
 * stroke count, and an edit repaints only the area that it changed.
 */
export class InkRaster {
  /** In page units. It covers a whole number of pixels. */
  readonly region: Rect;
  private readonly pixelsPerUnit: number;
  private readonly surface: SkSurface;
  private paintedStrokes: readonly Stroke[] = [];

  constructor(region: Rect, pixelsPerUnit: number) {
    const width = Math.max(1, Math.ceil(region.width * pixelsPerUnit));
    const height = Math.max(1, Math.ceil(region.height * pixelsPerUnit));
    this.region = { ...region, width: width / pixelsPerUnit, height: height / pixelsPerUnit };
    this.pixelsPerUnit = pixelsPerUnit;
    this.surface = createSurface({ width, height });

    const canvas = this.surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.scale(pixelsPerUnit, pixelsPerUnit);
    canvas.translate(-region.x, -region.y);
  }

  /** Returns an image of `strokes`, which the caller disposes of. */
  render(strokes: readonly Stroke[]): SkImage {
    const changedStrokes = getChangedStrokes(this.paintedStrokes, strokes);
    const isAppend = changedStrokes.every(
      (stroke, index) => strokes[this.paintedStrokes.length + index] === stroke,
    );
    if (isAppend) {
      this.paintStrokesIn(this.region, changedStrokes);
    } else {
      const corners = changedStrokes
        .map(getStrokeBounds)
        .flatMap((bounds) => [bounds, getBottomRight(bounds)]);
      this.repaint(getBoundingRect(corners), strokes);
    }
    this.paintedStrokes = strokes;
    return this.surface.makeImageSnapshot();
  }

  dispose(): void {
    this.surface.dispose();
  }

  private repaint(changedRect: Rect, strokes: readonly Stroke[]): void {
    // Anti-aliasing reaches one pixel past a shape, and the clip rounds to whole pixels.
    const pixelSize = 1 / this.pixelsPerUnit;
    const clipRect = inflateRect(changedRect, pixelSize);
    const canvas = this.surface.getCanvas();
    canvas.save();
    canvas.clipRect(clipRect, ClipOp.Intersect, false);
    canvas.clear(Skia.Color('transparent'));
    this.paintStrokesIn(inflateRect(clipRect, 2 * pixelSize), strokes);
    canvas.restore();
  }

  private paintStrokesIn(rect: Rect, strokes: readonly Stroke[]): void {
    paintStrokes(
      this.surface.getCanvas(),
      strokes.filter((stroke) => rectsIntersect(getStrokeBounds(stroke), rect)),
    );
  }
}
