import { listPendingRecords } from '../../db/repositories/backup/pendingRecords';
import {
  acknowledgeConflicts,
  countNewConflicts,
  loadBackupSummary,
} from '../../services/backup/summary';
import type { BackupSummary, PendingRecord } from '../../types/backup';
import { notebookApi, runRead, runService } from '../notebookApi';

/** Invalidations with the `Backup` tag come from backup itself, and start no further backup. */
export const backupApi = notebookApi.enhanceEndpoints({ addTagTypes: ['Backup'] }).injectEndpoints({
  endpoints: (build) => ({
    getBackupSummary: build.query<BackupSummary, void>({
      queryFn: runRead(loadBackupSummary),
      providesTags: ['Backup'],
    }),
    getPendingRecord: build.query<PendingRecord | null, string>({
      queryFn: runRead(async (session, id) => (await listPendingRecords(session, id))[0] ?? null),
      providesTags: ['Backup', 'Block', 'BlockContent'],
    }),
    countNewConflicts: build.query<number, void>({
      queryFn: runRead(countNewConflicts),
      providesTags: ['Backup', 'BlockContent'],
    }),
    acknowledgeConflicts: build.mutation<void, void>({
      queryFn: runService(acknowledgeConflicts),
      invalidatesTags: ['Backup'],
    }),
  }),
});

export const {
  useGetBackupSummaryQuery,
  useGetPendingRecordQuery,
  useCountNewConflictsQuery,
  useAcknowledgeConflictsMutation,
} = backupApi;
