import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const STEP_KEYS = ['step1', 'step2', 'step3'] as const;

/** Neither platform tells an app whether the keyboard can dictate, so the steps always show. */
export function DictationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';

  return (
    <Sheet
      title={t('notes.dictation.title')}
      onClose={onClose}
      footer={<Button label={t('common.ok')} onPress={onClose} />}
      testID="dictation-sheet"
    >
      <Text>{t('notes.dictation.tapMicrophone')}</Text>
      <View style={styles.steps}>
        <Text role="heading" weight="semibold">
          {t('notes.dictation.enableTitle')}
        </Text>
        {STEP_KEYS.map((stepKey, index) => (
          <View key={stepKey} accessible style={styles.step}>
            <Text weight="semibold" color="primary">{`${index + 1}.`}</Text>
            <Text style={styles.stepText}>{t(`notes.dictation.${platform}.${stepKey}`)}</Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.sm },
  step: { flexDirection: 'row', gap: spacing.sm },
  stepText: { flex: 1 },
});
