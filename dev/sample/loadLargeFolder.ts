import { subDays } from 'date-fns/subDays';

import { createRecord } from '../../src/db/repositories/records';
import { createFolder } from '../../src/services/folders';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { toCalendarDate } from '../../src/utils/calendarDate';

/** Creates one folder of `classCount` classes, for the scrolling benchmark. */
export async function loadLargeFolder(context: ServiceContext, classCount: number): Promise<void> {
  const { id: folderId } = await createFolder(context, { name: 'Maths', color: 'blue' });
  await context.database.write(async (session) => {
    for (let number = 1; number <= classCount; number++) {
      const date = toCalendarDate(subDays(Date.now(), classCount - number));
      await createRecord(session, 'classEntry', {
        folderId,
        number,
        date,
        title: `Lesson ${number}`,
      });
    }
  });
}
