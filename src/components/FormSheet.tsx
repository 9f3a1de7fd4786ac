import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useShowError } from '../hooks/useShowError';
import { playHaptic } from '../lib/haptics';
import { Button } from './Button';
import { Sheet } from './Sheet';

type FormSheetProps<Values extends FieldValues> = {
  title: string;
  /** The Save button's id is `<testID>-save`. */
  testID: string;
  form: UseFormReturn<Values>;
  /** Receives valid values. A rejection is shown, and the sheet keeps what was typed. */
  onSubmit: (values: Values) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet with a Save button, which asks before it discards changes. */
export function FormSheet<Values extends FieldValues>({
  title,
  testID,
  form,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  const showError = useShowError();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const requestClose = useDiscardConfirmation(isDirty, onClose);

  const submit = form.handleSubmit(
    async (values) => {
      try {
        await onSubmit(values);
        playHaptic('success');
      } catch (error) {
        showError(error);
      }
    },
    () => playHaptic('error'),
  );

  return (
    <Sheet
      title={title}
      testID={testID}
      onClose={requestClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          testID={`${testID}-save`}
          onPress={() => void submit()}
        />
      }
    >
      {children}
    </Sheet>
  );
}
