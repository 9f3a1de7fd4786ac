import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { PAPER_COLORS, PAPER_GRID_SPACING } from '../../config/drawing';
import type { Drawing } from '../../types/drawing';
import type { Size } from '../../types/image';
import { getFitScale } from '../../utils/drawing/geometry';

const GRID_LINE_WIDTH = 2;

export function paintPaper(
  canvas: SkCanvas,
  { page, background }: Pick<Drawing, 'page' | 'background'>,
  photo: SkImage | null,
): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(PAPER_COLORS.blank));
  canvas.drawRect({ x: 0, y: 0, ...page }, paint);

  if (background === 'grid') {
    paint.setColor(Skia.Color(PAPER_COLORS.gridLine));
    paint.setStrokeWidth(GRID_LINE_WIDTH);
    for (let x = PAPER_GRID_SPACING; x < page.width; x += PAPER_GRID_SPACING) {
      canvas.drawLine(x, 0, x, page.height, paint);
    }
    for (let y = PAPER_GRID_SPACING; y < page.height; y += PAPER_GRID_SPACING) {
      canvas.drawLine(0, y, page.width, y, paint);
    }
  }
  if (background === 'photo' && photo) {
    paintCenteredImage(canvas, photo, page);
  }
  paint.dispose();
}

/** Paints the whole image as large as fits in `container`. */
export function paintCenteredImage(canvas: SkCanvas, image: SkImage, container: Size): void {
  const imageSize = { width: image.width(), height: image.height() };
  const scale = getFitScale(imageSize, container);
  // Rounding up covers a container whose aspect ratio was rounded from the image's.
  const width = Math.min(Math.ceil(imageSize.width * scale + 1), container.width);
  const height = Math.min(Math.ceil(imageSize.height * scale + 1), container.height);
  canvas.save();
  canvas.translate((container.width - width) / 2, (container.height - height) / 2);
  canvas.scale(width / imageSize.width, height / imageSize.height);
  // On a phone, drawImageRectOptions samples strictly, which turns mipmaps off and aliases print.
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  canvas.restore();
}
