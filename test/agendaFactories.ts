import { saveAgendaItem } from '../src/services/agenda';
import type { ServiceContext } from '../src/services/ServiceContext';
import type { AgendaInput } from '../src/utils/agenda';

export const HOUR_MS = 3_600_000;

/** By default the item is due in two hours, with a reminder at that time. */
export function createTestItem(
  context: ServiceContext,
  input: Partial<AgendaInput> & Pick<AgendaInput, 'folderId'>,
) {
  const defaults = { title: 'Exercises', classId: null, dueAt: Date.now() + 2 * HOUR_MS };
  return saveAgendaItem(context, { input: { ...defaults, reminderOffsetMin: 0, ...input } });
}
