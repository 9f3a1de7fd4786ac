import {
  createFinishedMp4,
  createMovieBox,
  createMp4Box,
  createUnfinishedMp4,
} from '../../../test/mp4Files';
import { readMp4DurationMs } from '../../utils/mp4Duration';

function readDurationMs(...parts: Uint8Array[]) {
  const file = Buffer.concat(parts);
  return readMp4DurationMs(
    async (offset, length) => file.subarray(offset, offset + length),
    file.length,
  );
}

it('reads the duration from a movie box after the media data', async () => {
  expect(await readDurationMs(createFinishedMp4(20_000))).toBe(20_000);
});

it('reads the duration from a movie box before the media data', async () => {
  expect(await readDurationMs(createMovieBox(1500), createUnfinishedMp4())).toBe(1500);
});

it('skips a box with a 64-bit size', async () => {
  const largeBox = Buffer.from('000000016d6461740000000000000014ffffffff', 'hex');

  expect(await readDurationMs(largeBox, createMovieBox(1500))).toBe(1500);
});

it('reads a version 1 movie header in its own timescale', async () => {
  const header = Buffer.alloc(112);
  header.writeUInt8(1);
  header.writeUInt32BE(44_100, 20);
  header.writeUInt32BE(88_200, 28);

  expect(await readDurationMs(createMp4Box('moov', createMp4Box('mvhd', header)))).toBe(2000);
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['a file without a movie box', createUnfinishedMp4()],
  ['a truncated movie box', createFinishedMp4(20_000).subarray(0, -10)],
  ['a zero duration', createFinishedMp4(0)],
  ['zero bytes', Buffer.alloc(64)],
  ['text', Buffer.from('This is not an MP4 file at all')],
])('returns null for %s', async (_name, bytes) => {
  expect(await readDurationMs(bytes)).toBeNull();
});
