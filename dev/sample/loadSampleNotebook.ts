import { subDays } from 'date-fns/subDays';

import { createClass } from '../../src/services/classEntries';
import { createFolder } from '../../src/services/folders';
import type { ServiceContext } from '../../src/services/ServiceContext';
import type { ClassEntry, FolderColor } from '../../src/types/records';
import { toCalendarDate } from '../../src/utils/calendarDate';
import { addSampleItem } from './agenda';
import { addSampleRecording } from './audio';
import { addSamplePhoto, addSampleVideo } from './camera';
import { addSampleDrawing } from './drawing';
import { addSampleGrid } from './grid';
import { addSampleNote } from './notes';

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
    const classEntry = await createClass(context, { folderId: folder.id, input });
    classes.push(classEntry);
    if (title && index < subject.titles.length - 1) {
      const section = index % 2 === 0 ? 'general' : 'summaries';
      await addSampleNote(context, { classId: classEntry.id, section }, `<h2>${title}</h2>`);
    }
  }
  return classes.at(-1)!;
}

export async function loadSampleNotebook(context: ServiceContext): Promise<void> {
  const maths = await createSubject(context, {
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
  const biology = await createSubject(context, {
    name: 'Biology',
    color: 'green',
    daysSinceLastClass: 2,
    titles: ['Living things', 'The microscope', 'The cell'],
  });
  const history = await createSubject(context, {
    name: 'History',
    color: 'amber',
    daysSinceLastClass: 3,
    titles: ['Ancient Egypt', 'Ancient Greece'],
  });
  const spanish = await createSubject(context, {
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

  await addSampleItem(context, biology, { title: 'Cell diagram', dayOffset: -2, hours: 9 });
  await addSampleItem(context, maths, { title: 'Exercises 4 to 9', dayOffset: 0, hours: 18 });
  await addSampleItem(context, spanish, { title: 'Record the poem', dayOffset: 0, hours: 20 });
  await addSampleItem(context, history, { title: 'Read chapter 3', dayOffset: 3, hours: 8 });
  await addSampleItem(context, history, {
    title: 'Bring a ruler',
    dayOffset: -1,
    hours: 8,
    isDone: true,
  });

  await fillMathsClass(context, maths.id);
  await addSampleNote(
    context,
    { classId: biology.id, section: 'general' },
    '<h2>The cell</h2><p>The <b>cell</b> is the smallest part of a living thing. Its nucleus holds the DNA.</p>',
  );
  await addSampleNote(
    context,
    { classId: spanish.id, section: 'general' },
    '<p>Un <b>verso</b> es cada línea de un poema. Varios versos forman una <i>estrofa</i>.</p>',
  );
}

async function fillMathsClass(context: ServiceContext, classId: string): Promise<void> {
  const general = { classId, section: 'general' } as const;
  await addSampleNote(
    context,
    general,
    '<h2>Adding fractions</h2><ul><li>Find a <b>common denominator</b></li><li>Add only the numerators</li></ul>',
  );
  await addSamplePhoto(context, general);
  await addSampleRecording(context, general);
  await addSampleDrawing(context, general);
  await addSampleGrid(context, { classId, section: 'homework' });
  await addSampleNote(
    context,
    { classId, section: 'summaries' },
    '<p>A fraction is a part of a whole.</p><p>To add two fractions, first find a common denominator. Then add the numerators and keep the denominator the same.</p>',
  );
  await addSampleVideo(context, { classId, section: 'summaries' });
  await addSampleNote(
    context,
    { classId, section: 'teacher' },
    '<p>Good work on the denominators. Check the carry in exercise 6.</p>',
  );
}
