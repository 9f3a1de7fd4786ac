import { createTestContext } from '../../../test/createTestContext';
import { createTestBlock, createTestClass } from '../../../test/factories';
import { findLiveClass } from '../../db/repositories/classEntries';
import { listDrafts } from '../../db/repositories/drafts';
import { setBlockCaption } from '../../services/blocks';
import { purgeRecords } from '../../services/deletion';
import { recoverDrafts, saveDraft } from '../../services/drafts';
import type { DrawingContent } from '../../types/blockContent';
import { STUDENT_ACTOR as actor } from '../../types/records';
import { createId } from '../../utils/ids';

const content: DrawingContent = {
  kind: 'drawing',
  strokesJson: '{}',
  plain: '',
  background: 'blank',
  backgroundFileId: null,
  renderFileId: null,
  width: 1,
  height: 1,
  caption: null,
};

function createDraft(classId: string) {
  const target = { classId, section: 'general' } as const;
  return { blockId: createId(), target, content, baseContentVersion: null, actor };
}

it('erases an unsaved drawing with its purged class', async () => {
  const context = await createTestContext();
  const { id } = await createTestClass(context);
  await saveDraft(context, createDraft(id));

  await purgeRecords(context, { references: [{ type: 'classEntry', id }], actor });

  expect(await context.database.read(listDrafts)).toEqual([]);
});

it('offers an unsaved drawing in Recovered when its class no longer exists', async () => {
  const context = await createTestContext();
  await saveDraft(context, createDraft(createId()));

  await recoverDrafts(context);

  const [draft] = await context.database.read(listDrafts);
  const parent = await context.database.read((session) =>
    findLiveClass(session, draft!.target.classId),
  );
  expect(parent?.folder.name).toBe('Recovered');
});

it('keeps a draft current when its block gets a caption', async () => {
  const context = await createTestContext();
  const draft = createDraft((await createTestClass(context)).id);
  const { id: blockId, contentVersion } = await createTestBlock(context, draft.target, content);
  await saveDraft(context, { ...draft, blockId, baseContentVersion: contentVersion });

  const block = await setBlockCaption(context, { blockId, caption: 'Board', actor });

  expect(await context.database.read(listDrafts)).toMatchObject([
    { baseContentVersion: block.contentVersion },
  ]);
});
