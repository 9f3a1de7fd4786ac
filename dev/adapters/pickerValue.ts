import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import type { DateTimePickerProps } from '../../src/adapters/DateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

const DATE_FORMAT = 'yyyy-MM-dd';
const TIME_FORMAT = 'HH:mm';

export function formatPickerValue(mode: PickerMode, value: Date): string {
  return format(value, mode === 'date' ? DATE_FORMAT : TIME_FORMAT);
}

/** Returns `value` with its local date or time replaced by `text`. */
export function parsePickerValue(mode: PickerMode, text: string, value: Date): Date {
  const date = mode === 'date' ? text : format(value, DATE_FORMAT);
  const time = mode === 'time' ? text : format(value, TIME_FORMAT);
  return parse(`${date} ${time}`, `${DATE_FORMAT} ${TIME_FORMAT}`, value);
}
