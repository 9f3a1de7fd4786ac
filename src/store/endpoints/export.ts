import { summarizeExport } from '../../services/export';
import type { ExportScope, ExportSummary } from '../../types/export';
import type { Language } from '../../types/records';
import { notebookApi, RECORD_TAGS, runService } from '../notebookApi';

export const { useGetExportSummaryQuery } = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getExportSummary: build.query<ExportSummary, { scope: ExportScope; language: Language }>({
      queryFn: runService(summarizeExport),
      providesTags: RECORD_TAGS,
      keepUnusedDataFor: 0,
    }),
  }),
});
