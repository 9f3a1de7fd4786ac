import { TextInput } from 'react-native';

import { formatPickerValue, parsePickerValue } from '../../dev/adapters/pickerValue';
import type { DateTimePickerProps } from '../../src/adapters/DateTimePicker';

/** A modal picker: changing its text to `2027-03-28` or `09:00` picks that value and closes it. */
export function FakeDateTimePicker({ mode, value, onChange, onClose }: DateTimePickerProps) {
  return (
    <TextInput
      testID={`${mode}-picker`}
      value={formatPickerValue(mode, value)}
      onChangeText={(text) => {
        onChange(parsePickerValue(mode, text, value));
        onClose();
      }}
    />
  );
}
