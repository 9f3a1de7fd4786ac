import { countDeletedRecords } from '../../db/repositories/trash';
import { loadTrash } from '../../services/trash';
import type { Trash } from '../../types/trash';
import { notebookApi, RECORD_TAGS, runRead, runService } from '../notebookApi';

export const { useGetTrashQuery, useCountDeletedRecordsQuery } = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getTrash: build.query<Trash, void>({
      queryFn: runService(loadTrash),
      providesTags: RECORD_TAGS,
      keepUnusedDataFor: 0,
    }),
    countDeletedRecords: build.query<number, void>({
      queryFn: runRead(countDeletedRecords),
      providesTags: RECORD_TAGS,
    }),
  }),
});
