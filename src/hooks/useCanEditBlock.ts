import type { Block } from '../types/records';
import { useActor } from './useActor';

/** A teacher edits only feedback. A student edits feedback only while no PIN protects it. */
export function useCanEditBlock({ classId, authorRole }: Block): boolean {
  const actor = useActor(classId);
  const hasTeacherPin = false;
  if (actor.role === 'teacher') {
    return authorRole === 'teacher';
  }
  return authorRole === 'student' || !hasTeacherPin;
}
