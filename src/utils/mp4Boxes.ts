/** Reads at most `length` bytes of a file, from `offset`. */
export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array>;

export type ByteRange = { start: number; end: number };

/** A box of an MP4 or QuickTime file (ISO/IEC 14496-12). Its range is that of its payload. */
export type Mp4Box = ByteRange & { type: string; typeOffset: number };

const TYPE_OFFSET = 4;
const HEADER_SIZE = 8;
const LARGE_HEADER_SIZE = 16;

/** Returns the boxes in `parent`, up to the first that is malformed or truncated. */
export async function listBoxes(readBytes: ReadBytes, parent: ByteRange): Promise<Mp4Box[]> {
  const boxes: Mp4Box[] = [];
  let offset = parent.start;
  while (offset + LARGE_HEADER_SIZE <= parent.end) {
    const bytes = await readBytes(offset, LARGE_HEADER_SIZE);
    const view = createView(bytes);
    // A size of 1 means that a 64-bit size follows the type. A size of 0 means "to the end".
    const isLarge = view.getUint32(0) === 1;
    const size = isLarge ? readUint64(view, HEADER_SIZE) : view.getUint32(0) || parent.end - offset;
    const headerSize = isLarge ? LARGE_HEADER_SIZE : HEADER_SIZE;
    if (size < headerSize || offset + size > parent.end) {
      break;
    }
    boxes.push({
      type: String.fromCharCode(...bytes.subarray(TYPE_OFFSET, HEADER_SIZE)),
      typeOffset: offset + TYPE_OFFSET,
      start: offset + headerSize,
      end: offset + size,
    });
    offset += size;
  }
  return boxes;
}

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}
