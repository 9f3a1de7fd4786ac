import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '../utils/formatting';

const ENGLISH_FORMATTERS = createFormatters('en');
const SPANISH_FORMATTERS = createFormatters('es');

/** Returns the date and number formatters of the app language. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return i18n.language === 'es' ? SPANISH_FORMATTERS : ENGLISH_FORMATTERS;
}
