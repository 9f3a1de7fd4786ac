import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, MAX_DECODED_SIDE_PX } from '../../config/capture';
import type { ImageFile } from '../../types/image';
import { getPixelRect, limitSize, rotateSize } from '../../utils/crop';
import type { ImageProcessor, RenderOptions } from '../CameraAdapters';

const PREVIEW_SIDE_PX = 1024;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Bitmaps live outside the JavaScript heap, so they are released without waiting for collection. */
async function releaseAfter<Resource extends { release(): void }, Result>(
  resource: Resource,
  operation: (resource: Resource) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(resource);
  } finally {
    resource.release();
  }
}

// The manipulator decodes a URI at full size, whereas expo-image downsamples while it decodes.
async function decodeImage(uri: string, maxSidePx: number): Promise<ImageRef> {
  const image = await Image.loadAsync({ uri }, { maxWidth: maxSidePx, maxHeight: maxSidePx });
  // loadAsync always writes to the disk cache, where a copy would outlive a purged photo.
  await Image.clearDiskCache();
  return image;
}

function transformImage(
  source: ImageRef | string,
  { rotation, crop, maxSidePx, format }: RenderOptions,
): Promise<ImageFile> {
  return releaseAfter(ImageManipulator.manipulate(source), async (context) => {
    // An ImageRef of expo-image reports points. The manipulator reports upright pixels.
    const uprightSize = await releaseAfter(
      await context.renderAsync(),
      async ({ width, height }) => ({ width, height }),
    );
    const rect = getPixelRect(crop, rotateSize(uprightSize, rotation));
    if (rotation !== 0) {
      context.rotate(rotation);
    }
    context.crop(rect).resize(limitSize(rect, maxSidePx));
    return releaseAfter(await context.renderAsync(), (result) =>
      result.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY }),
    );
  });
}

export const nativeImageProcessor: ImageProcessor = {
  async getPreviewSize(uri) {
    const image = await decodeImage(uri, PREVIEW_SIDE_PX);
    return releaseAfter(image, async ({ width, height }) => ({ width, height }));
  },

  async render(uri, options) {
    // On Android the manipulator refuses an animated image, but loads its first frame from a URI.
    return releaseAfter(await decodeImage(uri, MAX_DECODED_SIDE_PX), (image) =>
      transformImage(image.isAnimated ? uri : image, options),
    );
  },

  async flattenToJpeg(pngBytes) {
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(pngBytes));
    const surface = image && Skia.Surface.Make(image.width(), image.height());
    if (!image || !surface) {
      throw new Error(`Cannot decode or allocate a PNG of ${pngBytes.length} bytes`);
    }
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.drawImage(image, 0, 0);
    const snapshot = surface.makeImageSnapshot();
    const jpegBytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY * 100);
    [snapshot, surface, image].forEach((resource) => resource.dispose());
    return jpegBytes;
  },
};
