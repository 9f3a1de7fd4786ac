export const MAX_PICKED_PHOTO_COUNT = 30;
export const MAX_SOURCE_IMAGE_BYTES = 150_000_000;
/** Larger images are downsampled while they are decoded. At full size, 48 MP takes 192 MB. */
export const MAX_DECODED_SIDE_PX = 4096;
export const JPEG_QUALITY = 0.85;

export const MAX_VIDEO_DURATION_SEC = 600;
export const LOW_SPACE_BYTES = 100_000_000;
