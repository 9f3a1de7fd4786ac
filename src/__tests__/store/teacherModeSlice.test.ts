import { createTestContext } from '../../../test/createTestContext';
import { createStore } from '../../store/createStore';
import { appBackgrounded } from '../../store/lifecycle';
import { keepTeacherModeDuring, selectActor, startTeacherMode } from '../../store/teacherModeSlice';

async function createTeacherStore() {
  const { store, stopListeners } = await createStore(await createTestContext());
  stopListeners();
  store.dispatch(startTeacherMode({ classId: 'class-1', label: null }));
  return store;
}

it('covers one class', async () => {
  const store = await createTeacherStore();

  expect(selectActor(store.getState(), 'class-1').role).toBe('teacher');
  expect(selectActor(store.getState(), 'class-2').role).toBe('student');
});

it('survives the backgrounding that a picker causes', async () => {
  const store = await createTeacherStore();

  await store.dispatch(keepTeacherModeDuring(async () => store.dispatch(appBackgrounded())));

  expect(selectActor(store.getState(), 'class-1').role).toBe('teacher');
});

it('ends on the first backgrounding after a picker fails', async () => {
  const store = await createTeacherStore();
  const pickFile = () => Promise.reject(new Error('The picker failed'));
  await expect(store.dispatch(keepTeacherModeDuring(pickFile))).rejects.toThrow();

  store.dispatch(appBackgrounded());

  expect(selectActor(store.getState(), 'class-1').role).toBe('student');
});
