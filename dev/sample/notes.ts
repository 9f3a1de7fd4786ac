import { saveBlock } from '../../src/services/blocks';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { STUDENT_ACTOR, type Actor, type BlockTarget } from '../../src/types/records';
import { createId } from '../../src/utils/ids';
import { createTextContent } from '../../src/utils/richText/createTextContent';

export async function addSampleNote(
  context: ServiceContext,
  target: BlockTarget,
  html: string,
): Promise<void> {
  const actor: Actor =
    target.section === 'teacher'
      ? { role: 'teacher', classId: target.classId, label: 'Maths dept.' }
      : STUDENT_ACTOR;
  const content = createTextContent(html);
  await saveBlock(context, {
    blockId: createId(),
    target,
    content,
    baseContentVersion: null,
    actor,
  });
}
