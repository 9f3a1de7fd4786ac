import { dismissCaptureNotice, findOldestCaptureNotice } from '../../services/captureNotices';
import type { CaptureNotice } from '../../types/capture';
import { notebookApi, runService } from '../notebookApi';

export const captureNoticeApi = notebookApi
  .enhanceEndpoints({ addTagTypes: ['CaptureNotice'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getCaptureNotice: build.query<CaptureNotice | null, void>({
        queryFn: runService(findOldestCaptureNotice),
        providesTags: ['CaptureNotice'],
      }),
      dismissCaptureNotice: build.mutation<void, string>({
        queryFn: runService(dismissCaptureNotice),
        invalidatesTags: ['CaptureNotice'],
      }),
    }),
  });

export const { useGetCaptureNoticeQuery, useDismissCaptureNoticeMutation } = captureNoticeApi;
