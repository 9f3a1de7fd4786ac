import { createTestContext } from '../../../test/createTestContext';
import { createTeacherActor, createTestClass } from '../../../test/factories';
import {
  createJpeg,
  createOrientedJpeg,
  createQuadrantImage,
  createSolidImage,
  createTransparentPng,
  createTruncatedJpeg,
  EXIF_ORIENTATIONS,
  openImage,
  readQuadrantColors,
  UPRIGHT_QUADRANTS,
} from '../../../test/imageFixtures';
import { listSectionBlocks } from '../../db/repositories/blocks';
import { findOldestCaptureNotice } from '../../services/captureNotices';
import { recoverGalleryPick, recoverPhotos } from '../../services/captureRecovery';
import { pickFromGallery } from '../../services/galleryPicks';
import { resolveMediaFile } from '../../services/mediaFiles';
import { savePhoto, stagePhotos } from '../../services/photos';
import { STUDENT_ACTOR, type Section } from '../../types/records';
import { getFileIds } from '../../utils/blockContent';
import { FULL_CROP, NO_EDIT } from '../../utils/crop';
import { detectImageFormat } from '../../utils/imageFormat';

// The fake processes pixels with sharp. e2e/photoImport.spec.ts runs the same files through the
// real adapter.

async function createFixture(section: Section = 'general') {
  const context = await createTestContext();
  const { fileStorage } = context.adapters;
  const target = { classId: (await createTestClass(context)).id, section };
  const actor = section === 'teacher' ? createTeacherActor(target.classId) : STUDENT_ACTOR;
  const destination = { target, actor };

  const listBlocks = () => context.database.read((session) => listSectionBlocks(session, target));
  const stage = (...files: Uint8Array[]) =>
    stagePhotos(
      context,
      files.map((bytes) => fileStorage.addExternalFile(bytes, 'jpg')),
      destination,
    );

  async function addPhoto(bytes: Uint8Array, edit = NO_EDIT) {
    await savePhoto(context, (await stage(bytes)).sources[0]!, edit, destination);
    const { content } = (await listBlocks())[0]!;
    const { uri, thumbnailUri } = await resolveMediaFile(context, getFileIds(content)[0]!);
    const photo = fileStorage.readUri(uri!);
    const metadata = await openImage(photo).metadata();
    return { content, photo, metadata, thumbnail: fileStorage.readUri(thumbnailUri!) };
  }

  return { context, fileStorage, destination, listBlocks, stage, addPhoto };
}

describe('importing a photo', () => {
  it.each(EXIF_ORIENTATIONS)('stores orientation %d upright without GPS tags', async (value) => {
    const { addPhoto } = await createFixture();

    const { content, photo, metadata } = await addPhoto(await createOrientedJpeg(value));

    expect(content).toMatchObject({ width: 400, height: 200 });
    expect(await readQuadrantColors(photo)).toEqual(UPRIGHT_QUADRANTS);
    expect(metadata.exif).toBeUndefined();
  });

  it('crops the rotated image', async () => {
    const { addPhoto } = await createFixture();
    const edit = { rotation: 90, crop: { ...FULL_CROP, bottom: 0.5 } } as const;

    const { content, photo } = await addPhoto(await createOrientedJpeg(1), edit);

    expect(content).toMatchObject({ width: 200, height: 200 });
    expect(await readQuadrantColors(photo)).toEqual(['blue', 'red', 'blue', 'red']);
  });

  it('stores a transparent PNG and its thumbnail as JPEG on white', async () => {
    const { addPhoto } = await createFixture();

    const { photo, metadata, thumbnail } = await addPhoto(await createTransparentPng());

    expect(metadata.format).toBe('jpeg');
    expect(await readQuadrantColors(photo)).toEqual(['red', 'white', 'white', 'white']);
    expect(await readQuadrantColors(thumbnail)).toEqual(['red', 'white', 'white', 'white']);
  });

  it('limits a large image to 2,560 px and its thumbnail to 960 px', async () => {
    const { addPhoto } = await createFixture();

    const { metadata, thumbnail } = await addPhoto(await createJpeg(4000, 1000));

    expect(metadata).toMatchObject({ format: 'jpeg', width: 2560, height: 640 });
    expect(await openImage(thumbnail).metadata()).toMatchObject({ width: 960, height: 240 });
  });

  it('re-encodes a format that not every phone shows', async () => {
    const { addPhoto } = await createFixture();

    const { metadata } = await addPhoto(await createQuadrantImage(64, 64).avif().toBuffer());

    expect(metadata.format).toBe('jpeg');
  });

  it('recognizes the header of a HEIC file', () => {
    expect(detectImageFormat(Buffer.from('\0\0\0\x18ftypheic'))).toBe('heic');
  });

  it('accepts a motion photo, whose video follows the image', async () => {
    const { stage } = await createFixture();

    const staged = await stage(Buffer.concat([await createJpeg(), Buffer.alloc(500, 7)]));

    expect(staged.sources).toHaveLength(1);
  });

  it('leaves only the photo and its thumbnail on the disk', async () => {
    const { addPhoto, fileStorage } = await createFixture();

    await addPhoto(await createTransparentPng());

    expect([fileStorage.files.size, fileStorage.externalFiles.size]).toEqual([2, 0]);
  });
});

async function createTruncatedJpegWithThumbnail() {
  const image = await createTruncatedJpeg();
  const thumbnail = await createJpeg(8, 8);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, 0]);
  segmentHeader.writeUInt16BE(thumbnail.length + 2, 2);
  return Buffer.concat([image.subarray(0, 2), segmentHeader, thumbnail, image.subarray(2)]);
}

describe('bad input', () => {
  it.each([
    ['a truncated JPEG', createTruncatedJpeg],
    ['a truncated JPEG with a complete embedded thumbnail', createTruncatedJpegWithThumbnail],
    [
      'a truncated PNG',
      async () => (await createSolidImage(99, 99).png().toBuffer()).subarray(0, -20),
    ],
    ['an empty file', async () => new Uint8Array()],
    ['a text file', async () => Buffer.from('This is not an image')],
  ])('refuses %s and leaves no file', async (_name, createBytes) => {
    const { stage, fileStorage } = await createFixture();

    const staged = await stage(await createBytes());

    expect(staged).toEqual({ sources: [], unreadableCount: 1, error: null });
    expect([fileStorage.files.size, fileStorage.externalFiles.size]).toEqual([0, 0]);
  });

  it.each([1, 2, 3, 4, 5, 6])('saves once on a retry after write %d fails', async (writeNumber) => {
    const { context, stage, destination, listBlocks, fileStorage } = await createFixture();
    const source = (await stage(await createJpeg())).sources[0]!;
    context.adapters.sqlite.failNthWrite(writeNumber);
    await expect(savePhoto(context, source, NO_EDIT, destination)).rejects.toThrow();

    await savePhoto(context, source, NO_EDIT, destination);

    expect(await listBlocks()).toHaveLength(1);
    expect(fileStorage.files.size).toBe(2);
  });
});

describe('recovery at launch', () => {
  it('saves the photos that were waiting for their crop, in order and as their author', async () => {
    const { context, stage, listBlocks } = await createFixture('teacher');
    await stage(await createJpeg(10, 10), await createJpeg(20, 20));

    await recoverPhotos(context);

    expect(await listBlocks()).toMatchObject([
      { authorRole: 'teacher', content: { width: 10 } },
      { authorRole: 'teacher', content: { width: 20 } },
    ]);
  });

  it('keeps a waiting photo for the next launch while the disk is full', async () => {
    const { context, stage, listBlocks, fileStorage } = await createFixture();
    await stage(await createJpeg());
    fileStorage.isDiskFull = true;
    await expect(recoverPhotos(context)).rejects.toThrow('ENOSPC');
    fileStorage.isDiskFull = false;

    await recoverPhotos(context);

    expect(await listBlocks()).toHaveLength(1);
  });

  it('adds the pick that finished after Android killed the app', async () => {
    const { context, destination, listBlocks } = await createFixture('homework');
    const { mediaPicker } = context.adapters;
    mediaPicker.pick = () => new Promise(() => undefined);
    void pickFromGallery(context, 'photo', destination);
    mediaPicker.selectPhoto(await createJpeg());
    mediaPicker.pendingResults = mediaPicker.selection;

    await recoverGalleryPick(context);

    expect(await listBlocks()).toHaveLength(1);
    expect(await findOldestCaptureNotice(context)).toMatchObject({ kind: 'photosRecovered' });
  });

  it('finds no pick after the picker has returned', async () => {
    const { context, destination } = await createFixture();
    await pickFromGallery(context, 'photo', destination);
    context.adapters.mediaPicker.pendingResults = [{ kind: 'photo', uri: 'file:///cache/1.jpg' }];

    expect(await recoverGalleryPick(context)).toBe(false);
  });
});
