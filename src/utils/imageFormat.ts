export type ImageFormat = 'jpeg' | 'png' | 'heic' | 'other';

export const IMAGE_HEADER_LENGTH = 12;

const JPEG_MARKER = 0xff;
const JPEG_START_OF_IMAGE = 0xd8;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
const PNG_SIGNATURE_LENGTH = 8;
/** The length, type and checksum around a chunk's data. */
const PNG_CHUNK_OVERHEAD = 12;

/** Identifies a file by its first bytes, because pickers derive the MIME type from the name. */
export function detectImageFormat(header: Uint8Array): ImageFormat {
  if (header[0] === JPEG_MARKER && header[1] === JPEG_START_OF_IMAGE) {
    return 'jpeg';
  }
  if (readAscii(header, 1, 3) === 'PNG') {
    return 'png';
  }
  return readAscii(header, 4, 7) === 'ftyphei' ? 'heic' : 'other';
}

/**
 * Tells whether the image data reaches its end marker. The system decoders accept a truncated JPEG
 * or PNG and leave the missing rows blank. Data after the marker, as in a motion photo, is valid.
 */
export function hasEndMarker(bytes: Uint8Array, format: 'jpeg' | 'png'): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return format === 'jpeg' ? hasJpegEndMarker(bytes, view) : hasPngEndChunk(bytes, view);
}

function hasJpegEndMarker(bytes: Uint8Array, view: DataView): boolean {
  // Skips the segments before the scan, because an EXIF thumbnail has an end marker of its own.
  let offset = 2;
  while (offset + 4 <= bytes.length && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    const isPadding = bytes[offset] !== JPEG_MARKER || bytes[offset + 1] === JPEG_MARKER;
    offset += isPadding ? 1 : 2 + view.getUint16(offset + 2);
  }
  let index = bytes.indexOf(JPEG_MARKER, offset);
  while (index !== -1 && bytes[index + 1] !== JPEG_END_OF_IMAGE) {
    index = bytes.indexOf(JPEG_MARKER, index + 1);
  }
  return index !== -1;
}

function hasPngEndChunk(bytes: Uint8Array, view: DataView): boolean {
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
    if (readAscii(bytes, offset + 4, 4) === 'IEND') {
      return true;
    }
    offset += PNG_CHUNK_OVERHEAD + view.getUint32(offset);
  }
  return false;
}

function readAscii(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}
