import type { default as createSharp, Sharp, SharpOptions } from 'sharp';

/** Loads sharp on first use, so that the tests that process no image do not pay for it. */
export function openImage(input: Uint8Array | SharpOptions, options: SharpOptions = {}): Sharp {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest has no dynamic import.
  const sharp: typeof createSharp = require('sharp');
  return 'length' in input ? sharp(Buffer.from(input), options) : sharp(input);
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

const QUADRANT_COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** The quadrants of an upright test image, in reading order. */
export const UPRIGHT_QUADRANTS = ['red', 'green', 'blue', 'yellow'];

export function createQuadrantImage(width: number, height: number) {
  const { red, green, blue, yellow } = QUADRANT_COLORS;
  const pixels = Buffer.from([...red, ...green, ...blue, ...yellow]);
  return openImage(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize({
    width,
    height,
    fit: 'fill',
    kernel: 'nearest',
  });
}

// What a camera does to the upright image before it tags the result with each EXIF orientation.
const STORED_TRANSFORMS = [
  { isMirrored: false, angle: 0 },
  { isMirrored: true, angle: 0 },
  { isMirrored: false, angle: 180 },
  { isMirrored: true, angle: 180 },
  { isMirrored: true, angle: 270 },
  { isMirrored: false, angle: 270 },
  { isMirrored: true, angle: 90 },
  { isMirrored: false, angle: 90 },
];

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Returns a JPEG with GPS tags that displays as an upright 400 × 200 quadrant image. */
export async function createOrientedJpeg(orientation: number) {
  const { isMirrored, angle } = STORED_TRANSFORMS[orientation - 1]!;
  const upright = await createQuadrantImage(400, 200).png().toBuffer();
  const mirrored = await openImage(upright).flop(isMirrored).toBuffer();
  return openImage(mirrored)
    .rotate(angle)
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' } })
    .jpeg()
    .toBuffer();
}

/** Returns a 200 × 200 PNG that is transparent except for its red top left quadrant. */
export async function createTransparentPng() {
  const input = await createSolidImage(100, 100, '#FF0000').png().toBuffer();
  return createSolidImage(200, 200, '#00000000')
    .composite([{ input, left: 0, top: 0 }])
    .png()
    .toBuffer();
}

/** Returns a JPEG with intact headers that ends in the middle of its image data. */
export async function createTruncatedJpeg() {
  const bytes = await createQuadrantImage(800, 600).jpeg().toBuffer();
  return bytes.subarray(0, Math.floor(bytes.length * 0.7));
}

const COLOR_TOLERANCE = 24;

/** Names the colour at the centre of each quadrant, in reading order. */
export function readQuadrantColors(bytes: Uint8Array) {
  return Promise.all(
    [0, 1, 2, 3].map(async (index) => {
      const pixel = await readPixel(bytes, index % 2 ? 0.75 : 0.25, index < 2 ? 0.25 : 0.75);
      const match = Object.entries(QUADRANT_COLORS).find(([, color]) =>
        color.every((value, channel) => Math.abs(value - pixel[channel]!) <= COLOR_TOLERANCE),
      );
      return match?.[0] ?? pixel.join();
    }),
  );
}
