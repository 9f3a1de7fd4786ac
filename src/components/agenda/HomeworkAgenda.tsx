import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgendaActions } from '../../hooks/useAgendaActions';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useGetAgendaPageQuery } from '../../store/endpoints/agenda';
import type { ClassEntry } from '../../types/records';
import { Button } from '../Button';
import { RowGroup } from '../RowGroup';
import { AgendaEditorSheet, type EditedAgendaItem } from './AgendaEditorSheet';
import { AgendaItemRow } from './AgendaItemRow';
import { RemindersOffNotice } from './RemindersOffNotice';

// These rows are not virtualized. The Agenda tab lists any further ones.
const MAX_ITEM_COUNT = 50;

export function HomeworkAgenda({ classEntry }: { classEntry: ClassEntry }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { id: classId, folderId, number } = classEntry;
  const { data: page } = useGetAgendaPageQuery({ classId, now, limit: MAX_ITEM_COUNT });
  const [editedItem, setEditedItem] = useState<EditedAgendaItem | null>(null);
  const actions = useAgendaActions(setEditedItem);
  const title = classEntry.title
    ? t('agenda.homeworkTitle', { title: classEntry.title })
    : t('agenda.homeworkOfClass', { number });

  return (
    <>
      {page && page.entries.length > 0 && (
        <>
          <RemindersOffNotice />
          <RowGroup>
            {page.entries.map((entry) => (
              <AgendaItemRow key={entry.id} item={entry} now={now} actions={actions} />
            ))}
          </RowGroup>
        </>
      )}
      <Button
        variant="tinted"
        icon="calendar-outline"
        label={t('agenda.add')}
        testID="class-add-to-agenda"
        onPress={() => setEditedItem({ folderId, classId, title })}
      />
      {editedItem && <AgendaEditorSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
}
