import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import type { SignInFailure } from '../../types/backup';
import { Notice } from '../Notice';
import { Text } from '../Text';

type SignInStepProps = {
  heading: string;
  message: string;
  field: ReactNode;
  /** The step's field shows the failures that are about its value. */
  failure: SignInFailure | null;
  /** Buttons. */
  children: ReactNode;
};

export function SignInStep({
  heading,
  message,
  field,
  failure,
  children,
}: SignInStepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.step}>
      <View style={styles.group}>
        <Text role="heading" variant="title">
          {heading}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {field}
      {failure?.failure === 'unreachable' && (
        <Notice
          tone="danger"
          title={t('backup.signIn.unreachable')}
          message={t('backup.signIn.unreachableMessage')}
        />
      )}
      {failure?.failure === 'rate_limited' && (
        <Notice
          tone="danger"
          title={t('backup.signIn.rateLimited')}
          message={t('backup.signIn.rateLimitedMessage', {
            count: Math.ceil((failure.retryAfterSec ?? 60) / 60),
          })}
        />
      )}
      <View style={styles.group}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.xl, padding: spacing.xs, paddingTop: spacing.md },
  group: { gap: spacing.sm },
});
