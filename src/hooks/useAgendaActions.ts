import { useTranslation } from 'react-i18next';

import type { AgendaItem } from '../types/records';
import { useActionMenu } from './useActionMenu';
import { useRecordRemoval } from './useRecordRemoval';
import { useToggleAgendaStatus } from './useToggleAgendaStatus';

export type AgendaActions = {
  toggleStatus(item: AgendaItem): void;
  showItemMenu(item: AgendaItem): void;
};

export function useAgendaActions(onEdit: (item: AgendaItem) => void): AgendaActions {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const toggleStatus = useToggleAgendaStatus();
  const { removeAgendaItem } = useRecordRemoval();

  return {
    toggleStatus,
    showItemMenu(item) {
      showMenu({
        title: item.title,
        actions: [
          {
            label: t('common.edit'),
            icon: 'pencil',
            testID: 'agenda-menu-edit',
            onPress: () => onEdit(item),
          },
          {
            label: t('common.delete'),
            icon: 'trash',
            isDestructive: true,
            testID: 'agenda-menu-delete',
            onPress: () => void removeAgendaItem(item),
          },
        ],
      });
    },
  };
}
