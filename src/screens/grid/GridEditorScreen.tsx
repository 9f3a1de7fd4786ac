import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditableBlockLoader } from '../../components/blocks/EditableBlockLoader';
import { GridEditor } from '../../components/grid/GridEditor';
import type { RootScreenProps } from '../../types/routes';

export function GridEditorScreen({
  route: { params },
}: RootScreenProps<'GridEditor'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EditableBlockLoader
      params={params}
      title={t('common.blockKinds.grid')}
      renderEditor={(editable) => <GridEditor params={params} editable={editable} />}
    />
  );
}
