import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RESEND_CODE_DELAY_MS, SIGN_IN_CODE_LENGTH } from '../../config/backup';
import { CONTROL_HEIGHT } from '../../config/tokens';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { SentCode, SignInFlow } from '../../hooks/useSignIn';
import { formatDuration } from '../../utils/formatting';
import { Button } from '../Button';
import { Text } from '../Text';
import { CodeInput } from './CodeInput';
import { SignInStep } from './SignInStep';

type CodeStepProps = { flow: SignInFlow; sentCode: SentCode };

export function CodeStep({ flow, sentCode: { email, sentAt } }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const now = useCurrentTime(1000);
  const resendDelaySec = Math.ceil((sentAt + RESEND_CODE_DELAY_MS - now) / 1000);

  function changeCode(nextCode: string): void {
    if (flow.isBusy || nextCode === code) {
      return;
    }
    setCode(nextCode);
    flow.clearFailure();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      void flow.submitCode(email, nextCode);
    }
  }

  const isInvalid = flow.failure?.failure === 'invalid_code';
  return (
    <SignInStep
      heading={t('backup.signIn.codeHeading')}
      message={t('backup.signIn.codeMessage', { email })}
      failure={flow.failure}
      field={
        <CodeInput
          code={code}
          onChange={changeCode}
          error={isInvalid ? t('backup.signIn.invalidCode') : undefined}
        />
      }
    >
      <Button
        label={t('backup.signIn.title')}
        isLoading={flow.isBusy}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => void flow.submitCode(email, code)}
        testID="sign-in-submit"
      />
      {resendDelaySec > 0 ? (
        <View style={styles.countdown}>
          <Text color="textSecondary" align="center">
            {t('backup.signIn.resendIn', { time: formatDuration(resendDelaySec) })}
          </Text>
        </View>
      ) : (
        <Button
          label={t('backup.signIn.resend')}
          variant="text"
          disabled={flow.isBusy}
          onPress={() => void flow.sendCode(email)}
          testID="sign-in-resend"
        />
      )}
      <Button label={t('backup.signIn.changeEmail')} variant="text" onPress={flow.returnToEmail} />
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
});
