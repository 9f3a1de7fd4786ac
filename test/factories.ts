import { saveBlock } from '../src/services/blocks';
import { createClass } from '../src/services/classEntries';
import { createFolder } from '../src/services/folders';
import type { ServiceContext } from '../src/services/ServiceContext';
import type { BlockContent, TextContent } from '../src/types/blockContent';
import { STUDENT_ACTOR, type Actor, type BlockTarget } from '../src/types/records';
import { createId } from '../src/utils/ids';
import type { FolderInput } from '../src/utils/validation';

export function createTestFolder(context: ServiceContext, input: Partial<FolderInput> = {}) {
  return createFolder(context, { name: 'Maths', color: 'blue', ...input });
}

type TestClassOptions = { folderId?: string; number?: number; date?: string; title?: string };

/** Without `folderId`, the class goes into a new folder named Maths. */
export async function createTestClass(
  context: ServiceContext,
  { folderId, number = 1, date = '2027-01-11', title = '' }: TestClassOptions = {},
) {
  return createClass(context, {
    folderId: folderId ?? (await createTestFolder(context)).id,
    input: { number: String(number), date, title },
  });
}

export function createTeacherActor(classId: string, label: string | null = null): Actor {
  return { role: 'teacher', classId, label };
}

/** A block in the Teacher section is saved in teacher mode. */
export function createTestBlock(
  context: ServiceContext,
  target: BlockTarget,
  content: BlockContent,
) {
  const actor = target.section === 'teacher' ? createTeacherActor(target.classId) : STUDENT_ACTOR;
  return saveBlock(context, {
    blockId: createId(),
    target,
    content,
    baseContentVersion: null,
    actor,
  });
}

/** `text` must not contain HTML special characters. */
export function createParagraphContent(text: string): TextContent {
  return { kind: 'text', html: `<p>${text}</p>`, plain: text };
}

export function createTestNote(context: ServiceContext, target: BlockTarget, text = 'A note') {
  return createTestBlock(context, target, createParagraphContent(text));
}
