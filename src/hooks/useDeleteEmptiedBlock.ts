import { useTranslation } from 'react-i18next';

import { useDeleteRecordMutation, useRestoreRecordMutation } from '../store/endpoints/deletion';
import type { BlockEditorParams } from '../types/routes';
import { useInitialActor } from './useActor';
import { useShowError } from './useShowError';
import { useSnackbar } from './useSnackbar';

/** Returns a function that deletes the editor's block and offers to restore its last content. */
export function useDeleteEmptiedBlock({ blockId, target }: BlockEditorParams): () => Promise<void> {
  const { t } = useTranslation();
  const actor = useInitialActor(target.classId);
  const [deleteRecord] = useDeleteRecordMutation();
  const [restoreRecord] = useRestoreRecordMutation();
  const showSnackbar = useSnackbar();
  const showError = useShowError();

  return async () => {
    const request = { type: 'block', id: blockId, actor } as const;
    await deleteRecord(request).unwrap();
    showSnackbar({
      message: t('notes.autosave.emptyDeleted'),
      action: {
        label: t('common.undo'),
        onPress: () => restoreRecord(request).unwrap().catch(showError),
      },
    });
  };
}
