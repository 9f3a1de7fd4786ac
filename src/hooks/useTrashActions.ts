import { useTranslation } from 'react-i18next';

import { playHaptic } from '../lib/haptics';
import { usePurgeRecordsMutation, useRestoreRecordMutation } from '../store/endpoints/deletion';
import type { RecordReference } from '../types/records';
import { useConfirm } from './useConfirm';
import { useProtectedAction } from './useProtectedAction';
import { useShowError } from './useShowError';
import { useSnackbar } from './useSnackbar';

export type TrashActions = {
  restoreEntry(reference: RecordReference): void;
  purgeEntry(reference: RecordReference): Promise<void>;
  emptyTrash(references: RecordReference[]): Promise<void>;
  isPurging: boolean;
};

/** Each action asks for the teacher PIN when it affects protected feedback. */
export function useTrashActions(): TrashActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useShowError();
  const showSnackbar = useSnackbar();
  const runProtectedAction = useProtectedAction();
  const [restoreRecord] = useRestoreRecordMutation();
  const [purgeRecords, { isLoading: isPurging }] = usePurgeRecordsMutation();

  function restoreEntry({ type, id }: RecordReference): void {
    runProtectedAction(async (actor) => {
      const { renumberedClass } = await restoreRecord({ type, id, actor }).unwrap();
      playHaptic('success');
      showSnackbar({
        message: renumberedClass
          ? t('notebook.class.renumbered', renumberedClass)
          : t(`trash.restored.${type}`),
      });
    }).catch(showError);
  }

  async function confirmPurge(
    entries: RecordReference[],
    question: { title: string; message: string },
  ): Promise<void> {
    const confirmLabel = t('common.deletePermanently');
    if (!(await confirm({ ...question, confirmLabel, isDestructive: true }))) {
      return;
    }
    const references = entries.map(({ type, id }) => ({ type, id }));
    await runProtectedAction(async (actor) => {
      await purgeRecords({ references, actor }).unwrap();
      playHaptic('impact');
      showSnackbar({ message: t('trash.purged') });
    }).catch(showError);
  }

  return {
    restoreEntry,
    purgeEntry: (reference) =>
      confirmPurge([reference], {
        title: t('trash.purgeTitle'),
        message: t(`trash.purgeMessage.${reference.type}`),
      }),
    emptyTrash: (references) =>
      confirmPurge(references, {
        title: t('trash.emptyConfirmTitle'),
        message: t('trash.emptyConfirmMessage', { count: references.length }),
      }),
    isPurging,
  };
}
