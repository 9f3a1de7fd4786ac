import { Mutex } from 'async-mutex';
import { useRef, useState, type RefObject } from 'react';
import { useThrottledCallback } from 'use-debounce';

import type { RichTextEditorHandle } from '../adapters/NotesAdapters';
import type { EditableBlock } from '../types/notebook';
import type { BlockEditorParams } from '../types/routes';
import { createTextContent } from '../utils/richText/createTextContent';
import { useAutosave, type Autosave } from './useAutosave';

// Pell reports a change only after 50 ms without input, which continuous dictation may never give.
const READ_INTERVAL_MS = 500;

type NoteEditor = {
  autosave: Autosave;
  getHtml: () => string;
  handleInput: () => void;
  handleChange: (html: string) => void;
};

/** Connects the rich text editor's events to autosave. */
export function useNoteEditor(
  params: BlockEditorParams,
  editable: EditableBlock,
  editorRef: RefObject<RichTextEditorHandle | null>,
): NoteEditor {
  const initialContent = (editable.draft ?? editable.block)?.content;
  const latestHtml = useRef(initialContent?.kind === 'text' ? initialContent.html : '');
  const hasUnreportedInput = useRef(false);
  // Pell tracks one read at a time.
  const [readMutex] = useState(() => new Mutex());
  const autosave = useAutosave({ params, editable, flushInput });
  const scheduleRead = useThrottledCallback(flushInput, READ_INTERVAL_MS, { leading: false });

  function updateHtml(html: string): void {
    if (html !== latestHtml.current) {
      latestHtml.current = html;
      autosave.update(() => {
        const content = createTextContent(html);
        return content.plain === '' ? null : content;
      });
    }
  }

  function flushInput(): Promise<void> {
    return readMutex.runExclusive(async () => {
      if (hasUnreportedInput.current && editorRef.current) {
        hasUnreportedInput.current = false;
        // A page that does not answer has crashed, and its last report is all that remains.
        updateHtml(await editorRef.current.readHtml().catch(() => latestHtml.current));
      }
    });
  }

  return {
    autosave,
    getHtml: () => latestHtml.current,
    handleInput() {
      hasUnreportedInput.current = true;
      scheduleRead();
    },
    handleChange(html) {
      hasUnreportedInput.current = false;
      updateHtml(html);
    },
  };
}
