import { useGetTeacherPinStatusQuery } from '../store/endpoints/teacherPin';

/** True until the status is known, so that feedback never looks editable by mistake. */
export function useHasTeacherPin(): boolean {
  return useGetTeacherPinStatusQuery().data?.hasPin ?? true;
}
