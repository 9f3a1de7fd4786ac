import { useState } from 'react';

import { useAppSelector } from '../store/hooks';
import { selectActor } from '../store/teacherModeSlice';
import type { Actor } from '../types/records';

/** Returns who is using the class now. */
export function useActor(classId: string): Actor {
  return useAppSelector((state) => selectActor(state, classId));
}

/**
 * Returns who opened the screen. Backgrounding ends teacher mode, and the save that backgrounding
 * triggers must still be the teacher's.
 */
export function useInitialActor(classId: string): Actor {
  const [initialActor] = useState(useActor(classId));
  return initialActor;
}
