import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { BlockContent } from '../types/blockContent';
import type { EditableBlock } from '../types/notebook';
import type { BlockEditorParams } from '../types/routes';
import { useAppStateChange } from './useAppStateChange';
import { useBlockWriter } from './useBlockWriter';
import { useDeleteEmptiedBlock } from './useDeleteEmptiedBlock';
import { useSaveOnLeave } from './useSaveOnLeave';

const SAVE_DELAY_MS = 1000;
// Continuous input postpones the save indefinitely, so drafts are written at a fixed interval.
const DRAFT_INTERVAL_MS = 1000;

type AutosaveOptions = {
  params: BlockEditorParams;
  editable: EditableBlock;
  /** Passes any input that the editor has not reported yet to `update`. Runs before leaving. */
  flushInput?: () => Promise<void>;
};

export type AutosaveState =
  { status: 'unchanged' | 'saving' | 'saved' } | { status: 'failed'; error: unknown };

/** Called only when a write is due. Null means empty, and an empty editor leaves no block. */
type ContentGetter = () => BlockContent | null;

export type Autosave = {
  state: AutosaveState;
  update: (getContent: ContentGetter) => void;
  saveNow: () => void;
};

/** Saves an editor's content after a pause, on backgrounding and before its screen closes. */
export function useAutosave({ params, editable, flushInput }: AutosaveOptions): Autosave {
  const { block, draft } = editable;
  const writer = useBlockWriter(params, editable);
  const deleteEmptiedBlock = useDeleteEmptiedBlock(params);
  const [state, setState] = useState<AutosaveState>({ status: 'unchanged' });
  const [mutex] = useState(() => new Mutex());
  const unsavedContent = useRef<ContentGetter | null>(draft && (() => draft.content));
  const hasStoredBlock = useRef(block !== null);
  const isEmpty = useRef(false);

  async function writeUnsavedContent(): Promise<void> {
    const getContent = unsavedContent.current;
    if (!getContent) {
      return;
    }
    const content = getContent();
    // An emptied block keeps its last content until the screen closes, so Undo can bring it back.
    await (content ? writer.save(content) : writer.discardDraft());
    isEmpty.current = content === null;
    hasStoredBlock.current ||= content !== null;
    if (unsavedContent.current === getContent) {
      unsavedContent.current = null;
      setState({ status: content ? 'saved' : 'unchanged' });
    }
  }

  function reportFailure(error: unknown): void {
    setState({ status: 'failed', error });
  }

  function saveNow(): void {
    mutex.runExclusive(writeUnsavedContent).catch(reportFailure);
  }

  function saveDraft(): void {
    // The mutex makes a draft wait for a running save, which can leave it nothing to write.
    mutex
      .runExclusive(async () => {
        const content = unsavedContent.current?.();
        if (content) {
          await writer.saveDraft(content);
        }
      })
      .catch(reportFailure);
  }

  const scheduleSave = useDebouncedCallback(saveNow, SAVE_DELAY_MS);
  const scheduleDraft = useDebouncedCallback(saveDraft, DRAFT_INTERVAL_MS, {
    maxWait: DRAFT_INTERVAL_MS,
  });

  function updateContent(getContent: ContentGetter): void {
    unsavedContent.current = getContent;
    // A failure stays visible until a save succeeds.
    setState((current) =>
      current.status === 'failed' || current.status === 'saving' ? current : { status: 'saving' },
    );
    scheduleSave();
    scheduleDraft();
  }

  useSaveOnLeave({
    async save() {
      await flushInput?.();
      await mutex.runExclusive(writeUnsavedContent);
      if (isEmpty.current && hasStoredBlock.current) {
        await deleteEmptiedBlock();
      }
    },
    onFailure: reportFailure,
    onDiscard() {
      unsavedContent.current = null;
      // On a full disk this can fail too, and the next launch then saves the draft.
      writer.discardDraft().catch(() => undefined);
    },
  });

  useAppStateChange({ onBackground: saveNow });

  // Covers input that arrives while the screen closes, and an unmount by the error boundary.
  const saveOnUnmount = useEffectEvent(saveNow);
  useEffect(() => () => saveOnUnmount(), []);

  return { state, update: updateContent, saveNow };
}
