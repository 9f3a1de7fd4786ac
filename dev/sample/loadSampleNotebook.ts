import { subDays } from 'date-fns/subDays';

import { createClass } from '../../src/services/classEntries';
import { createFolder } from '../../src/services/folders';
import type { ServiceContext } from '../../src/services/ServiceContext';
import type { ClassEntry, FolderColor } from '../../src/types/records';
import { toCalendarDate } from '../../src/utils/calendarDate';

/** Creates a folder with one class for each title, oldest first, and returns the last class. */
async function createSubject(
  context: ServiceContext,
  subject: { name: string; color: FolderColor; titles: string[]; daysSinceLastClass: number },
): Promise<ClassEntry> {
  const folder = await createFolder(context, { name: subject.name, color: subject.color });
  const classes: ClassEntry[] = [];
  for (const [index, title] of subject.titles.entries()) {
    const ageInDays = subject.daysSinceLastClass + (subject.titles.length - 1 - index) * 4;
    const date = toCalendarDate(subDays(Date.now(), ageInDays));
    const input = { number: String(index + 1), date, title };
    classes.push(await createClass(context, { folderId: folder.id, input }));
  }
  return classes.at(-1)!;
}

export async function loadSampleNotebook(context: ServiceContext): Promise<void> {
  await createSubject(context, {
    name: 'Maths',
    color: 'blue',
    daysSinceLastClass: 0,
    titles: [
      'Multiples',
      'Prime numbers',
      '',
      'Long division',
      'Equivalent fractions',
      'Adding fractions',
    ],
  });
  await createSubject(context, {
    name: 'Biology',
    color: 'green',
    daysSinceLastClass: 2,
    titles: ['Living things', 'The microscope', 'The cell'],
  });
  await createSubject(context, {
    name: 'History',
    color: 'amber',
    daysSinceLastClass: 3,
    titles: ['Ancient Egypt', 'Ancient Greece'],
  });
  await createSubject(context, {
    name: 'Spanish',
    color: 'purple',
    daysSinceLastClass: 1,
    titles: ['Saludos', 'Poesía'],
  });
  await createSubject(context, {
    name: 'Music',
    color: 'pink',
    daysSinceLastClass: 5,
    titles: ['Rhythm'],
  });
  await createSubject(context, {
    name: 'Geography',
    color: 'teal',
    daysSinceLastClass: 6,
    titles: ['Rivers'],
  });
}
