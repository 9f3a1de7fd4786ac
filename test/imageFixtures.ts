import type { default as createSharp, Sharp, SharpOptions } from 'sharp';

/** Loads sharp on first use, so that the tests that process no image do not pay for it. */
export function openImage(input: Uint8Array | SharpOptions): Sharp {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest has no dynamic import.
  const sharp: typeof createSharp = require('sharp');
  return 'length' in input ? sharp(Buffer.from(input)) : sharp(input);
}

export function createSolidImage(width: number, height: number, background = '#29473B') {
  return openImage({ create: { width, height, channels: 4, background } });
}

export function createJpeg(width = 400, height = 300) {
  return createSolidImage(width, height).jpeg().toBuffer();
}

/** Returns the red, green and blue values at fractions of the width and height. */
export async function readPixel(bytes: Uint8Array, x: number, y: number) {
  const { data, info } = await openImage(bytes).raw().toBuffer({ resolveWithObject: true });
  const offset =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return [...data.subarray(offset, offset + 3)];
}
