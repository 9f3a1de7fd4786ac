import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaView } from '../../components/agenda/AgendaView';
import { OpenedAgendaItem } from '../../components/agenda/OpenedAgendaItem';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { TabParamList } from '../../types/routes';

export function AgendaScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Agenda'>): ReactElement {
  const { t } = useTranslation();
  const itemId = route.params?.itemId;

  return (
    <Screen
      testID="agenda-screen"
      header={<ScreenHeader title={t('agenda.title')} leading="none" />}
    >
      <AgendaView />
      {itemId && (
        <OpenedAgendaItem
          key={itemId}
          itemId={itemId}
          onClose={() => navigation.setParams({ itemId: undefined })}
        />
      )}
    </Screen>
  );
}
