import { createPhotoContent } from '../../../test/cameraFactories';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { createTestBlock, createTestClass } from '../../../test/factories';
import { sharePdf, type PdfRequest } from '../../services/export';

let context: TestContext;
let classId: string;

beforeEach(async () => {
  context = await createTestContext();
  classId = (await createTestClass(context)).id;
});

function shareTestPdf({
  signal = new AbortController().signal,
  onProgress = () => {},
}: Partial<PdfRequest> = {}) {
  const scope = { type: 'class', classId } as const;
  return sharePdf(context, { scope, language: 'en', isLargePrint: false, signal, onProgress });
}

async function createPhotos(count: number) {
  const content = await createPhotoContent(context);
  for (let index = 0; index < count; index++)
    await createTestBlock(context, { classId, section: 'general' }, content);
  return jest.spyOn(context.adapters.imageProcessor, 'render');
}

it('refuses 81 images before it decodes one', async () => {
  const render = await createPhotos(81);

  expect(await shareTestPdf()).toEqual({ outcome: 'tooLarge' });
  expect(render).not.toHaveBeenCalled();
});

it('lowers the resolution of 80 images', async () => {
  const render = await createPhotos(80);

  expect(await shareTestPdf()).toMatchObject({ outcome: 'shared' });
  expect(render.mock.lastCall?.[1].maxSidePx).toBe(774);
});

it('stops at the image that takes the page past its size limit', async () => {
  const render = await createPhotos(10);
  jest
    .spyOn(context.adapters.pdfPrinter, 'takeImageDataUrl')
    .mockResolvedValue('A'.repeat(5_000_000));

  expect(await shareTestPdf()).toEqual({ outcome: 'tooLarge' });
  expect(render).toHaveBeenCalledTimes(3);
});

it('reports progress for each block', async () => {
  await createPhotos(2);
  const doneCounts: number[] = [];

  await shareTestPdf({ onProgress: ({ doneCount }) => doneCounts.push(doneCount) });

  expect(doneCounts).toEqual([0, 1, 2]);
});

it.each([0, 2])('shares nothing when cancelled after %d of 2 blocks', async (cancelCount) => {
  await createPhotos(2);
  const controller = new AbortController();

  const result = await shareTestPdf({
    signal: controller.signal,
    onProgress: ({ doneCount }) => doneCount === cancelCount && controller.abort(),
  });

  expect(result).toEqual({ outcome: 'cancelled' });
  expect(context.adapters.sharing.sharedFiles).toEqual([]);
});
