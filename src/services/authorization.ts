import type { Adapters } from '../adapters/Adapters';
import type { Session } from '../db/database';
import { hasTeacherBlocks } from '../db/repositories/blocks';
import { getRecord } from '../db/repositories/records';
import { AppError } from '../types/errors';
import type { Actor, Block, BlockTarget, RecordReference } from '../types/records';

// The rules that keep a teacher's feedback as it was written.

/** Returns the author of a new block. The Teacher section takes blocks only in teacher mode. */
export function authorizeNewBlock(
  target: BlockTarget,
  actor: Actor,
): Pick<Block, 'authorRole' | 'teacherLabel'> {
  if (target.section !== 'teacher') {
    return { authorRole: 'student', teacherLabel: null };
  }
  if (actor.role !== 'teacher' || actor.classId !== target.classId) {
    throw new AppError('teacher_locked', `Teacher mode is off for class ${target.classId}`);
  }
  return { authorRole: 'teacher', teacherLabel: actor.label };
}

export async function authorizeBlockChange(
  adapters: Adapters,
  block: Block,
  actor: Actor,
): Promise<void> {
  const isTeacherOfClass = actor.role === 'teacher' && actor.classId === block.classId;
  if (block.authorRole === 'teacher' && !isTeacherOfClass) {
    await assertPinHolder(adapters, actor, block.id);
  }
}

/** Authorizes the delete or purge of a record and of everything inside it. */
export async function authorizeRemoval(
  adapters: Adapters,
  session: Session,
  { type, id }: RecordReference,
  actor: Actor,
): Promise<void> {
  if (type === 'block') {
    await authorizeBlockChange(adapters, await getRecord(session, 'block', id), actor);
  } else if (type !== 'agendaItem' && (await hasTeacherBlocks(session, type, id))) {
    await assertPinHolder(adapters, actor, id);
  }
}

async function assertPinHolder(adapters: Adapters, actor: Actor, recordId: string): Promise<void> {
  if (actor.role !== 'pinHolder' && (await adapters.secureStorage.getItem('teacherPin')) !== null) {
    throw new AppError('teacher_locked', `Record ${recordId} requires the teacher PIN`);
  }
}
