import { createTestContext } from '../../../test/createTestContext';
import { changeTeacherPin, requestTeacherPinReset } from '../../services/teacherPin';
import { createStore } from '../../store/createStore';
import { teacherPinApi } from '../../store/endpoints/teacherPin';

const { getTeacherPinStatus, verifyTeacherPin } = teacherPinApi.endpoints;

async function createStoreWithPin() {
  const context = await createTestContext();
  await changeTeacherPin(context, { currentPin: null, newPin: '2580' });
  const { store } = await createStore(context);
  jest.useFakeTimers();
  const readStatus = () => getTeacherPinStatus.select()(store.getState()).data;
  return { context, store, readStatus };
}

afterEach(() => jest.useRealTimers());

it('ends a lockout after 30 seconds while the app stays open', async () => {
  const { store, readStatus } = await createStoreWithPin();
  for (const pin of ['0000', '1111', '2222']) await store.dispatch(verifyTeacherPin.initiate(pin));
  await store.dispatch(getTeacherPinStatus.initiate());
  expect(readStatus()?.lockedUntil).toBe(Date.now() + 30_000);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(readStatus()?.lockedUntil).toBeNull();
});

it('removes a forgotten PIN after 24 hours while the app stays open', async () => {
  const { context, store, readStatus } = await createStoreWithPin();
  await requestTeacherPinReset(context);
  await store.dispatch(getTeacherPinStatus.initiate());

  await jest.advanceTimersByTimeAsync(86_400_000);

  expect(readStatus()?.hasPin).toBe(false);
});
