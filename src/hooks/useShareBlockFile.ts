import { useTranslation } from 'react-i18next';

import { exportBlockFile } from '../store/exportThunks';
import { useAppDispatch } from '../store/hooks';
import { useFormatters } from './useFormatters';
import { useShowError } from './useShowError';
import { useSnackbar } from './useSnackbar';

export function useShareBlockFile(): (blockId: string, fileId: string) => Promise<void> {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const showSnackbar = useSnackbar();

  return async (blockId, fileId) => {
    try {
      if ((await dispatch(exportBlockFile({ blockId, fileId, language }))) === 'notDownloaded') {
        showSnackbar({ message: t('export.fileNotDownloaded') });
      }
    } catch (error) {
      showError(error);
    }
  };
}
