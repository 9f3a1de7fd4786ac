import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { createTransparentPng, openImage, readQuadrantColors } from '../../../test/imageFixtures';
import { nativeImageProcessor } from '../../adapters/native/nativeImageProcessor';
import { FULL_CROP, NO_EDIT } from '../../utils/crop';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const URI = 'file:///documents/source.jpg';
const OPTIONS = { ...NO_EDIT, maxSidePx: 2560, format: 'jpeg' } as const;

/** Mocks a 4,096 × 3,072 px bitmap on a screen with 4 pixels per point. */
function mockModules({ isAnimated = false } = {}) {
  const decoded = { width: 1024, height: 768, isAnimated, release: jest.fn() };
  const rendered = {
    width: 4096,
    height: 3072,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/result.jpg', width: 1, height: 1 })),
    release: jest.fn(),
  };
  const context = {
    rotate: jest.fn().mockReturnThis(),
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => rendered,
    release: jest.fn(),
  };
  (Image.loadAsync as jest.Mock).mockResolvedValue(decoded);
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { decoded, rendered, context };
}

it('downsamples while decoding, and passes the bitmap to the manipulator', async () => {
  const { decoded } = mockModules();

  await nativeImageProcessor.render(URI, OPTIONS);

  expect(Image.loadAsync).toHaveBeenCalledWith({ uri: URI }, { maxWidth: 4096, maxHeight: 4096 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(decoded);
});

it('leaves no copy of the source in the disk cache', async () => {
  mockModules();

  await nativeImageProcessor.render(URI, OPTIONS);

  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('passes an animated image by URI', async () => {
  mockModules({ isAnimated: true });

  await nativeImageProcessor.render(URI, OPTIONS);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(URI);
});

it('crops the rotated bitmap in pixels and limits the longer side', async () => {
  const { context, rendered } = mockModules();

  await nativeImageProcessor.render(URI, {
    ...OPTIONS,
    rotation: 90,
    crop: { ...FULL_CROP, left: 0.5 },
  });

  expect(context.rotate).toHaveBeenCalledWith(90);
  expect(context.crop).toHaveBeenCalledWith({
    originX: 1536,
    originY: 0,
    width: 1536,
    height: 4096,
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 960, height: 2560 });
  expect(rendered.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

it('releases every bitmap when the save fails', async () => {
  const { decoded, context, rendered } = mockModules();
  rendered.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(nativeImageProcessor.render(URI, OPTIONS)).rejects.toThrow('ENOSPC');

  expect(decoded.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
  expect(rendered.release).toHaveBeenCalledTimes(2);
});

it('flattens a transparent PNG onto white', async () => {
  const jpeg = await nativeImageProcessor.flattenToJpeg(await createTransparentPng());

  expect((await openImage(jpeg).metadata()).format).toBe('jpeg');
  expect(await readQuadrantColors(jpeg)).toEqual(['red', 'white', 'white', 'white']);
});
