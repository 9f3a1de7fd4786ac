import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../DateTimePicker';

// The library's Android component reopens its dialog whenever a callback changes identity, which
// discards the selection in progress. This one opens the dialog once for each mode.
function AndroidPickerDialog({ mode, value, onChange, onClose }: DateTimePickerProps): null {
  const handleSelection = useEffectEvent((selection: Date) => {
    onChange(selection);
    onClose();
  });
  const handleDismissal = useEffectEvent(() => onClose());
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    let isMounted = true;
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, selection) => handleSelection(selection),
      onDismiss: () => isMounted && handleDismissal(),
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosInlinePicker(props: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      style={styles.picker}
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={props.value}
      locale={props.language}
      themeVariant={props.colorScheme}
      onValueChange={(_event, selection) => props.onChange(selection)}
    />
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidPickerDialog : IosInlinePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
