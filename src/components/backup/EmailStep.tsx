import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SignInFlow } from '../../hooks/useSignIn';
import { emailInputSchema } from '../../utils/backup/signInSchema';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { SignInStep } from './SignInStep';

type EmailStepProps = { flow: SignInFlow; initialEmail: string; isRestore: boolean };

export function EmailStep({ flow, initialEmail, isRestore }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(emailInputSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) => flow.sendCode(email));
  const isInvalid = formState.errors.email || flow.failure?.failure === 'invalid_email';

  return (
    <SignInStep
      heading={t('backup.signIn.emailHeading')}
      message={t(isRestore ? 'backup.signIn.restoreMessage' : 'backup.signIn.emailMessage')}
      failure={flow.failure}
      field={
        <FormTextField
          control={control}
          name="email"
          label={t('backup.signIn.email')}
          error={isInvalid ? t('backup.signIn.invalidEmail') : undefined}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
          onSubmitEditing={() => void submit()}
          testID="sign-in-email"
        />
      }
    >
      <Button
        label={t('backup.signIn.sendCode')}
        isLoading={flow.isBusy}
        onPress={() => void submit()}
        testID="sign-in-send"
      />
    </SignInStep>
  );
}
