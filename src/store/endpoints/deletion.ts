import { deleteRecord, purgeRecords, type RecordRequest } from '../../services/deletion';
import { restoreRecord, type RestoreResult } from '../../services/restoration';
import type { Actor, RecordReference } from '../../types/records';
import { notebookApi, RECORD_TAGS, runService } from '../notebookApi';

export const { useDeleteRecordMutation, useRestoreRecordMutation, usePurgeRecordsMutation } =
  notebookApi.injectEndpoints({
    endpoints: (build) => ({
      deleteRecord: build.mutation<void, RecordRequest>({
        queryFn: runService(deleteRecord),
        invalidatesTags: RECORD_TAGS,
      }),
      restoreRecord: build.mutation<RestoreResult, RecordRequest>({
        queryFn: runService(restoreRecord),
        invalidatesTags: RECORD_TAGS,
      }),
      purgeRecords: build.mutation<void, { references: RecordReference[]; actor: Actor }>({
        queryFn: runService(purgeRecords),
        invalidatesTags: [...RECORD_TAGS, 'Draft'],
      }),
    }),
  });
