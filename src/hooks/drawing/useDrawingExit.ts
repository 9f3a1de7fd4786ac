import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '../../lib/haptics';
import { useActor, useInitialActor } from '../useActor';
import { useDialog } from '../useDialog';
import { useLatestRef } from '../useLatestRef';
import { useShowError } from '../useShowError';
import type { DrawingWriter } from './useDrawingWriter';

/** Asks before changes are left behind, whichever way the editor is closed. */
export function useDrawingExit(
  classId: string,
  writer: DrawingWriter,
): { isSaving: boolean; saveAndClose: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const showError = useShowError();
  const [isSaving, setIsSaving] = useState(false);
  const isSaveRequested = useRef(false);
  const isExiting = useRef(false);

  async function chooseOutcome(): Promise<'save' | 'discard' | null> {
    if (!writer.isDirty) {
      return 'discard';
    }
    if (isSaveRequested.current) {
      return 'save';
    }
    const choice = await showDialog({
      title: t('drawing.leave.title'),
      message: t('drawing.leave.message'),
      actions: [
        { id: 'save', label: t('common.save'), variant: 'primary' },
        { id: 'discard', label: t('common.discard'), variant: 'dangerTinted' },
      ],
      cancelLabel: t('common.keepEditing'),
    });
    // Teacher mode can end while the dialog is open.
    return choice ?? (isSaveRequested.current ? 'save' : null);
  }

  async function exitEditor(action: NavigationAction): Promise<void> {
    const outcome = await chooseOutcome();
    if (outcome === 'save') {
      setIsSaving(true);
      await writer.save();
      playHaptic('success');
    } else if (outcome === 'discard') {
      // A full disk must not hold the student in the editor. The draft is then offered again.
      await writer.discard().catch(showError);
    }
    if (outcome !== null) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(true, async ({ data }) => {
    if (isExiting.current) {
      return;
    }
    isExiting.current = true;
    await exitEditor(data.action).catch(showError);
    isExiting.current = false;
    isSaveRequested.current = false;
    setIsSaving(false);
  });

  function saveAndClose(): void {
    isSaveRequested.current = true;
    navigation.goBack();
  }

  // The editor writes as the actor that opened it, so it must not outlive teacher mode.
  const wasOpenedByTeacher = useInitialActor(classId).role === 'teacher';
  const isTeacherMode = useActor(classId).role === 'teacher';
  const saveAndCloseRef = useLatestRef(saveAndClose);
  useEffect(() => {
    if (wasOpenedByTeacher && !isTeacherMode) {
      saveAndCloseRef.current();
    }
  }, [wasOpenedByTeacher, isTeacherMode, saveAndCloseRef]);

  return { isSaving, saveAndClose };
}
