import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../config/tokens';
import { playHaptic } from '../lib/haptics';
import { IconButton } from './IconButton';

type StepButtonProps = {
  direction: 'decrease' | 'increase';
  /** The name of the value that the button changes. */
  label: string;
  disabled: boolean;
  onPress: () => void;
  /** The prefix of the button's test id. */
  testID?: string;
};

export function StepButton({
  direction,
  label,
  disabled,
  onPress,
  testID,
}: StepButtonProps): ReactNode {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={direction === 'increase' ? 'add' : 'remove'}
      label={t(`common.${direction}`, { label })}
      variant="tinted"
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      testID={testID && `${testID}-${direction}`}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.control },
});
