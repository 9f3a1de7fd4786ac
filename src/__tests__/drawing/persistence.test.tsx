import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { TestContext } from '../../../test/createTestContext';
import {
  createBoardPhotoBlock,
  createTestDrawingContent,
  readDrawings,
} from '../../../test/drawingFactories';
import {
  dragOnCanvas,
  layOutCanvas,
  saveDrawing,
  tapCanvas,
  waitForEditorToClose,
  writeOverFirstBlock,
} from '../../../test/drawingSteps';
import { createTestBlock } from '../../../test/factories';
import { readPixel } from '../../../test/imageFixtures';
import { openLatestClass, pressTestId } from '../../../test/notebookNavigation';
import { emitAppState } from '../../../test/renderApp';
import { renderNewDrawing, renderSection } from '../../../test/renderDrawingEditor';
import { listDrafts } from '../../db/repositories/drafts';
import { updateMediaFile } from '../../db/repositories/mediaFiles';
import { getRecord } from '../../db/repositories/records';
import { deleteRecord, purgeRecords } from '../../services/deletion';
import type { DrawingContent } from '../../types/blockContent';
import type { Stroke } from '../../types/drawing';
import { STUDENT_ACTOR, type BlockTarget } from '../../types/records';
import { getFileIds } from '../../utils/blockContent';

const DOT: Stroke = { tool: 'pen', color: 'blue', size: 22, points: [[300, 400, 0.5]] };
const BLUE_INK = [29, 91, 201];

function seedDrawing(changes: Partial<DrawingContent> = {}) {
  return async (context: TestContext, target: BlockTarget) => {
    const content = await createTestDrawingContent(context, { strokes: [DOT] });
    return createTestBlock(context, target, { ...content, ...changes });
  };
}

async function waitForDraftCount({ database }: TestContext, count: number) {
  await waitFor(async () => expect(await database.read(listDrafts)).toHaveLength(count));
}

async function editDrawing() {
  await pressTestId('drawing-edit');
  await layOutCanvas();
}

describe('saving', () => {
  it('reopens with its strokes and caption, and replaces the previous render', async () => {
    const { adapters, saveAndRead } = await renderSection(seedDrawing({ caption: 'A cell' }));

    await editDrawing();
    tapCanvas([180, 240]);

    const { strokes, content } = await saveAndRead();
    expect(strokes).toEqual([DOT, expect.objectContaining({ points: [[600, 800, 0.5]] })]);
    expect(content.caption).toBe('A cell');
    await waitFor(() =>
      expect([...adapters.fileStorage.files.keys()]).toEqual([
        `media/${content.renderFileId}.png`,
        `media/${content.renderFileId}.thumbnail.jpg`,
      ]),
    );
  });

  it('makes no block from an untouched page', async () => {
    const { saveAndRead } = await renderNewDrawing();

    expect(await saveAndRead()).toBeUndefined();
  });

  it('stays open with the drawing when the disk is full, and saves on a second try', async () => {
    const { adapters, saveAndRead } = await renderNewDrawing();
    tapCanvas([180, 240]);
    adapters.fileStorage.isDiskFull = true;

    await fireEventAsync.press(screen.getByTestId('drawing-save'));
    expect(await screen.findByText(/Your phone is full/)).toBeOnTheScreen();
    adapters.fileStorage.isDiskFull = false;

    expect((await saveAndRead()).strokes).toHaveLength(1);
  });
});

describe('leaving with changes', () => {
  async function drawAndClose() {
    const app = await renderNewDrawing();
    tapCanvas([180, 240]);
    await waitForDraftCount(app.context, 1);
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    await screen.findByText('Save this drawing?');
    return app;
  }

  it('can keep editing', async () => {
    const { saveAndRead } = await drawAndClose();

    await fireEventAsync.press(screen.getByTestId('dialog-cancel'));
    await waitFor(() => expect(screen.queryByText('Save this drawing?')).toBeNull());
    tapCanvas([90, 120]);

    expect((await saveAndRead()).strokes).toHaveLength(2);
  });

  it.each([
    ['save', 1],
    ['discard', 0],
  ])('can %s, which removes the draft', async (choice, blockCount) => {
    const { context, target } = await drawAndClose();

    await fireEventAsync.press(screen.getByTestId(`dialog-${choice}`));
    await waitForEditorToClose();

    expect(await readDrawings(context, target)).toHaveLength(blockCount);
    expect(await context.database.read(listDrafts)).toEqual([]);
  });
});

describe('drafts', () => {
  it('offers the ink, the photo and half-typed text after a kill', async () => {
    const { context, relaunch, saveAndRead } = await renderSection(createBoardPhotoBlock);
    await writeOverFirstBlock();
    dragOnCanvas([60, 120], [300, 120]);
    await pressTestId('drawing-tool-text');
    tapCanvas([90, 360]);
    fireEvent.changeText(screen.getByLabelText('Your text'), 'The answer is');
    await emitAppState('background');
    await waitFor(async () =>
      expect(await context.database.read(listDrafts)).toMatchObject([
        { content: { plain: 'The answer is' } },
      ]),
    );

    await relaunch();
    await openLatestClass();
    await pressTestId('drawing-draft-continue');
    await layOutCanvas();

    const { strokes, content } = await saveAndRead();
    expect(strokes).toHaveLength(1);
    expect(content).toMatchObject({ background: 'photo', plain: 'The answer is' });
    expect(screen.queryByTestId('drawing-draft-notice')).toBeNull();
  });

  it('removes the draft when undo restores the saved drawing', async () => {
    const { context } = await renderNewDrawing();
    tapCanvas([180, 240]);
    await waitForDraftCount(context, 1);

    await pressTestId('drawing-undo');

    await waitForDraftCount(context, 0);
  });
});

describe('write over', () => {
  it('keeps its photo after the photo block is deleted permanently', async () => {
    const { context, seeded: photo, saveAndRead } = await renderSection(createBoardPhotoBlock);
    await writeOverFirstBlock();
    tapCanvas([90, 120]);
    await saveDrawing();

    const reference = { type: 'block', id: photo.id } as const;
    await deleteRecord(context, { ...reference, actor: STUDENT_ACTOR });
    await purgeRecords(context, { references: [reference], actor: STUDENT_ACTOR });
    await editDrawing();
    tapCanvas([270, 360]);

    const { png } = await saveAndRead();
    expect(await readPixel(png, 0.5, 0.5)).toEqual(
      [41, 71, 59].map((value) => expect.closeTo(value, -1)),
    );
  });

  async function startMarking() {
    const app = await renderSection(seedDrawing());
    await pressTestId('class-tab-teacher');
    fireEvent.press(await screen.findByText("I'm the teacher: add feedback"));
    await pressTestId('class-tab-general');
    await writeOverFirstBlock();
    return { ...app, feedbackTarget: { ...app.target, section: 'teacher' } as const };
  }

  it("gives a teacher a copy, whose eraser cannot remove the student's ink", async () => {
    const { context, target, feedbackTarget, seeded: original } = await startMarking();

    tapCanvas([270, 360]);
    await pressTestId('drawing-tool-eraser');
    tapCanvas([90, 120]);
    await saveDrawing();

    const [copy] = await readDrawings(context, feedbackTarget);
    expect(copy?.authorRole).toBe('teacher');
    expect(await readPixel(copy!.png, 0.25, 0.25)).toEqual(BLUE_INK);
    expect(await readDrawings(context, target)).toMatchObject([original]);
  });

  it("saves and closes a teacher's drawing when backgrounding ends teacher mode", async () => {
    const { context, feedbackTarget } = await startMarking();
    tapCanvas([270, 360]);

    await emitAppState('background');
    await waitForEditorToClose();

    expect(await readDrawings(context, feedbackTarget)).toMatchObject([{ authorRole: 'teacher' }]);
  });
});

describe('a drawing that cannot be loaded', () => {
  it.each([
    ['{"version":2,"layers":[]}', 'Update Pauta to edit this'],
    ['{"version":1,"stro', "This drawing can't be edited"],
  ])('explains %s and never overwrites it', async (strokesJson, title) => {
    const { context, seeded: block } = await renderSection(seedDrawing({ strokesJson }));

    await pressTestId('drawing-edit');
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.queryByTestId('drawing-save')).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await context.database.read((session) => getRecord(session, 'block', block.id))).toEqual(
      block,
    );
  });

  it('offers to download a restored photo before writing over it', async () => {
    await renderSection(async (context, target) => {
      const [fileId] = getFileIds((await createBoardPhotoBlock(context, target)).content);
      await context.database.write((session) =>
        updateMediaFile(session, fileId!, { state: 'remote' }),
      );
    });

    await pressTestId('class-block-menu');
    await pressTestId('block-menu-write-over');

    expect(await screen.findByText('The photo is in your backup')).toBeOnTheScreen();
    expect(screen.getByTestId('remote-file-download')).toBeOnTheScreen();
  });

  it('does not open without its photo', async () => {
    const { adapters } = await renderSection(createBoardPhotoBlock);
    await writeOverFirstBlock();
    tapCanvas([90, 120]);
    await saveDrawing();
    const { files } = adapters.fileStorage;
    files.delete([...files.keys()].find((path) => /^[^.]+\.jpg$/.test(path))!);

    await pressTestId('drawing-edit');

    expect(await screen.findByText('The photo is missing')).toBeOnTheScreen();
  });
});
