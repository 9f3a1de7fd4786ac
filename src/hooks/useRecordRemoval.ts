import { useTranslation } from 'react-i18next';

import { playHaptic } from '../lib/haptics';
import {
  useDeleteRecordMutation,
  usePurgeRecordsMutation,
  useRestoreRecordMutation,
} from '../store/endpoints/deletion';
import type { FolderSummary } from '../types/notebook';
import {
  type Actor,
  type AgendaItem,
  type Block,
  type ClassEntry,
  type RecordReference,
} from '../types/records';
import { useConfirm } from './useConfirm';
import { useDialog } from './useDialog';
import { useProtectedAction } from './useProtectedAction';
import { useShowError } from './useShowError';
import { useSnackbar } from './useSnackbar';

/** Each function asks first, offers an undo, and resolves to whether the record was removed. */
type RecordRemoval = {
  removeFolder(folder: FolderSummary): Promise<boolean>;
  removeClass(classEntry: Pick<ClassEntry, 'id' | 'number'>): Promise<boolean>;
  removeBlock(block: Block, actor: Actor): Promise<boolean>;
  /** Does not ask first. */
  removeAgendaItem(item: AgendaItem): Promise<boolean>;
};

export function useRecordRemoval(): RecordRemoval {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showDialog = useDialog();
  const showError = useShowError();
  const showSnackbar = useSnackbar();
  const runProtectedAction = useProtectedAction();
  const [deleteRecord] = useDeleteRecordMutation();
  const [purgeRecords] = usePurgeRecordsMutation();
  const [restoreRecord] = useRestoreRecordMutation();

  async function runRemoval(remove: (actor: Actor) => Promise<void>): Promise<boolean> {
    try {
      return await runProtectedAction(remove);
    } catch (error) {
      showError(error);
      return false;
    }
  }

  async function undoDelete(reference: RecordReference, actor: Actor): Promise<void> {
    const { renumberedClass } = await restoreRecord({ ...reference, actor }).unwrap();
    if (renumberedClass) {
      showSnackbar({ message: t('notebook.class.renumbered', renumberedClass) });
    }
  }

  async function deleteWithUndo(
    reference: RecordReference,
    actor: Actor,
    message: string,
  ): Promise<void> {
    await deleteRecord({ ...reference, actor }).unwrap();
    playHaptic('impact');
    showSnackbar({
      message,
      action: {
        label: t('common.undo'),
        onPress: () => void undoDelete(reference, actor).catch(showError),
      },
    });
  }

  function confirmDelete(title: string, message: string): Promise<boolean> {
    return confirm({ title, message, confirmLabel: t('common.delete'), isDestructive: true });
  }

  return {
    async removeFolder({ id, name, classCount }) {
      const choice = await showDialog({
        title: t('notebook.folder.deleteTitle', { name }),
        message: t('notebook.folder.deleteMessage', { count: classCount }),
        actions: [
          { id: 'delete', label: t('common.delete'), variant: 'danger' },
          { id: 'purge', label: t('common.deletePermanently'), variant: 'dangerTinted' },
        ],
      });
      if (choice === null) {
        return false;
      }
      const reference = { type: 'folder', id } as const;
      return runRemoval((actor) =>
        choice === 'purge'
          ? purgeRecords({ references: [reference], actor }).unwrap()
          : deleteWithUndo(reference, actor, t('notebook.folder.deleted')),
      );
    },

    async removeClass({ id, number }) {
      const title = t('notebook.class.deleteTitle', { number });
      return (
        (await confirmDelete(title, t('notebook.class.deleteMessage'))) &&
        runRemoval((actor) =>
          deleteWithUndo({ type: 'classEntry', id }, actor, t('notebook.class.deleted')),
        )
      );
    },

    removeAgendaItem: ({ id }) =>
      runRemoval((actor) => deleteWithUndo({ type: 'agendaItem', id }, actor, t('agenda.deleted'))),

    async removeBlock({ id, content }, actor) {
      const title = t(`notebook.block.deleteTitle.${content.kind}`);
      return (
        (await confirmDelete(title, t('notebook.block.deleteMessage'))) &&
        runRemoval(() => deleteWithUndo({ type: 'block', id }, actor, t('notebook.block.deleted')))
      );
    },
  };
}
