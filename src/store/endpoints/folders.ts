import { listFolderSummaries } from '../../db/repositories/folders';
import {
  createFolder,
  editFolder,
  setFolderPreferences,
  type FolderPreferences,
} from '../../services/folders';
import type { FolderSummary } from '../../types/notebook';
import type { Folder } from '../../types/records';
import type { FolderInput } from '../../utils/validation';
import { notebookApi, runRead, runService } from '../notebookApi';

export const {
  useListFoldersQuery,
  useCreateFolderMutation,
  useEditFolderMutation,
  useSetFolderPreferencesMutation,
} = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    listFolders: build.query<FolderSummary[], void>({
      queryFn: runRead(listFolderSummaries),
      providesTags: ['Folder', 'ClassEntry'],
    }),
    createFolder: build.mutation<Folder, FolderInput>({
      queryFn: runService(createFolder),
      invalidatesTags: ['Folder'],
    }),
    editFolder: build.mutation<Folder, { folderId: string; input: FolderInput }>({
      queryFn: runService(editFolder),
      invalidatesTags: ['Folder'],
    }),
    setFolderPreferences: build.mutation<
      Folder,
      { folderId: string; preferences: FolderPreferences }
    >({
      queryFn: runService(setFolderPreferences),
      invalidatesTags: ['Folder'],
    }),
  }),
});
