import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../context/OverlayContext';
import type { ClassEntry } from '../types/records';
import { useRecordRemoval } from './useRecordRemoval';

type ClassDetails = Pick<ClassEntry, 'id' | 'number' | 'date' | 'title'>;

type ClassMenuHandlers = { onEdit: (details: ClassDetails) => void; onRemoved?: () => void };

/** Returns a function that lists the actions shared by a class's row and its screen. */
export function useClassMenuActions({
  onEdit,
  onRemoved,
}: ClassMenuHandlers): (details: ClassDetails) => MenuAction[] {
  const { t } = useTranslation();
  const { removeClass } = useRecordRemoval();

  return (details) => [
    {
      label: t('notebook.class.edit'),
      icon: 'pencil',
      testID: 'class-menu-edit',
      onPress: () => onEdit(details),
    },
    {
      label: t('notebook.class.delete'),
      icon: 'trash',
      isDestructive: true,
      testID: 'class-menu-delete',
      onPress: async () => {
        if (await removeClass(details)) {
          onRemoved?.();
        }
      },
    },
  ];
}
