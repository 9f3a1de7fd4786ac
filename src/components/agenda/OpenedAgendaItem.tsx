import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../hooks/useSnackbar';
import { useToggleAgendaStatus } from '../../hooks/useToggleAgendaStatus';
import { useGetAgendaEntryQuery } from '../../store/endpoints/agenda';
import { Button } from '../Button';
import { AgendaEditorSheet } from './AgendaEditorSheet';

type OpenedAgendaItemProps = { itemId: string; onClose: () => void };

/** The item that a notification or a search result opened. It may no longer exist. */
export function OpenedAgendaItem({ itemId, onClose }: OpenedAgendaItemProps): ReactElement | null {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const toggleStatus = useToggleAgendaStatus();
  const { data: entry } = useGetAgendaEntryQuery(itemId);

  const reportMissingItem = useEffectEvent(() => {
    showSnackbar({ message: t('agenda.itemMissing') });
    onClose();
  });
  useEffect(() => {
    if (entry === null) {
      reportMissingItem();
    }
  }, [entry]);

  if (!entry) {
    return null;
  }
  return (
    <AgendaEditorSheet item={entry} onClose={onClose}>
      {entry.status === 'pending' && (
        <Button
          variant="tinted"
          icon="checkmark-circle"
          label={t('agenda.markDone')}
          testID="agenda-editor-mark-done"
          onPress={() => {
            toggleStatus(entry);
            onClose();
          }}
        />
      )}
    </AgendaEditorSheet>
  );
}
