import { getEndPosition, listSectionBlocks } from '../db/repositories/blocks';
import { getRecord, updateRecord } from '../db/repositories/records';
import { AppError } from '../types/errors';
import type { Actor, BlockTarget } from '../types/records';
import { getPositionBetween } from '../utils/positions';
import { authorizeBlockChange } from './authorization';
import type { ServiceContext } from './ServiceContext';

export type BlockReorder = { blockId: string; toIndex: number; actor: Actor };

/** Moves a block within its section. This writes one row, unless the section needs renumbering. */
export function reorderBlock(
  { database, adapters }: ServiceContext,
  { blockId, toIndex, actor }: BlockReorder,
): Promise<void> {
  return database.write(async (session) => {
    const block = await getRecord(session, 'block', blockId);
    await authorizeBlockChange(adapters, block, actor);

    const sectionBlocks = await listSectionBlocks(session, block);
    if (sectionBlocks[toIndex]?.id === blockId) {
      return;
    }
    const siblings = sectionBlocks.filter(({ id }) => id !== blockId);
    const position = getPositionBetween(
      siblings[toIndex - 1]?.position,
      siblings[toIndex]?.position,
    );
    if (position !== null) {
      await updateRecord(session, 'block', block, { position });
      return;
    }

    const orderedBlocks = [...siblings.slice(0, toIndex), block, ...siblings.slice(toIndex)];
    for (const [index, orderedBlock] of orderedBlocks.entries()) {
      await updateRecord(session, 'block', orderedBlock, { position: index + 1 });
    }
  });
}

export type BlockMove = { blockId: string; target: BlockTarget; actor: Actor };

/** Moves a block to the end of another section or class. */
export function moveBlock(
  { database, adapters }: ServiceContext,
  { blockId, target, actor }: BlockMove,
): Promise<void> {
  return database.write(async (session) => {
    const block = await getRecord(session, 'block', blockId);
    await authorizeBlockChange(adapters, block, actor);
    if (target.section === 'teacher' && block.authorRole !== 'teacher') {
      throw new AppError('teacher_locked', `Student block ${blockId} cannot enter section teacher`);
    }
    const classEntry = await getRecord(session, 'classEntry', target.classId);
    await updateRecord(session, 'block', block, {
      classId: classEntry.id,
      section: target.section,
      position: await getEndPosition(session, target),
    });
  });
}
