import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../config/tokens';
import { StepButton } from './StepButton';
import { Text } from './Text';

type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  testID?: string;
};

export function Stepper({ label, value, min, max, onChange, testID }: StepperProps): ReactNode {
  function changeValue(nextValue: number): void {
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
    onChange(nextValue);
  }

  return (
    <View style={styles.stepper}>
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
      <View style={styles.controls}>
        <StepButton
          direction="decrease"
          label={label}
          disabled={value <= min}
          onPress={() => changeValue(value - 1)}
          testID={testID}
        />
        <Text variant="heading" align="center" style={styles.value} testID={testID}>
          {String(value)}
        </Text>
        <StepButton
          direction="increase"
          label={label}
          disabled={value >= max}
          onPress={() => changeValue(value + 1)}
          testID={testID}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, maxWidth: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: 52 },
});
