import { MAX_CLASS_NUMBER } from '../../config/limits';
import type { ClassEntry } from '../../types/records';

/**
 * Takes the live classes of one folder and returns those that must change, with their new numbers.
 * The class that was created first keeps a duplicated number.
 */
export function renumberDuplicateClasses(classEntries: ClassEntry[]): ClassEntry[] {
  const usedNumbers = new Set<number>();
  const duplicates: ClassEntry[] = [];
  let number = 0;
  for (const classEntry of [...classEntries].sort(compareCreation)) {
    if (usedNumbers.has(classEntry.number)) {
      duplicates.push(classEntry);
    }
    usedNumbers.add(classEntry.number);
    number = Math.max(number, classEntry.number);
  }

  return duplicates.map((classEntry) => {
    while (usedNumbers.has(number)) {
      number = (number % MAX_CLASS_NUMBER) + 1;
    }
    usedNumbers.add(number);
    return { ...classEntry, number };
  });
}

function compareCreation(a: ClassEntry, b: ClassEntry): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
}
