import { isValid } from 'date-fns/isValid';
import type { CSSProperties, ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/adapters/DateTimePicker';
import { formatPickerValue, parsePickerValue } from './pickerValue';

const LABELS = {
  en: { date: 'Date', time: 'Time' },
  es: { date: 'Fecha', time: 'Hora' },
};

/** The browser's own date or time input. Like the iOS picker, it is inline and stays open. */
export function PreviewDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, language, colorScheme, onChange } = props;
  return (
    <input
      key={mode}
      type={mode}
      data-testid={`${mode}-picker`}
      aria-label={LABELS[language][mode]}
      defaultValue={formatPickerValue(mode, value)}
      style={{ ...inputStyle, colorScheme }}
      onChange={(event) => {
        const selection = parsePickerValue(mode, event.target.value, value);
        if (isValid(selection)) onChange(selection);
      }}
    />
  );
}

const inputStyle: CSSProperties = {
  minHeight: 48,
  padding: '0 16px',
  border: '1px solid #8792A5',
  borderRadius: 14,
  font: '18px system-ui, sans-serif',
};
