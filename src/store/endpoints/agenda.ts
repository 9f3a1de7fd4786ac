import {
  countAgendaGroups,
  findAgendaEntry,
  getAgendaPage,
  getFolderAgendas,
  type AgendaPageRequest,
} from '../../db/repositories/agendaItems';
import { saveAgendaItem, setAgendaStatus, type AgendaItemWrite } from '../../services/agenda';
import { getReminderStatus, type ReminderStatus } from '../../services/reminders';
import type { AgendaCounts, AgendaEntry, AgendaPage, FolderAgenda } from '../../types/agenda';
import type { AgendaItem, AgendaStatus, Timestamp } from '../../types/records';
import { notebookApi, runRead, runService } from '../notebookApi';

const ENTRY_TAGS = ['AgendaItem', 'Folder', 'ClassEntry'] as const;

export const agendaApi = notebookApi
  .enhanceEndpoints({ addTagTypes: ['ReminderPermission'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getAgendaPage: build.query<AgendaPage, AgendaPageRequest>({
        queryFn: runRead(getAgendaPage),
        providesTags: ENTRY_TAGS,
      }),
      getAgendaEntry: build.query<AgendaEntry | null, string>({
        queryFn: runRead(findAgendaEntry),
        providesTags: ENTRY_TAGS,
      }),
      countAgendaGroups: build.query<AgendaCounts, Timestamp>({
        queryFn: runRead((session, now) => countAgendaGroups(session, now)),
        providesTags: ['AgendaItem', 'Folder'],
      }),
      getFolderAgendas: build.query<Record<string, FolderAgenda>, void>({
        queryFn: runRead(getFolderAgendas),
        providesTags: ['AgendaItem'],
      }),
      getReminderStatus: build.query<ReminderStatus, void>({
        queryFn: runService(getReminderStatus),
        providesTags: ['AgendaItem', 'ReminderPermission'],
      }),
      saveAgendaItem: build.mutation<AgendaItem, AgendaItemWrite>({
        queryFn: runService(saveAgendaItem),
        invalidatesTags: ['AgendaItem'],
      }),
      setAgendaStatus: build.mutation<AgendaItem, { itemId: string; status: AgendaStatus }>({
        queryFn: runService(setAgendaStatus),
        invalidatesTags: ['AgendaItem'],
      }),
    }),
  });

export const {
  useGetAgendaPageQuery,
  useGetAgendaEntryQuery,
  useCountAgendaGroupsQuery,
  useGetFolderAgendasQuery,
  useGetReminderStatusQuery,
  useSaveAgendaItemMutation,
  useSetAgendaStatusMutation,
} = agendaApi;
