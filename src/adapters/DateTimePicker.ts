import type { Language } from '../types/records';

/** The platform's date or time picker. It is open for as long as it is mounted. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  language: Language;
  colorScheme: 'light' | 'dark';
  /** Receives `value` with its date or its time replaced. */
  onChange: (value: Date) => void;
  /** Called when a modal picker closes. An inline picker stays open until it is unmounted. */
  onClose: () => void;
};
