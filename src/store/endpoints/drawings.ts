import { listDrawingDrafts, type DrawingDraftSummary } from '../../db/repositories/drawingDrafts';
import { notebookApi, runRead } from '../notebookApi';

export const { useListDrawingDraftsQuery } = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    listDrawingDrafts: build.query<DrawingDraftSummary[], void>({
      queryFn: runRead(listDrawingDrafts),
      providesTags: ['Draft'],
    }),
  }),
});
