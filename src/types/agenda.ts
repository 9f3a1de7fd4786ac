import type { AgendaItem, AgendaStatus, FolderColor, Timestamp } from './records';

export const AGENDA_GROUPS = ['overdue', 'today', 'upcoming', 'done'] as const;
export type AgendaGroup = (typeof AGENDA_GROUPS)[number];
export type AgendaCounts = Record<AgendaGroup, number>;

export type AgendaEntry = AgendaItem & {
  folderName: string;
  folderColor: FolderColor;
  classNumber: number | null;
};

/** A null or omitted field does not filter. */
export type AgendaFilter = {
  folderId?: string | null;
  classId?: string;
  status?: AgendaStatus | null;
};

/** The first entries in display order, and the size of each whole group. */
export type AgendaPage = { entries: AgendaEntry[]; counts: AgendaCounts };

export type FolderAgenda = { pendingCount: number; nextTitle: string; nextDueAt: Timestamp };
