import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { useListClassesQuery } from '../store/endpoints/classEntries';
import type { Option } from '../types/option';

/** Lists a folder's classes, highest number first. */
export function useClassOptions(folderId: string | undefined): Option<string>[] {
  const { t } = useTranslation();
  const { currentData: classes = [] } = useListClassesQuery(
    folderId ? { folderId, sort: 'number' } : skipToken,
  );
  return classes.map(({ id, number, title }) => ({
    value: id,
    label: [t('common.className', { number }), title].filter(Boolean).join(' · '),
  }));
}
