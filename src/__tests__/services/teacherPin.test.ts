import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { createTestClass, createTestNote } from '../../../test/factories';
import { findRecord } from '../../db/repositories/records';
import {
  changeTeacherPin,
  getTeacherPinStatus,
  requestTeacherPinReset,
  verifyTeacherPin,
} from '../../services/teacherPin';

const START = Date.UTC(2027, 0, 11, 9);
const DAY_MS = 86_400_000;

let context: TestContext;

beforeEach(async () => {
  jest.useFakeTimers({ now: START, doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });
  context = await createTestContext();
  await changeTeacherPin(context, { currentPin: null, newPin: '2580' });
});

afterEach(() => jest.useRealTimers());

async function enterWrongPins(attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await verifyTeacherPin(context, '0000');
  }
}

function readStoredPin() {
  return JSON.parse(context.adapters.secureStorage.items.get('teacherPin') ?? 'null');
}

describe('changeTeacherPin', () => {
  it('stores a different SHA-256 hash each time the same PIN is set', async () => {
    const firstHash = readStoredPin().hash;

    await changeTeacherPin(context, { currentPin: '2580', newPin: '2580' });

    expect(readStoredPin().hash).toMatch(/^[0-9a-f]{64}$/);
    expect(readStoredPin().hash).not.toBe(firstHash);
  });

  it('replaces the PIN', async () => {
    await changeTeacherPin(context, { currentPin: '2580', newPin: '0007' });

    expect(await verifyTeacherPin(context, '2580')).toMatchObject({ outcome: 'rejected' });
    expect(await verifyTeacherPin(context, '0007')).toEqual({ outcome: 'accepted' });
  });

  it('removes the PIN', async () => {
    await changeTeacherPin(context, { currentPin: '2580', newPin: null });

    expect(readStoredPin()).toBeNull();
  });

  it.each([
    { currentPin: '1111', newPin: '2222' },
    { currentPin: '1111', newPin: null },
    { currentPin: null, newPin: '2222' },
  ])('refuses %j and keeps the PIN', async (change) => {
    await expect(changeTeacherPin(context, change)).rejects.toMatchObject({
      code: 'teacher_locked',
    });

    expect(await verifyTeacherPin(context, '2580')).toEqual({ outcome: 'accepted' });
  });

  it.each(['', '123', '12345', '12a4', '1234\n'])('refuses the new PIN %j', async (newPin) => {
    await expect(changeTeacherPin(context, { currentPin: '2580', newPin })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('lockout', () => {
  it('counts down the remaining attempts and locks on the third', async () => {
    const results = await Promise.all([1, 2, 3].map(() => verifyTeacherPin(context, '0000')));

    expect(results).toEqual([
      { outcome: 'rejected', remainingAttemptCount: 2 },
      { outcome: 'rejected', remainingAttemptCount: 1 },
      { outcome: 'locked' },
    ]);
  });

  it('refuses the correct PIN for 30 seconds', async () => {
    await enterWrongPins(3);

    jest.setSystemTime(START + 29_999);
    expect(await verifyTeacherPin(context, '2580')).toEqual({ outcome: 'locked' });
    jest.setSystemTime(START + 30_000);
    expect(await verifyTeacherPin(context, '2580')).toEqual({ outcome: 'accepted' });
  });

  it('restarts the count after a correct PIN', async () => {
    await enterWrongPins(2);
    await verifyTeacherPin(context, '2580');

    expect(await verifyTeacherPin(context, '0000')).toMatchObject({ remainingAttemptCount: 2 });
  });

  it('lasts 30 seconds after the clock is set back a day', async () => {
    await enterWrongPins(3);
    jest.setSystemTime(START - DAY_MS);
    await getTeacherPinStatus(context);

    jest.setSystemTime(START - DAY_MS + 30_000);

    expect(await verifyTeacherPin(context, '2580')).toEqual({ outcome: 'accepted' });
  });
});

describe('forgotten PIN', () => {
  it('is removed after 24 hours, and feedback is kept', async () => {
    const { id: classId } = await createTestClass(context);
    const feedback = await createTestNote(context, { classId, section: 'teacher' });
    await requestTeacherPinReset(context);

    jest.setSystemTime(START + DAY_MS - 1);
    expect(await getTeacherPinStatus(context)).toMatchObject({ hasPin: true });
    jest.setSystemTime(START + DAY_MS);
    expect(await getTeacherPinStatus(context)).toMatchObject({ hasPin: false });

    expect(
      await context.database.read((session) => findRecord(session, 'block', feedback.id)),
    ).toEqual(feedback);
  });

  it('keeps the first deadline after a second request', async () => {
    await requestTeacherPinReset(context);
    jest.setSystemTime(START + 60_000);

    await requestTeacherPinReset(context);

    expect(await getTeacherPinStatus(context)).toMatchObject({ resetAt: START + DAY_MS });
  });

  it.each([
    { pin: '2580', resetAt: null },
    { pin: '0000', resetAt: START + DAY_MS },
  ])('has resetAt $resetAt after the entry $pin', async ({ pin, resetAt }) => {
    await requestTeacherPinReset(context);

    await verifyTeacherPin(context, pin);

    expect(await getTeacherPinStatus(context)).toMatchObject({ hasPin: true, resetAt });
  });
});
