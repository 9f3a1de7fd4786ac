import type { BlockKind } from './blockContent';
import type { Folder, RecordReference, Section } from './records';

export type SearchRequest = { query: string; folderId: string | null };

export type SnippetSegment = { text: string; isMatch: boolean };

export type SearchLocation =
  | { type: 'folder' }
  | { type: 'agendaItem' }
  | { type: 'classEntry'; classId: string; classNumber: number }
  | { type: 'block'; classId: string; classNumber: number; section: Section; kind: BlockKind };

export type SearchResult = RecordReference &
  SearchLocation & { folder: Pick<Folder, 'id' | 'name' | 'color'>; snippet: SnippetSegment[] };

export type SearchPage = {
  results: SearchResult[];
  totalCount: number;
  /** Null on the last page. */
  nextOffset: number | null;
};
