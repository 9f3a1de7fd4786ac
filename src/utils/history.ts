/** The undo history of an immutable value. Entries share structure, so each one is small. */
export type History<Value> = {
  /** Oldest first. */
  past: readonly Value[];
  present: Value;
  /** The next value to redo first. */
  future: readonly Value[];
};

export const MAX_UNDO_COUNT = 200;

export function createHistory<Value>(present: Value): History<Value> {
  return { past: [], present, future: [] };
}

/** Makes `value` the present and clears the redo stack. The identical value records nothing. */
export function recordChange<Value>(history: History<Value>, value: Value): History<Value> {
  if (value === history.present) {
    return history;
  }
  return {
    past: [...history.past, history.present].slice(-MAX_UNDO_COUNT),
    present: value,
    future: [],
  };
}

export function undoChange<Value>(history: History<Value>): History<Value> {
  const { past, present, future } = history;
  const previous = past[past.length - 1];
  if (previous === undefined) {
    return history;
  }
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redoChange<Value>(history: History<Value>): History<Value> {
  const [next, ...future] = history.future;
  if (next === undefined) {
    return history;
  }
  return { past: [...history.past, history.present], present: next, future };
}

export function canUndo(history: History<unknown>): boolean {
  return history.past.length > 0;
}

export function canRedo(history: History<unknown>): boolean {
  return history.future.length > 0;
}
