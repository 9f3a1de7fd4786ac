import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '../types/records';

export function toCalendarDate(date: Date | number): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(calendarDate)` would return midnight in UTC. */
export function parseCalendarDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}
