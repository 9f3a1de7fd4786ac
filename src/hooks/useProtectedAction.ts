import { useCallback } from 'react';

import { useOverlays } from '../context/OverlayContext';
import { STUDENT_ACTOR, type Actor } from '../types/records';
import { hasErrorCode } from '../utils/errors';

type RunProtectedAction = (action: (actor: Actor) => Promise<unknown>) => Promise<boolean>;

/**
 * Returns a function that runs `action` as the student, and again after the PIN is entered if a
 * service refuses it. It resolves false when the PIN pad is closed, and rethrows other errors.
 */
export function useProtectedAction(): RunProtectedAction {
  const { requestTeacherPin } = useOverlays();

  return useCallback(
    async (action) => {
      try {
        await action(STUDENT_ACTOR);
      } catch (error) {
        if (!hasErrorCode(error, 'teacher_locked')) {
          throw error;
        }
        if ((await requestTeacherPin('protectedAction')) === null) {
          return false;
        }
        await action({ role: 'pinHolder' });
      }
      return true;
    },
    [requestTeacherPin],
  );
}
