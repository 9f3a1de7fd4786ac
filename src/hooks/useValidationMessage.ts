import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

const VALIDATION_KEYS = [
  'required',
  'tooLong',
  'wholeNumber',
  'numberTooSmall',
  'numberTooLarge',
] as const;

/** Returns a function that translates a schema's message. Any other message is already text. */
export function useValidationMessage(): (error: FieldError | undefined) => string | undefined {
  const { t } = useTranslation();
  return (error) => {
    const key = VALIDATION_KEYS.find((validationKey) => validationKey === error?.message);
    return key ? t(`notebook.validation.${key}`) : error?.message;
  };
}
