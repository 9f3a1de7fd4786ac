import {
  findLatestLiveClass,
  findLiveClass,
  getNextClassNumber,
  listClassSummaries,
} from '../../db/repositories/classEntries';
import { createClass, editClass } from '../../services/classEntries';
import type { ClassSummary, ClassWithFolder } from '../../types/notebook';
import type { ClassEntry } from '../../types/records';
import type { ClassSort } from '../../types/settings';
import type { ClassInput } from '../../utils/validation';
import { notebookApi, runRead, runService } from '../notebookApi';

export const {
  useListClassesQuery,
  useGetClassQuery,
  useGetLatestClassQuery,
  useLazyGetNextClassNumberQuery,
  useCreateClassMutation,
  useEditClassMutation,
} = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    listClasses: build.query<ClassSummary[], { folderId: string; sort: ClassSort }>({
      queryFn: runRead((session, { folderId, sort }) =>
        listClassSummaries(session, folderId, sort),
      ),
      providesTags: ['ClassEntry', 'Block'],
    }),
    getClass: build.query<ClassWithFolder | null, string>({
      queryFn: runRead(findLiveClass),
      providesTags: ['Folder', 'ClassEntry'],
    }),
    getLatestClass: build.query<ClassWithFolder | null, void>({
      queryFn: runRead((session) => findLatestLiveClass(session)),
      providesTags: ['Folder', 'ClassEntry'],
    }),
    getNextClassNumber: build.query<number, string>({
      queryFn: runRead(getNextClassNumber),
      providesTags: ['ClassEntry'],
    }),
    createClass: build.mutation<ClassEntry, { folderId: string; input: ClassInput }>({
      queryFn: runService(createClass),
      invalidatesTags: ['ClassEntry'],
    }),
    editClass: build.mutation<ClassEntry, { classId: string; input: ClassInput }>({
      queryFn: runService(editClass),
      invalidatesTags: ['ClassEntry'],
    }),
  }),
});
