import type { Actor, Block } from '../types/records';
import type { RootParamList } from '../types/routes';
import { createId } from './ids';

/**
 * Returns the parameters of a new drawing over `block`. A teacher's drawing goes to the Teacher
 * section. That section takes no block from a student, in which case the result is null.
 */
export function getWriteOverParams(
  { id, classId, section }: Block,
  actor: Actor,
): RootParamList['DrawingEditor'] | null {
  const isTeacher = actor.role === 'teacher';
  if (section === 'teacher' && !isTeacher) {
    return null;
  }
  const target = { classId, section: isTeacher ? 'teacher' : section } as const;
  return { target, blockId: createId(), sourceBlockId: id };
}
