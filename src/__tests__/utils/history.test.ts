import {
  canRedo,
  canUndo,
  createHistory,
  MAX_UNDO_COUNT,
  recordChange,
  redoChange,
  undoChange,
} from '../../utils/history';

it('undoes and redoes changes in order', () => {
  const history = ['b', 'c'].reduce(recordChange, createHistory('a'));

  expect(undoChange(undoChange(history)).present).toBe('a');
  expect(redoChange(undoChange(undoChange(history))).present).toBe('b');
});

it('does nothing when there is no change to undo or redo', () => {
  const history = createHistory('a');

  expect([canUndo(history), canRedo(history)]).toEqual([false, false]);
  expect(undoChange(history)).toBe(history);
  expect(redoChange(history)).toBe(history);
});

it('clears the redo stack on a new change', () => {
  const undone = undoChange(recordChange(createHistory('a'), 'b'));

  expect(canRedo(recordChange(undone, 'c'))).toBe(false);
});

it('keeps the redo stack when the value is identical', () => {
  const undone = undoChange(recordChange(createHistory('a'), 'b'));

  expect(recordChange(undone, 'a')).toBe(undone);
});

it('drops the oldest entries past the limit', () => {
  const values = Array.from({ length: MAX_UNDO_COUNT + 5 }, (_, index) => index + 1);

  const history = values.reduce(recordChange, createHistory(0));

  expect(history.past).toHaveLength(200);
  expect(history.past[0]).toBe(5);
});
