import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { useValidationMessage } from '../hooks/useValidationMessage';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const getValidationMessage = useValidationMessage();

  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={error ?? getValidationMessage(fieldState.error)}
        />
      )}
    />
  );
}
