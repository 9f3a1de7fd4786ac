import { listSectionBlocks } from '../../db/repositories/blocks';
import { findRecord } from '../../db/repositories/records';
import {
  moveBlock,
  reorderBlock,
  type BlockMove,
  type BlockReorder,
} from '../../services/blockOrder';
import { saveBlock, setBlockCaption } from '../../services/blocks';
import { discardDraft, loadEditableBlock, saveDraft } from '../../services/drafts';
import type { BlockWrite, EditableBlock } from '../../types/notebook';
import type { Actor, Block, BlockTarget } from '../../types/records';
import { notebookApi, RECORD_TAGS, runRead, runService } from '../notebookApi';

export const blockApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    listBlocks: build.query<Block[], BlockTarget>({
      queryFn: runRead(listSectionBlocks),
      providesTags: ['Block', 'BlockContent'],
    }),
    getBlock: build.query<Block | null, string>({
      queryFn: runRead((session, blockId) => findRecord(session, 'block', blockId)),
      providesTags: ['Block', 'BlockContent'],
    }),
    // Without tags or retention: an open editor is never reloaded, and a new one is never stale.
    getEditableBlock: build.query<EditableBlock, string>({
      queryFn: runService(loadEditableBlock),
      keepUnusedDataFor: 0,
    }),
    saveBlock: build.mutation<Block, BlockWrite>({
      queryFn: runService(saveBlock),
      // A block whose class is gone creates the Recovered folder.
      invalidatesTags: (block, _error, { baseContentVersion, target }) =>
        baseContentVersion === null || block?.classId !== target.classId
          ? [...RECORD_TAGS, 'Draft']
          : ['BlockContent', 'Draft'],
    }),
    saveDraft: build.mutation<void, BlockWrite>({
      queryFn: runService(saveDraft),
      invalidatesTags: ['Draft'],
    }),
    discardDraft: build.mutation<void, string>({
      queryFn: runService(discardDraft),
      invalidatesTags: ['Draft'],
    }),
    setBlockCaption: build.mutation<Block, { blockId: string; caption: string; actor: Actor }>({
      queryFn: runService(setBlockCaption),
      invalidatesTags: ['BlockContent'],
    }),
    reorderBlock: build.mutation<void, BlockReorder & { target: BlockTarget }>({
      queryFn: runService(reorderBlock),
      // The list expects the new order in the frame of the drop. A failure reloads the stored one.
      onQueryStarted({ blockId, toIndex, target }, { dispatch }) {
        dispatch(
          blockApi.util.updateQueryData('listBlocks', target, (blocks) => {
            const fromIndex = blocks.findIndex(({ id }) => id === blockId);
            blocks.splice(toIndex, 0, ...blocks.splice(fromIndex, 1));
          }),
        );
      },
      invalidatesTags: ['Block'],
    }),
    moveBlock: build.mutation<void, BlockMove>({
      queryFn: runService(moveBlock),
      invalidatesTags: ['Block'],
    }),
  }),
});

export const {
  useListBlocksQuery,
  useGetBlockQuery,
  useGetEditableBlockQuery,
  useSetBlockCaptionMutation,
  useReorderBlockMutation,
  useMoveBlockMutation,
} = blockApi;
