import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAgendaActions } from '../../hooks/useAgendaActions';
import { useListFoldersQuery } from '../../store/endpoints/folders';
import type { AgendaFilter } from '../../types/agenda';
import { Button } from '../Button';
import { FloatingButton } from '../FloatingButton';
import { StatusView } from '../StatusView';
import { AgendaEditorSheet, type EditedAgendaItem } from './AgendaEditorSheet';
import { AgendaFilters } from './AgendaFilters';
import { AgendaList } from './AgendaList';
import { RemindersOffNotice } from './RemindersOffNotice';

/** The content of the Agenda tab and of a folder's agenda. */
export function AgendaView({ initialFolderId }: { initialFolderId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: folders } = useListFoldersQuery();
  const [chosenFilter, setChosenFilter] = useState<AgendaFilter>({ folderId: initialFolderId });
  const [editedItem, setEditedItem] = useState<EditedAgendaItem | null>(null);
  const actions = useAgendaActions(setEditedItem);
  // The chosen folder may have been deleted since.
  const folderId = folders?.find(({ id }) => id === chosenFilter.folderId)?.id;
  const filter = { ...chosenFilter, folderId };

  if (folders?.length === 0) {
    return (
      <StatusView icon="calendar" title={t('agenda.empty.title')} message={t('agenda.needsFolder')}>
        <Button
          label={t('agenda.goToFolders')}
          icon="folder"
          onPress={() => navigation.navigate('Tabs', { screen: 'Folders' }, { pop: true })}
        />
      </StatusView>
    );
  }
  return (
    <>
      <AgendaList
        filter={filter}
        actions={actions}
        header={
          <View style={styles.header}>
            <RemindersOffNotice />
            <AgendaFilters filter={filter} onChange={setChosenFilter} />
          </View>
        }
      />
      <FloatingButton
        label={t('agenda.add')}
        testID="agenda-add"
        onPress={() =>
          setEditedItem({ folderId: folders?.length === 1 ? folders[0]?.id : folderId })
        }
      />
      {editedItem && <AgendaEditorSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
