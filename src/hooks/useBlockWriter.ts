import { Mutex } from 'async-mutex';
import { useState } from 'react';

import { blockApi } from '../store/endpoints/blocks';
import { useAppDispatch } from '../store/hooks';
import type { AppDispatch } from '../store/types';
import type { BlockContent } from '../types/blockContent';
import type { BlockWrite, EditableBlock } from '../types/notebook';
import type { BlockEditorParams } from '../types/routes';
import { useInitialActor } from './useActor';

/** Each method rejects with an `EndpointError`. */
export type BlockWriter = {
  save(content: BlockContent): Promise<void>;
  saveDraft(content: BlockContent): Promise<void>;
  discardDraft(): Promise<void>;
};

/** Returns a stable writer for one editor. `editable` is the result of `getEditableBlock`. */
export function useBlockWriter(
  { blockId, target }: BlockEditorParams,
  { block, draft }: EditableBlock,
): BlockWriter {
  const dispatch = useAppDispatch();
  const actor = useInitialActor(target.classId);
  const baseContentVersion = draft ? draft.baseContentVersion : (block?.contentVersion ?? null);
  const [writer] = useState(() =>
    createBlockWriter(dispatch, { blockId, target, actor, baseContentVersion }),
  );
  return writer;
}

function createBlockWriter(
  dispatch: AppDispatch,
  initialWrite: Omit<BlockWrite, 'content'>,
): BlockWriter {
  const { saveBlock, saveDraft, discardDraft } = blockApi.endpoints;
  // Tracking would keep the content of every save in the store.
  const options = { track: false };
  // Writes run in order, so that each one names the version that the previous one produced.
  const mutex = new Mutex();
  let write = initialWrite;

  return {
    save: (content) =>
      mutex.runExclusive(async () => {
        const block = await dispatch(saveBlock.initiate({ ...write, content }, options)).unwrap();
        write = { ...write, baseContentVersion: block.contentVersion };
      }),
    saveDraft: (content) =>
      mutex.runExclusive(() =>
        dispatch(saveDraft.initiate({ ...write, content }, options)).unwrap(),
      ),
    discardDraft: () =>
      mutex.runExclusive(() => dispatch(discardDraft.initiate(write.blockId, options)).unwrap()),
  };
}
