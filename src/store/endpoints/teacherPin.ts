import {
  changeTeacherPin,
  getTeacherPinStatus,
  requestTeacherPinReset,
  verifyTeacherPin,
  type PinChange,
} from '../../services/teacherPin';
import type { PinCheckResult, TeacherPinStatus } from '../../types/teacherPin';
import { notebookApi, runService } from '../notebookApi';

export const teacherPinApi = notebookApi
  .enhanceEndpoints({ addTagTypes: ['TeacherPin'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getTeacherPinStatus: build.query<TeacherPinStatus, void>({
        queryFn: runService(getTeacherPinStatus),
        providesTags: ['TeacherPin'],
      }),
      verifyTeacherPin: build.mutation<PinCheckResult, string>({
        queryFn: runService(verifyTeacherPin),
        invalidatesTags: ['TeacherPin'],
      }),
      changeTeacherPin: build.mutation<void, PinChange>({
        queryFn: runService(changeTeacherPin),
        invalidatesTags: ['TeacherPin'],
      }),
      requestTeacherPinReset: build.mutation<void, void>({
        queryFn: runService(requestTeacherPinReset),
        invalidatesTags: ['TeacherPin'],
      }),
    }),
  });

export const {
  useGetTeacherPinStatusQuery,
  useVerifyTeacherPinMutation,
  useChangeTeacherPinMutation,
  useRequestTeacherPinResetMutation,
} = teacherPinApi;
