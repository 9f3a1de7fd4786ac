import { ImageFormat, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { RENDER_LONG_SIDE_PX } from '../../config/drawing';
import { THUMBNAIL_SIDE_PX } from '../../config/limits';
import type { Drawing } from '../../types/drawing';
import type { Size } from '../../types/image';
import { scaleToLongSide } from '../../utils/drawing/geometry';
import { beginCapture, storeCapturedFile } from '../captures';
import { discardOnFailure } from '../images';
import type { ServiceContext } from '../ServiceContext';
import { paintStrokes } from './paintInk';
import { paintCenteredImage, paintPaper } from './paintPaper';
import { paintTextBox, type Fonts } from './paintText';
import { createSurface } from './surfaces';

const THUMBNAIL_JPEG_QUALITY = 88;

/** What painting needs besides the drawing. */
export type DrawingAssets = { fonts: Fonts; photo: SkImage | null };

/** Writes the PNG and its thumbnail as a capture, and returns the id for a block to reference. */
export async function storeRender(
  context: ServiceContext,
  drawing: Drawing,
  assets: DrawingAssets,
): Promise<string> {
  const file = await beginCapture(context, 'image/png');
  await discardOnFailure(context, file.id, () => {
    const { png, thumbnail } = encodeDrawing(drawing, assets);
    return storeCapturedFile(context, file, {
      source: { bytes: png },
      thumbnail: { bytes: thumbnail },
    });
  });
  return file.id;
}

function encodeDrawing(
  drawing: Drawing,
  { fonts, photo }: DrawingAssets,
): { png: Uint8Array; thumbnail: Uint8Array } {
  const { page } = drawing;
  const size = scaleToLongSide(page, RENDER_LONG_SIDE_PX);
  const image = paintImage(size, (canvas) => {
    canvas.scale(size.width / page.width, size.height / page.height);
    paintPaper(canvas, drawing, photo);
    paintStrokes(canvas, drawing.strokes);
    drawing.textBoxes.forEach((box) => paintTextBox(canvas, box, page, fonts));
  });
  const thumbnailSize = scaleToLongSide(page, THUMBNAIL_SIDE_PX);
  const thumbnailImage = paintImage(thumbnailSize, (canvas) =>
    paintCenteredImage(canvas, image, thumbnailSize),
  );
  try {
    return {
      png: image.encodeToBytes(ImageFormat.PNG),
      thumbnail: thumbnailImage.encodeToBytes(ImageFormat.JPEG, THUMBNAIL_JPEG_QUALITY),
    };
  } finally {
    image.dispose();
    thumbnailImage.dispose();
  }
}

function paintImage(size: Size, paint: (canvas: SkCanvas) => void): SkImage {
  const surface = createSurface(size);
  try {
    paint(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
