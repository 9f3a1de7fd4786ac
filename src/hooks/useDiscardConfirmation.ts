import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Returns a close handler that asks first when the form has unsaved changes. */
export function useDiscardConfirmation(isDirty: boolean, onClose: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async () => {
    const canClose =
      !isDirty ||
      (await confirm({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  };
}
