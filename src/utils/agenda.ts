import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';
import * as v from 'valibot';

import { MAX_AGENDA_TITLE_LENGTH } from '../config/limits';
import type { AgendaEntry, AgendaGroup } from '../types/agenda';
import {
  REMINDER_OFFSETS_MIN,
  type AgendaItem,
  type ReminderOffsetMin,
  type Timestamp,
} from '../types/records';
import { createRequiredLineSchema } from './validation';

export const MINUTE_MS = 60_000;
const DEFAULT_DUE_HOUR = 18;

export const agendaInputSchema = v.object({
  title: createRequiredLineSchema(MAX_AGENDA_TITLE_LENGTH),
  folderId: v.pipe(v.string(), v.nonEmpty('required')),
  classId: v.nullable(v.string()),
  dueAt: v.pipe(v.number(), v.integer()),
  reminderOffsetMin: v.nullable(v.picklist(REMINDER_OFFSETS_MIN)),
});
export type AgendaInput = v.InferInput<typeof agendaInputSchema>;

/** Days are added on the calendar, because one has 23 or 25 hours when the clocks change. */
export function getStartOfTomorrow(now: Timestamp): Timestamp {
  return startOfDay(addDays(now, 1)).getTime();
}

export function getAgendaGroup(
  { status, dueAt }: Pick<AgendaItem, 'status' | 'dueAt'>,
  now: Timestamp,
): AgendaGroup {
  if (status === 'done') {
    return 'done';
  }
  if (dueAt < now) {
    return 'overdue';
  }
  return dueAt < getStartOfTomorrow(now) ? 'today' : 'upcoming';
}

export type AgendaListRow =
  | { type: 'heading'; group: AgendaGroup }
  | { type: 'entry'; entry: AgendaEntry; isFirst: boolean; isLast: boolean };

/** Puts a heading before each group of `entries`, which are already in display order. */
export function createAgendaRows(entries: AgendaEntry[], now: Timestamp): AgendaListRow[] {
  const groups = entries.map((entry) => getAgendaGroup(entry, now));
  return entries.flatMap((entry, index): AgendaListRow[] => {
    const group = getAgendaGroup(entry, now);
    const isFirst = group !== groups[index - 1];
    const row = { type: 'entry', entry, isFirst, isLast: group !== groups[index + 1] } as const;
    return isFirst ? [{ type: 'heading', group }, row] : [row];
  });
}

export function getReminderTime(dueAt: Timestamp, offsetMin: ReminderOffsetMin): Timestamp {
  return dueAt - offsetMin * MINUTE_MS;
}

export function getDefaultDueAt(now: Timestamp): Timestamp {
  return set(getStartOfTomorrow(now), { hours: DEFAULT_DUE_HOUR }).getTime();
}

/** Returns the longest notice, up to an hour, whose reminder is still in the future. */
export function getDefaultReminderOffset(dueAt: Timestamp, now: Timestamp): ReminderOffsetMin {
  return ([60, 15] as const).find((offsetMin) => getReminderTime(dueAt, offsetMin) > now) ?? 0;
}

/** Keeps the time of day. When that is already past, takes the next full hour of that day. */
export function moveDueDay(dueAt: Timestamp, dayOffset: number, now: Timestamp): Timestamp {
  const dueDate = new Date(dueAt);
  const movedDueAt = set(startOfDay(addDays(now, dayOffset)), {
    hours: dueDate.getHours(),
    minutes: dueDate.getMinutes(),
  }).getTime();
  if (movedDueAt > now) {
    return movedDueAt;
  }
  return Math.min(startOfHour(addHours(now, 1)).getTime(), getStartOfTomorrow(now) - MINUTE_MS);
}
