import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { en } from '../i18n/locales/en';
import type { AppErrorCode } from '../types/errors';

function isAppErrorCode(code: unknown): code is AppErrorCode {
  return typeof code === 'string' && Object.keys(en.common.errors).includes(code);
}

function getErrorCode(error: unknown): AppErrorCode {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && isAppErrorCode(error.code) ? error.code : 'unknown';
}

/** Returns a function that translates an `AppError`, an endpoint error or any other value. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(`common.errors.${getErrorCode(error)}`), [t]);
}
