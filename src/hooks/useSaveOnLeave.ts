import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';
import { useErrorMessage } from './useErrorMessage';

type SaveOnLeaveOptions = {
  save: () => Promise<void>;
  onFailure: (error: unknown) => void;
  /** Called when the user chooses to leave after a failure. */
  onDiscard: () => void;
};

/** Holds every way of closing an editor's screen until `save` succeeds or the user discards. */
export function useSaveOnLeave({ save, onFailure, onDiscard }: SaveOnLeaveOptions): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const isLeaving = useRef(false);

  async function saveOrConfirmDiscard(): Promise<boolean> {
    try {
      await save();
      return true;
    } catch (error) {
      onFailure(error);
      const isDiscarded = await confirm({
        title: t('notes.autosave.failedTitle'),
        message: getErrorMessage(error),
        confirmLabel: t('notes.autosave.leaveWithoutSaving'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      });
      if (isDiscarded) {
        onDiscard();
      }
      return isDiscarded;
    }
  }

  usePreventRemove(true, async ({ data }) => {
    if (isLeaving.current) {
      return;
    }
    isLeaving.current = true;
    const canLeave = await saveOrConfirmDiscard();
    isLeaving.current = false;
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });
}
