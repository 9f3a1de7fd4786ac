import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountDeletedRecordsQuery } from '../../store/endpoints/trash';
import { Row } from '../Row';

export function RecentlyDeletedRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: count } = useCountDeletedRecordsQuery();

  return (
    <Row
      icon="trash"
      iconColor="red"
      title={t('trash.title')}
      value={count ? t('trash.itemCount', { count }) : undefined}
      onPress={() => navigation.navigate('RecentlyDeleted')}
      testID="settings-recently-deleted"
    />
  );
}
