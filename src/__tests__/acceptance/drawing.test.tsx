import { screen } from '@testing-library/react-native';

import { openTestClass, pressWhenEnabled, takePhoto } from '../../../test/cameraSteps';
import { readDrawings } from '../../../test/drawingFactories';
import {
  dragOnCanvas,
  saveDrawing,
  tapCanvas,
  writeOverFirstBlock,
} from '../../../test/drawingSteps';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { createSolidImage, readPixel } from '../../../test/imageFixtures';
import { pressTestId } from '../../../test/notebookNavigation';

const RED_INK = [229, 56, 59];
const approximate = (channels: number[]) => channels.map((channel) => expect.closeTo(channel, -1));

it('acceptance check 4: writing over a photo adds a drawing with that background', async () => {
  const {
    adapters,
    context,
    seeded: target,
    listContents,
  } = await openTestClass({ section: 'summaries' });
  await takePhoto();
  await pressWhenEnabled('crop-save');
  await screen.findByTestId('class-block-photo');

  await writeOverFirstBlock();
  dragOnCanvas([60, 240], [300, 240]);
  await saveDrawing();

  expect(await screen.findByTestId('class-block-drawing')).toBeOnTheScreen();
  const [photo] = await listContents();
  const [drawing] = await readDrawings(context, target);
  expect(photo).toMatchObject({ kind: 'photo', fileId: drawing?.content.backgroundFileId });
  expect(drawing?.content.background).toBe('photo');
  const photoBytes = adapters.fileStorage.files.get(
    `media/${drawing?.content.backgroundFileId}.jpg`,
  );
  expect(await readPixel(drawing!.png, 0.5, 0.5)).toEqual(RED_INK);
  expect(await readPixel(drawing!.png, 0.3, 0.2)).toEqual(
    approximate(await readPixel(photoBytes!, 0.3, 0.2)),
  );
});

// Each row gives the stored size, and the stored corner that the orientation shows at the top left.
it.each([
  [1, 300, 400, 'northwest'],
  [2, 300, 400, 'northeast'],
  [3, 300, 400, 'southeast'],
  [4, 300, 400, 'southwest'],
  [5, 400, 300, 'northwest'],
  [6, 400, 300, 'southwest'],
  [7, 400, 300, 'southeast'],
  [8, 400, 300, 'northeast'],
])(
  'aligns strokes with a photo of EXIF orientation %d',
  async (orientation, width, height, gravity) => {
    const marker = await createSolidImage(100, 100, '#0000FF').png().toBuffer();
    const jpeg = await createSolidImage(width, height, '#FFFFFF')
      .composite([{ input: marker, gravity }])
      .withMetadata({ orientation })
      .jpeg({ quality: 100 })
      .toBuffer();
    const adapters = createFakeAdapters();
    adapters.mediaPicker.selectPhoto(jpeg);
    const { context, seeded: target } = await openTestClass({ adapters });
    await pressTestId('class-add-photo');
    await pressTestId('camera-gallery');
    await pressWhenEnabled('crop-save');
    await screen.findByTestId('class-block-photo');

    await writeOverFirstBlock();
    tapCanvas([60, 60]);
    await saveDrawing();

    const { png } = (await readDrawings(context, target))[0]!;
    expect(await readPixel(png, 1 / 6, 1 / 8)).toEqual(RED_INK);
    expect(await readPixel(png, 1 / 5, 1 / 8)).toEqual(approximate([0, 0, 255]));
    expect(await readPixel(png, 5 / 6, 1 / 8)).toEqual(approximate([255, 255, 255]));
  },
);
