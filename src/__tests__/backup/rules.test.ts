import { MAX_BATCH_BYTES } from '../../config/backup';
import { MAX_CLASS_NUMBER } from '../../config/limits';
import type { PendingRecord } from '../../types/backup';
import type { ClassEntry } from '../../types/records';
import { selectPushableRecords, splitIntoBatches } from '../../utils/backup/batches';
import { renumberDuplicateClasses } from '../../utils/backup/classNumbers';
import { getRetryDelayMs } from '../../utils/backup/retries';
import { extractSignInCode } from '../../utils/backup/signInSchema';

describe('splitIntoBatches', () => {
  const getLengths = (sizes: number[]) =>
    splitIntoBatches(sizes.map((sizeBytes) => ({ sizeBytes }))).map(({ length }) => length);

  it('puts at most 500 records in a batch', () => {
    expect(getLengths(Array(1001).fill(1))).toEqual([500, 500, 1]);
  });

  it('gives a record larger than a batch its own', () => {
    expect(getLengths([1, 1, MAX_BATCH_BYTES + 1, 1])).toEqual([2, 1, 1]);
  });
});

describe('selectPushableRecords', () => {
  const createPendingRecord = (id: string, fields: Partial<PendingRecord>): PendingRecord => ({
    id,
    type: 'block',
    writeId: id,
    sizeBytes: 1,
    isTombstone: false,
    isConflictCopy: false,
    isHeld: false,
    hasFilesToUpload: false,
    refusalReason: null,
    ...fields,
  });

  it('orders parents, conflict copies, other blocks, then tombstones children first', () => {
    const records = [
      createPendingRecord('purged folder', { type: 'folder', isTombstone: true }),
      createPendingRecord('purged block', { isTombstone: true }),
      createPendingRecord('block', {}),
      createPendingRecord('copy', { isConflictCopy: true }),
      createPendingRecord('class', { type: 'classEntry' }),
    ];

    expect(selectPushableRecords(records).map(({ id }) => id)).toEqual([
      'class',
      'copy',
      'block',
      'purged block',
      'purged folder',
    ]);
  });
});

it('renumbers to the lowest free number when the highest allowed one is used', () => {
  const classEntries = [1, MAX_CLASS_NUMBER, MAX_CLASS_NUMBER].map(
    (number, index) => ({ id: String(index), createdAt: index, number }) as ClassEntry,
  );

  expect(renumberDuplicateClasses(classEntries)).toMatchObject([{ id: '2', number: 2 }]);
});

it('retries at once when the clock was set back past the retry delay', () => {
  const state = { attemptCount: 1, nextAttemptAt: 3_660_000, failureReason: null };

  expect([getRetryDelayMs(state, 3_630_000), getRetryDelayMs(state, 0)]).toEqual([30_000, 0]);
});

it.each([
  ['12', '12'],
  ['123 456', '123456'],
  ['1234567', '123456'],
  ['Valid for 10 minutes: 048213.', '048213'],
])('extracts the sign-in code from %p', (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode);
});
