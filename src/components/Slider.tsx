import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';
import { StepButton } from './StepButton';

type SliderProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** The value as a screen reader speaks it, such as "120%". */
  valueText: string;
  onChange: (value: number) => void;
  testID?: string;
};

/** A slider between two buttons that change the value by one step. */
export function Slider({
  label,
  value,
  min,
  max,
  step,
  valueText,
  onChange,
  testID,
}: SliderProps): ReactNode {
  const { colors } = useAppTheme();
  // The native slider holds 32-bit floats, so it works in whole steps.
  const stepCount = Math.round((max - min) / step);
  const stepIndex = Math.round((value - min) / step);

  function selectStep(index: number): void {
    if (index !== stepIndex && index >= 0 && index <= stepCount) {
      onChange(Number((min + index * step).toFixed(4)));
    }
  }

  return (
    <View style={styles.row}>
      <StepButton
        direction="decrease"
        label={label}
        disabled={stepIndex <= 0}
        onPress={() => selectStep(stepIndex - 1)}
        testID={testID}
      />
      <View
        accessible
        // iOS has no trait for role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={stepCount}
        aria-valuenow={stepIndex}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectStep(stepIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        testID={testID}
        style={styles.track}
      >
        <View aria-hidden>
          <NativeSlider
            value={stepIndex}
            minimumValue={0}
            maximumValue={stepCount}
            step={1}
            tapToSeek
            onValueChange={(index) => selectStep(Math.round(index))}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
      </View>
      <StepButton
        direction="increase"
        label={label}
        disabled={stepIndex >= stepCount}
        onPress={() => selectStep(stepIndex + 1)}
        testID={testID}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
