import { createView, listBoxes, readUint64, type ReadBytes } from './mp4Boxes';

const MOVIE_HEADER_SIZE = 32;

/**
 * Returns the duration in an MP4 file's movie header, or null when it has none.
 * A recorder writes the `moov` box when it stops, so a file that was cut off has no duration.
 */
export async function readMp4DurationMs(
  readBytes: ReadBytes,
  sizeBytes: number,
): Promise<number | null> {
  const fileBoxes = await listBoxes(readBytes, { start: 0, end: sizeBytes });
  const movie = fileBoxes.find(({ type }) => type === 'moov');
  const header = movie && (await listBoxes(readBytes, movie)).find(({ type }) => type === 'mvhd');
  if (!header || header.end - header.start < MOVIE_HEADER_SIZE) {
    return null;
  }
  const view = createView(await readBytes(header.start, MOVIE_HEADER_SIZE));
  const has64BitTimes = view.getUint8(0) === 1;
  const timescale = view.getUint32(has64BitTimes ? 20 : 12);
  const duration = has64BitTimes ? readUint64(view, 24) : view.getUint32(16);
  return timescale > 0 && duration > 0 ? Math.round((duration / timescale) * 1000) : null;
}
