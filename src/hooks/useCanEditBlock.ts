import type { Block } from '../types/records';
import { useActor } from './useActor';
import { useHasTeacherPin } from './useHasTeacherPin';

/** A teacher edits only feedback. A student edits feedback only while no PIN protects it. */
export function useCanEditBlock({ classId, authorRole }: Block): boolean {
  const actor = useActor(classId);
  const hasTeacherPin = useHasTeacherPin();
  if (actor.role === 'teacher') {
    return authorRole === 'teacher';
  }
  return authorRole === 'student' || !hasTeacherPin;
}
