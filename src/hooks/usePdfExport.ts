import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportPdf } from '../store/exportThunks';
import { useAppDispatch } from '../store/hooks';
import type { ExportOptions, ExportProgress, ExportScope } from '../types/export';
import { useErrorMessage } from './useErrorMessage';
import { useSnackbar } from './useSnackbar';

type PdfExport = {
  startExport(options: ExportOptions): Promise<void>;
  /** Null unless an export is running. */
  progress: ExportProgress | null;
  errorMessage: string | null;
};

/** Unmounting cancels the export. */
export function usePdfExport(scope: ExportScope, onShared: () => void): PdfExport {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const showSnackbar = useSnackbar();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport(options: ExportOptions): Promise<void> {
    // A second tap can arrive before the button is replaced.
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorMessage(null);
    try {
      const result = await dispatch(
        exportPdf({ ...options, scope, signal, onProgress: setProgress }),
      );
      if (result.outcome === 'tooLarge') {
        setErrorMessage(t('export.tooLarge'));
      } else if (result.outcome === 'shared') {
        onShared();
        if (result.missingImageCount > 0) {
          showSnackbar({ message: t('export.omittedImages', { count: result.missingImageCount }) });
        }
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setProgress(null);
    }
  }

  return { startExport, progress, errorMessage };
}
