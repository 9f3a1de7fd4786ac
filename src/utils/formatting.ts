import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../i18n';
import type { CalendarDate, Language, Timestamp } from '../types/records';

type DateInput = Date | Timestamp | CalendarDate;

export type Formatters = {
  language: Language;
  /** "Mon 11 Jan", with the year when it is not the current one. */
  formatDate: (date: DateInput) => string;
  /** "Monday 11 January", with the year when it is not the current one. */
  formatLongDate: (date: DateInput) => string;
  formatTime: (date: DateInput) => string;
  /** "Yesterday", "Today", "Tomorrow" or the short date. */
  formatRelativeDay: (date: DateInput, now: DateInput) => string;
  formatRelativeDateTime: (date: DateInput, now: DateInput) => string;
  formatDecimal: (value: number, fractionDigitCount?: number) => string;
  formatPercent: (ratio: number) => string;
  formatBytes: (byteCount: number) => string;
};

const LOCALE_FORMATS = {
  en: { locale: enGB, longDate: 'EEEE d MMMM', longYear: ' yyyy', decimalSeparator: '.' },
  es: { locale: es, longDate: "EEEE d 'de' MMMM", longYear: " 'de' yyyy", decimalSeparator: ',' },
};

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

// parseISO reads a calendar date as local midnight. The Date constructor would read it as UTC.
function toDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : new Date(date);
}

/** Formats a duration as minutes and seconds: "0:20", "60:00". */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationSec));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function createFormatters(language: Language): Formatters {
  const { locale, longDate, longYear, decimalSeparator } = LOCALE_FORMATS[language];
  const t = i18n.getFixedT(language);

  function formatDay(date: DateInput, pattern: string, yearPattern: string): string {
    const isCurrentYear = isSameYear(toDate(date), Date.now());
    return format(toDate(date), isCurrentYear ? pattern : pattern + yearPattern, { locale });
  }

  function formatDate(date: DateInput): string {
    return formatDay(date, 'EEE d MMM', ' yyyy');
  }

  function formatLongDate(date: DateInput): string {
    const text = formatDay(date, longDate, longYear);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  function formatTime(date: DateInput): string {
    return format(toDate(date), 'H:mm');
  }

  function formatRelativeDay(date: DateInput, now: DateInput): string {
    switch (differenceInCalendarDays(toDate(date), toDate(now))) {
      case -1:
        return t('common.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('common.tomorrow');
      default:
        return formatDate(date);
    }
  }

  function formatDecimal(value: number, fractionDigitCount = 1): string {
    return value.toFixed(fractionDigitCount).replace('.', decimalSeparator);
  }

  function formatBytes(byteCount: number): string {
    let value = byteCount;
    let unitIndex = 0;
    while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
      value /= 1000;
      unitIndex += 1;
    }
    const hasFraction = value < 10 && Math.round(value * 10) % 10 !== 0;
    return `${formatDecimal(value, hasFraction ? 1 : 0)} ${BYTE_UNITS[unitIndex]}`;
  }

  return {
    language,
    formatDate,
    formatLongDate,
    formatTime,
    formatRelativeDay,
    formatRelativeDateTime: (date, now) => `${formatRelativeDay(date, now)}, ${formatTime(date)}`,
    formatDecimal,
    formatPercent: (ratio) => `${Math.round(ratio * 100)}%`,
    formatBytes,
  };
}
