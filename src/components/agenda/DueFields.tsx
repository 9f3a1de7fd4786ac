import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { REMINDER_OFFSETS_MIN, type Timestamp } from '../../types/records';
import {
  getDefaultReminderOffset,
  getReminderTime,
  moveDueDay,
  type AgendaInput,
} from '../../utils/agenda';
import { ChipGroup } from '../ChipGroup';
import { DateTimeField } from '../DateTimeField';
import { Notice } from '../Notice';

const DAY_SHORTCUTS = [
  { dayOffset: 0, labelKey: 'common.today' },
  { dayOffset: 1, labelKey: 'common.tomorrow' },
  { dayOffset: 7, labelKey: 'agenda.nextWeek' },
] as const;

const CLOCK_INTERVAL_MS = 5000;

type DueFieldsProps = { control: Control<AgendaInput>; isNewItem: boolean };

export function DueFields({ control, isNewItem }: DueFieldsProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const { field: dueAt } = useController({ control, name: 'dueAt' });
  const { field: offset } = useController({ control, name: 'reminderOffsetMin' });
  // Until the student picks a reminder, it follows the due time so that it can still fire.
  const [isReminderChosen, setIsReminderChosen] = useState(!isNewItem);
  const isReminderPast = offset.value !== null && getReminderTime(dueAt.value, offset.value) <= now;

  function changeDueAt(newDueAt: Timestamp): void {
    dueAt.onChange(newDueAt);
    if (!isReminderChosen) {
      offset.onChange(getDefaultReminderOffset(newDueAt, now));
    }
  }

  return (
    <>
      <DateTimeField
        label={t('agenda.due')}
        dateValue={new Date(dueAt.value)}
        hasTime
        testID="agenda-editor"
        onChange={(date) => changeDueAt(date.getTime())}
      >
        <ChipGroup<number>
          label={t('agenda.due')}
          options={DAY_SHORTCUTS.map(({ dayOffset, labelKey }) => ({
            value: dayOffset,
            label: t(labelKey),
            testID: `agenda-editor-day-${dayOffset}`,
          }))}
          value={differenceInCalendarDays(dueAt.value, now)}
          onChange={(dayOffset) => changeDueAt(moveDueDay(dueAt.value, dayOffset, now))}
        />
      </DateTimeField>
      <ChipGroup
        label={t('agenda.reminder')}
        isLabelVisible
        options={[null, ...REMINDER_OFFSETS_MIN].map((value) => ({
          value,
          label: t(`agenda.offsets.${value ?? 'none'}`),
          testID: `agenda-editor-reminder-${value ?? 'none'}`,
        }))}
        value={offset.value}
        onChange={(offsetMin) => {
          setIsReminderChosen(true);
          offset.onChange(offsetMin);
        }}
      />
      {isReminderPast && (
        <Notice tone="warning" icon="information-circle" message={t('agenda.reminderPassed')} />
      )}
    </>
  );
}
