import { useTranslation } from 'react-i18next';

import { playHaptic } from '../lib/haptics';
import { useSetAgendaStatusMutation } from '../store/endpoints/agenda';
import type { AgendaItem } from '../types/records';
import { useShowError } from './useShowError';
import { useSnackbar } from './useSnackbar';

/** Returns a function that marks a pending item done, with an undo, and a done item pending. */
export function useToggleAgendaStatus(): (item: AgendaItem) => void {
  const { t } = useTranslation();
  const showError = useShowError();
  const showSnackbar = useSnackbar();
  const [setAgendaStatus] = useSetAgendaStatusMutation();

  function markPending(itemId: string): void {
    setAgendaStatus({ itemId, status: 'pending' }).unwrap().catch(showError);
  }

  async function markDone(itemId: string): Promise<void> {
    await setAgendaStatus({ itemId, status: 'done' }).unwrap();
    playHaptic('success');
    showSnackbar({
      message: t('agenda.markedDone'),
      action: { label: t('common.undo'), onPress: () => markPending(itemId) },
    });
  }

  return ({ id, status }) =>
    status === 'done' ? markPending(id) : void markDone(id).catch(showError);
}
