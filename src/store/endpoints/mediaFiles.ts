import { resolveMediaFile } from '../../services/mediaFiles';
import type { ResolvedMediaFile } from '../../types/mediaFile';
import { notebookApi, runService } from '../notebookApi';

export const { useGetMediaFileQuery } = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getMediaFile: build.query<ResolvedMediaFile, string>({
      queryFn: runService(resolveMediaFile),
      providesTags: (_file, _error, fileId) => [{ type: 'MediaFile', id: fileId }],
    }),
  }),
});
