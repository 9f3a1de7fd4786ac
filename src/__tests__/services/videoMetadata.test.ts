import { FakeFileStorage } from '../../../test/fakes/FakeFileStorage';
import { createMp4Box as box } from '../../../test/mp4Files';
import { eraseVideoMetadata } from '../../services/videoMetadata';

const LOCATION = Buffer.from('+40.4168-003.7038/');
const PADDING = box('free', Buffer.alloc(LOCATION.length));
const MEDIA_DATA = box('mdat', Buffer.alloc(64, 1));
const TRACK_HEADER = box('tkhd', Buffer.alloc(84, 2));

async function eraseMetadata(...boxes: Buffer[]) {
  const fileStorage = new FakeFileStorage();
  await fileStorage.writeBytes('video.mp4', Buffer.concat(boxes));
  await eraseVideoMetadata(fileStorage, 'video.mp4');
  return Buffer.from(fileStorage.files.get('video.mp4')!);
}

it.each([
  ["the movie's user data", 'udta', (tags: Buffer) => box('moov', tags)],
  ["the movie's metadata", 'meta', (tags: Buffer) => box('moov', tags)],
  ["a track's metadata", 'meta', (tags: Buffer) => box('moov', box('trak', TRACK_HEADER, tags))],
  ['an XMP box', 'uuid', (tags: Buffer) => tags],
])('replaces only %s with padding', async (_name, type, wrapTags) => {
  const file = await eraseMetadata(wrapTags(box(type, LOCATION)), MEDIA_DATA);

  expect(file).toEqual(Buffer.concat([wrapTags(PADDING), MEDIA_DATA]));
});

it('erases a box that is larger than one chunk', async () => {
  const sizeBytes = 2_500_000;

  const file = await eraseMetadata(box('uuid', Buffer.alloc(sizeBytes, 3)), MEDIA_DATA);

  expect(file.equals(Buffer.concat([box('free', Buffer.alloc(sizeBytes)), MEDIA_DATA]))).toBe(true);
});

it('leaves a file of another format unchanged', async () => {
  const webmFile = Buffer.concat([Buffer.from('1a45dfa3', 'hex'), Buffer.from('udta'), LOCATION]);

  expect(await eraseMetadata(webmFile)).toEqual(webmFile);
});
