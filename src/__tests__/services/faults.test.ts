import { createTestContext, type TestContext } from '../../../test/createTestContext';
import {
  createParagraphContent,
  createTestBlock,
  createTestClass,
  createTestNote,
} from '../../../test/factories';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { runWithFault, type Fault } from '../../../test/faults';
import { listSectionBlocks } from '../../db/repositories/blocks';
import { findLiveClass } from '../../db/repositories/classEntries';
import { listFolderSummaries } from '../../db/repositories/folders';
import { saveBlock } from '../../services/blocks';
import { beginCapture, discardAbandonedCaptures, storeCapturedFile } from '../../services/captures';
import { deleteRecord, purgeExpiredRecords, purgeRecords } from '../../services/deletion';
import { recoverDrafts, saveDraft } from '../../services/drafts';
import type { ServiceContext } from '../../services/ServiceContext';
import { openNotebook } from '../../services/startup';
import { STUDENT_ACTOR as actor, type BlockTarget } from '../../types/records';

async function capturePhoto(context: ServiceContext, target: BlockTarget) {
  const file = await beginCapture(context, 'image/jpeg');
  const source = { bytes: new Uint8Array([1, 2, 3]) };
  await storeCapturedFile(context, file, { source, thumbnail: source });
  const content = { kind: 'photo', fileId: file.id, width: 1, height: 1, caption: null } as const;
  return createTestBlock(context, target, content);
}

/** A class with one note and one photo, which has two files. */
async function seedNotebook(context: TestContext) {
  await openNotebook(context.adapters);
  const { id: classId, folderId } = await createTestClass(context);
  const target = { classId, section: 'general' } as const;
  const note = await createTestNote(context, target, 'Saved');
  await capturePhoto(context, target);
  const write = { blockId: note.id, baseContentVersion: note.contentVersion, target, actor };
  return { folderId, target, edit: { ...write, content: createParagraphContent('Edited') } };
}

type Seeded = Awaited<ReturnType<typeof seedNotebook>>;

/** Launches as the app does, and summarizes what the student then has. */
async function describeNextLaunch({ adapters }: TestContext, { target }: Seeded) {
  const context = await openNotebook(adapters);
  await discardAbandonedCaptures(context);
  await recoverDrafts(context);
  await purgeExpiredRecords(context);
  const blocks = await context.database.read(async (session) =>
    (await findLiveClass(session, target.classId)) ? listSectionBlocks(session, target) : [],
  );
  const names = blocks.map(({ content }) =>
    content.kind === 'text' ? content.plain : content.kind,
  );
  return [...names, `${adapters.fileStorage.files.size} files`].join(', ');
}

/** Injects the fault at each write of `operation` in turn, and lists the distinct outcomes. */
async function listOutcomes(
  fault: Fault,
  operation: (context: ServiceContext, seeded: Seeded) => Promise<unknown>,
) {
  const outcomes = new Set<string>();
  for (let stepNumber = 1, isInterrupted = true; isInterrupted; stepNumber++) {
    const context = await createTestContext();
    const seeded = await seedNotebook(context);
    isInterrupted = await runWithFault(context.adapters, { fault, stepNumber }, async (adapters) =>
      operation(await openNotebook(adapters), seeded),
    );
    outcomes.add(await describeNextLaunch(context, seeded));
  }
  return [...outcomes];
}

const UNCHANGED = 'Saved, photo, 2 files';

describe.each(['kill', 'full disk'] as const)('a %s at each step', (fault) => {
  it('of a draft and a save leaves the old or the new text', async () => {
    const outcomes = await listOutcomes(fault, async (context, { edit }) => {
      await saveDraft(context, edit);
      await saveBlock(context, edit);
    });

    expect(outcomes).toEqual([UNCHANGED, 'Edited, photo, 2 files']);
  });

  it('of a capture leaves a whole block, or no block and no file', async () => {
    const outcomes = await listOutcomes(fault, (context, { target }) =>
      capturePhoto(context, target),
    );

    expect(outcomes).toEqual([UNCHANGED, 'Saved, photo, photo, 4 files']);
  });

  it('of a delete keeps the files', async () => {
    const outcomes = await listOutcomes(fault, (context, { target }) =>
      deleteRecord(context, { type: 'classEntry', id: target.classId, actor }),
    );

    expect(outcomes).toEqual([UNCHANGED, '2 files']);
  });

  it('of a purge erases everything or nothing', async () => {
    const outcomes = await listOutcomes(fault, (context, { folderId }) =>
      purgeRecords(context, { references: [{ type: 'folder', id: folderId }], actor }),
    );

    expect(outcomes).toEqual([UNCHANGED, '0 files']);
  });

  it('of the migrations lets the next launch open a working notebook', async () => {
    for (let stepNumber = 1, isInterrupted = true; isInterrupted; stepNumber++) {
      const adapters = createFakeAdapters();
      isInterrupted = await runWithFault(adapters, { fault, stepNumber }, openNotebook);

      const context = await openNotebook(adapters);
      await createTestClass(context);

      expect(await context.database.read(listFolderSummaries)).toMatchObject([{ classCount: 1 }]);
    }
  });
});
