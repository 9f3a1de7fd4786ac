/** Reads at most `length` bytes of a file, from `offset`. */
type ReadBytes = (offset: number, length: number) => Promise<Uint8Array>;

type ByteRange = { start: number; end: number };

const HEADER_SIZE = 8;
const LARGE_HEADER_SIZE = 16;
const MOVIE_HEADER_SIZE = 32;

/**
 * Returns the duration in an MP4 file's movie header (ISO/IEC 14496-12), or null when it has none.
 * A recorder writes the `moov` box when it stops, so a file that was cut off has no duration.
 */
export async function readMp4DurationMs(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<number | null> {
  const movie = await findBox(readBytes, { start: 0, end: sizeBytes }, 'moov');
  const header = movie && (await findBox(readBytes, movie, 'mvhd'));
  if (!header || header.end - header.start < MOVIE_HEADER_SIZE) {
    return null;
  }
  const view = createView(await readBytes(header.start, MOVIE_HEADER_SIZE));
  const has64BitTimes = view.getUint8(0) === 1;
  const timescale = view.getUint32(has64BitTimes ? 20 : 12);
  const duration = has64BitTimes ? readUint64(view, 24) : view.getUint32(16);
  return timescale > 0 && duration > 0 ? Math.round((duration / timescale) * 1000) : null;
}

/** Returns the payload range of the first box of `type` among the children in `parent`. */
async function findBox(
  readBytes: ReadBytes,
  parent: ByteRange,
  type: string,
): Promise<ByteRange | null> {
  let offset = parent.start;
  while (offset + LARGE_HEADER_SIZE <= parent.end) {
    const bytes = await readBytes(offset, LARGE_HEADER_SIZE);
    const view = createView(bytes);
    // A size of 1 means that a 64-bit size follows the type. A size of 0 means "to the end".
    const isLarge = view.getUint32(0) === 1;
    const size = isLarge ? readUint64(view, 8) : view.getUint32(0) || parent.end - offset;
    if (size < HEADER_SIZE || offset + size > parent.end) {
      return null;
    }
    if (String.fromCharCode(...bytes.subarray(4, 8)) === type) {
      return { start: offset + (isLarge ? LARGE_HEADER_SIZE : HEADER_SIZE), end: offset + size };
    }
    offset += size;
  }
  return null;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}
