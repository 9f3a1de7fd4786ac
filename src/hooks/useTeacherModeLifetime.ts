import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useOverlays } from '../context/OverlayContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { endTeacherMode, startTeacherMode } from '../store/teacherModeSlice';
import { useHasTeacherPin } from './useHasTeacherPin';
import { useLatestRef } from './useLatestRef';

/**
 * Ends teacher mode when the class closes. An editor keeps the teacher's rights after
 * backgrounding has ended the mode, so it stays behind the PIN pad until the teacher returns.
 */
export function useTeacherModeLifetime(classId: string): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { cancelPinRequests, dismissAll, requestTeacherPin } = useOverlays();
  const hasPinRef = useLatestRef(useHasTeacherPin());
  const interruptedActor = useAppSelector((state) => state.teacherMode.interruptedActor);

  useEffect(
    () => () => {
      dispatch(endTeacherMode());
      // A tap on a reminder can close the class while its PIN pad is open.
      cancelPinRequests();
    },
    [cancelPinRequests, classId, dispatch],
  );

  useEffect(() => {
    if (interruptedActor?.classId !== classId || !hasPinRef.current) {
      return;
    }
    // An open menu or dialog would still act as the teacher.
    dismissAll();
    if (navigation.isFocused()) {
      return;
    }
    let isClassOpen = true;
    void requestTeacherPin('resume').then((pin) => {
      if (!isClassOpen) {
        return;
      }
      if (pin === null) {
        navigation.dispatch(StackActions.popTo('Class', { classId }, { merge: true }));
      } else {
        dispatch(startTeacherMode(interruptedActor));
      }
    });
    return () => {
      isClassOpen = false;
    };
  }, [classId, dismissAll, dispatch, hasPinRef, interruptedActor, navigation, requestTeacherPin]);
}
