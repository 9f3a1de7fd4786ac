import { createTestContext, type TestContext } from '../../../test/createTestContext';
import {
  createParagraphContent,
  createTeacherActor,
  createTestClass,
  createTestNote,
} from '../../../test/factories';
import { listSectionBlocks } from '../../db/repositories/blocks';
import { findLiveClass } from '../../db/repositories/classEntries';
import { listDrafts } from '../../db/repositories/drafts';
import { getRecord } from '../../db/repositories/records';
import { moveBlock, reorderBlock } from '../../services/blockOrder';
import { saveBlock, setBlockCaption } from '../../services/blocks';
import { deleteRecord, purgeRecords } from '../../services/deletion';
import { recoverDrafts, saveDraft } from '../../services/drafts';
import { changeTeacherPin } from '../../services/teacherPin';
import { STUDENT_ACTOR as actor, type Block, type BlockTarget } from '../../types/records';
import { createConflictCopy } from '../../utils/conflictCopy';
import { createId } from '../../utils/ids';

let context: TestContext;
let target: BlockTarget;

beforeEach(async () => {
  context = await createTestContext();
  target = { classId: (await createTestClass(context)).id, section: 'general' };
});

function listBlocks(listedTarget = target) {
  return context.database.read((session) => listSectionBlocks(session, listedTarget));
}

async function listTexts(listedTarget = target) {
  const blocks = await listBlocks(listedTarget);
  return blocks.map(({ content }) => content.kind === 'text' && content.plain);
}

function createWrite(text: string, baseBlock?: Block) {
  return {
    blockId: baseBlock?.id ?? createId(),
    baseContentVersion: baseBlock?.contentVersion ?? null,
    content: createParagraphContent(text),
    target,
    actor,
  };
}

describe('saveBlock', () => {
  it('appends a new block to its section', async () => {
    await saveBlock(context, createWrite('A'));
    await saveBlock(context, createWrite('B'));

    expect(await listTexts()).toEqual(['A', 'B']);
  });

  it('keeps the stored version when it changed after the editor loaded', async () => {
    const loadedBlock = await createTestNote(context, target, 'Original');
    const remoteEdit = await saveBlock(context, createWrite('Remote edit', loadedBlock));

    await saveBlock(context, createWrite('Local edit', loadedBlock));

    const copyId = createConflictCopy(remoteEdit, 0).id;
    const copy = await context.database.read((session) => getRecord(session, 'block', copyId));
    expect(copy).toMatchObject({
      content: { plain: 'Remote edit' },
      deletedAt: expect.any(Number),
    });
    expect(await listTexts()).toEqual(['Local edit']);
  });

  it('saves into the Recovered folder when the class was purged', async () => {
    const references = [{ type: 'classEntry', id: target.classId } as const];
    await purgeRecords(context, { references, actor });

    const { classId } = await saveBlock(context, createWrite('Still typing'));

    const parent = await context.database.read((session) => findLiveClass(session, classId));
    expect(parent?.folder.name).toBe('Recovered');
  });

  it('saves a new block into the Recovered folder when the class was deleted', async () => {
    await deleteRecord(context, { type: 'classEntry', id: target.classId, actor });

    const { classId } = await saveBlock(context, createWrite('Still recording'));

    const parent = await context.database.read((session) => findLiveClass(session, classId));
    expect(parent?.folder.name).toBe('Recovered');
  });

  it('refuses a student’s block in the Teacher section', async () => {
    const write = { ...createWrite('A'), target: { ...target, section: 'teacher' } as const };

    await expect(saveBlock(context, write)).rejects.toMatchObject({ code: 'teacher_locked' });
  });

  it('records the teacher’s role and label on feedback', async () => {
    const block = await saveBlock(context, {
      ...createWrite('Well done'),
      target: { ...target, section: 'teacher' },
      actor: createTeacherActor(target.classId, 'Maths dept.'),
    });

    expect(block).toMatchObject({ authorRole: 'teacher', teacherLabel: 'Maths dept.' });
  });
});

describe('with a PIN, a student', () => {
  it.each<[string, (block: Block) => Promise<unknown>]>([
    ['edit', (block) => saveBlock(context, createWrite('Changed', block))],
    ['caption', ({ id }) => setBlockCaption(context, { blockId: id, caption: 'Changed', actor })],
    ['move', ({ id }) => moveBlock(context, { blockId: id, target, actor })],
    ['reorder', ({ id }) => reorderBlock(context, { blockId: id, toIndex: 1, actor })],
    ['delete', ({ id }) => deleteRecord(context, { type: 'block', id, actor })],
    ['purge', ({ id }) => purgeRecords(context, { references: [{ type: 'block', id }], actor })],
    [
      'delete the class of',
      ({ classId: id }) => deleteRecord(context, { type: 'classEntry', id, actor }),
    ],
  ])('cannot %s feedback', async (_description, changeBlock) => {
    const block = await createTestNote(context, { ...target, section: 'teacher' });
    await changeTeacherPin(context, { currentPin: null, newPin: '2580' });

    await expect(changeBlock(block)).rejects.toMatchObject({ code: 'teacher_locked' });
  });
});

describe('drafts', () => {
  it('saves a draft that a kill left behind', async () => {
    await saveDraft(context, createWrite('Dictated'));

    await recoverDrafts(context);

    expect(await listTexts()).toEqual(['Dictated']);
  });

  it('deletes the draft when its block is saved', async () => {
    const write = createWrite('Dictated');
    await saveDraft(context, write);

    await saveBlock(context, write);

    expect(await context.database.read(listDrafts)).toEqual([]);
  });
});

describe('order', () => {
  let blocks: [Block, Block, Block];

  beforeEach(async () => {
    blocks = [
      await createTestNote(context, target, 'A'),
      await createTestNote(context, target, 'B'),
      await createTestNote(context, target, 'C'),
    ];
  });

  it.each([
    [2, 0, ['C', 'A', 'B']],
    [0, 1, ['B', 'A', 'C']],
    [0, 2, ['B', 'C', 'A']],
  ] as const)('moves index %d to %d', async (fromIndex, toIndex, expected) => {
    await reorderBlock(context, { blockId: blocks[fromIndex].id, toIndex, actor });

    expect(await listTexts()).toEqual(expected);
  });

  it('writes only the moved block', async () => {
    await reorderBlock(context, { blockId: blocks[2].id, toIndex: 1, actor });

    expect(await listBlocks()).toEqual([blocks[0], expect.anything(), blocks[1]]);
  });

  it('keeps the order after 101 moves into the same gap', async () => {
    for (let moveIndex = 0; moveIndex <= 100; moveIndex++) {
      const { id: blockId } = moveIndex % 2 === 0 ? blocks[2] : blocks[1];
      await reorderBlock(context, { blockId, toIndex: 1, actor });
    }

    expect(await listTexts()).toEqual(['A', 'C', 'B']);
  });

  it('moves a block to the end of another class’s section', async () => {
    const classId = (await createTestClass(context)).id;
    const otherTarget = { classId, section: 'homework' } as const;
    await createTestNote(context, otherTarget, 'D');

    await moveBlock(context, { blockId: blocks[0].id, target: otherTarget, actor });

    expect(await listTexts(otherTarget)).toEqual(['D', 'A']);
  });

  it('refuses to move a student’s block into the Teacher section', async () => {
    const teacherTarget = { ...target, section: 'teacher' } as const;

    const move = moveBlock(context, { blockId: blocks[0].id, target: teacherTarget, actor });

    await expect(move).rejects.toMatchObject({ code: 'teacher_locked' });
  });
});
