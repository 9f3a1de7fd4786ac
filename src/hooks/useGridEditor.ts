import { useEffect, useEffectEvent, useReducer, type Dispatch } from 'react';

import type { EditableBlock } from '../types/notebook';
import type { BlockEditorParams } from '../types/routes';
import { createGrid, fromGridContent, toGridContent } from '../utils/grid/grid';
import {
  createGridEditorState,
  reduceGridEditor,
  type GridAction,
  type GridEditorState,
} from '../utils/grid/gridEditor';
import { useAutosave, type Autosave } from './useAutosave';

const DEFAULT_DIMENSION = 6;

type GridEditor = {
  state: GridEditorState;
  dispatch: Dispatch<GridAction>;
  autosave: Autosave;
  /** Makes the next save keep a grid that has no changes, so that it has lines only. */
  markUnsaved: () => void;
};

export function useGridEditor(params: BlockEditorParams, editable: EditableBlock): GridEditor {
  const autosave = useAutosave({ params, editable });
  const storedContent = (editable.draft ?? editable.block)?.content;
  const content = storedContent?.kind === 'grid' ? storedContent : null;
  const [state, dispatch] = useReducer(reduceGridEditor, content, (initialContent) =>
    createGridEditorState(
      initialContent
        ? fromGridContent(initialContent)
        : createGrid(DEFAULT_DIMENSION, DEFAULT_DIMENSION),
    ),
  );
  const { past, present, future } = state.history;

  function markUnsaved(): void {
    autosave.update(() => toGridContent(present.grid, content?.caption ?? null));
  }

  const handleGridChange = useEffectEvent(() => {
    if (past.length > 0 || future.length > 0) {
      markUnsaved();
    }
  });
  useEffect(() => handleGridChange(), [present.grid]);

  return { state, dispatch, autosave, markUnsaved };
}
