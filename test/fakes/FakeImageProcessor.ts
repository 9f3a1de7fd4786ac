import type { ImageProcessor, RenderOptions } from '../../src/adapters/CameraAdapters';
import { getPixelRect, limitSize } from '../../src/utils/crop';
import { openImage } from '../imageFixtures';
import type { FakeFileStorage } from './FakeFileStorage';

/** Processes real pixels with sharp. */
export class FakeImageProcessor implements ImageProcessor {
  constructor(private readonly fileStorage: FakeFileStorage) {}

  async getPreviewSize(uri: string) {
    return (await openImage(this.fileStorage.readUri(uri)).metadata()).autoOrient;
  }

  async render(uri: string, { rotation, crop, maxSidePx, format }: RenderOptions) {
    const rotated = await openImage(this.fileStorage.readUri(uri))
      .autoOrient()
      .rotate(rotation)
      .png({ compressionLevel: 0 })
      .toBuffer({ resolveWithObject: true });
    const { originX, originY, ...cropSize } = getPixelRect(crop, rotated.info);
    const size = limitSize(cropSize, maxSidePx);
    const bytes = await openImage(rotated.data)
      .extract({ left: originX, top: originY, ...cropSize })
      .resize({ ...size, fit: 'fill' })
      .toFormat(format)
      .toBuffer();
    return { ...size, uri: this.fileStorage.addExternalFile(bytes, format) };
  }

  flattenToJpeg(pngBytes: Uint8Array) {
    return openImage(pngBytes).flatten({ background: 'white' }).jpeg().toBuffer();
  }
}
