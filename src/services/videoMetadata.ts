import type { FileStorage } from '../adapters/FileStorage';
import { listBoxes, type ByteRange, type Mp4Box, type ReadBytes } from '../utils/mp4Boxes';

// Android stores the location in `udta`, iOS in `meta`, and editors as XMP in `uuid`.
// The rotation is in the track header, so playback needs none of them.
const METADATA_TYPES = ['udta', 'meta', 'uuid'];
const FREE_TYPE = new TextEncoder().encode('free');
const CHUNK_SIZE_BYTES = 2 ** 20;

/**
 * Erases the location and the other tags of an MP4 or QuickTime file. Each metadata box becomes
 * padding of the same size, so no sample offset changes and the file is not copied.
 */
export async function eraseVideoMetadata(fileStorage: FileStorage, path: string): Promise<void> {
  const readBytes: ReadBytes = (offset, length) => fileStorage.readBytes(path, offset, length);
  const fileRange = { start: 0, end: (await fileStorage.getSizeBytes(path)) ?? 0 };

  for (const { typeOffset, start, end } of await findMetadataBoxes(readBytes, fileRange)) {
    await fileStorage.overwriteBytes(path, typeOffset, FREE_TYPE);
    for (let offset = start; offset < end; offset += CHUNK_SIZE_BYTES) {
      const zeros = new Uint8Array(Math.min(CHUNK_SIZE_BYTES, end - offset));
      await fileStorage.overwriteBytes(path, offset, zeros);
    }
  }
}

async function findMetadataBoxes(readBytes: ReadBytes, fileRange: ByteRange): Promise<Mp4Box[]> {
  const fileBoxes = await listBoxes(readBytes, fileRange);
  const movie = fileBoxes.find(({ type }) => type === 'moov');
  const movieBoxes = movie ? await listBoxes(readBytes, movie) : [];
  const tracks = movieBoxes.filter(({ type }) => type === 'trak');
  const trackBoxes = await Promise.all(tracks.map((track) => listBoxes(readBytes, track)));

  return [...fileBoxes, ...movieBoxes, ...trackBoxes.flat()].filter(({ type }) =>
    METADATA_TYPES.includes(type),
  );
}
