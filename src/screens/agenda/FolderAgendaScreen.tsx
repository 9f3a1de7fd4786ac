import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaView } from '../../components/agenda/AgendaView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../types/routes';

export function FolderAgendaScreen({ route }: RootScreenProps<'FolderAgenda'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="folder-agenda-screen" header={<ScreenHeader title={t('agenda.title')} />}>
      <AgendaView initialFolderId={route.params.folderId} />
    </Screen>
  );
}
