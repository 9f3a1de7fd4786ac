import type { Drawing, DrawingOperation } from '../../types/drawing';
import { createHistory, recordChange, redoChange, undoChange, type History } from '../history';
import { applyOperation } from './operations';

export type EditorState = {
  history: History<Drawing>;
  /** The result of a drag or of typing in progress. It becomes one undo step when committed. */
  preview: Drawing | null;
};

export type EditorAction =
  /** Applies the operation as one undo step, in place of any preview. */
  | { type: 'apply'; operation: DrawingOperation }
  | { type: 'preview'; operation: DrawingOperation }
  | { type: 'commitPreview' }
  | { type: 'cancelPreview' }
  | { type: 'undo' }
  | { type: 'redo' };

export function createEditorState(drawing: Drawing): EditorState {
  return { history: createHistory(drawing), preview: null };
}

export function getCurrentDrawing({ history, preview }: EditorState): Drawing {
  return preview ?? history.present;
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  const { history } = state;
  const drawing = getCurrentDrawing(state);
  switch (action.type) {
    case 'apply':
      return {
        history: recordChange(history, applyOperation(history.present, action.operation)),
        preview: null,
      };
    case 'preview': {
      const preview = applyOperation(drawing, action.operation);
      return preview === drawing ? state : { history, preview };
    }
    case 'commitPreview':
      return { history: recordChange(history, drawing), preview: null };
    case 'cancelPreview':
      return { history, preview: null };
    case 'undo':
      return { history: undoChange(recordChange(history, drawing)), preview: null };
    case 'redo':
      return { history: redoChange(recordChange(history, drawing)), preview: null };
  }
}
