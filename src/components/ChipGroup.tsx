import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/tokens';
import type { Option, OptionValue } from '../types/option';
import { Chip } from './Chip';
import { Field } from './Field';

type ChipGroupProps<Value extends OptionValue> = {
  label: string;
  isLabelVisible?: boolean;
  options: readonly Option<Value>[];
  /** Undefined selects no chip. */
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function ChipGroup<Value extends OptionValue>({
  label,
  isLabelVisible = false,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  const chips = (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          testID={option.testID}
        />
      ))}
    </View>
  );

  return isLabelVisible ? <Field label={label}>{chips}</Field> : chips;
}

const styles = StyleSheet.create({
  group: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
