import { sql, type SQL } from 'drizzle-orm/sql';

import type { BlockKind } from '../../types/blockContent';
import type { FolderColor, RecordType, Section } from '../../types/records';
import type { SearchLocation, SearchPage, SearchRequest, SearchResult } from '../../types/search';
import {
  createMatchExpression,
  MATCH_DELIMITER,
  MAX_SEARCH_QUERY_LENGTH,
  parseSnippet,
} from '../../utils/search';
import { normalizeLine } from '../../utils/text';
import type { Session } from '../database';
import { defineDeviceValue } from './deviceValues';

// Triggers maintain search_documents and search_index. See migrations/0002_search.sql.

const PAGE_SIZE = 20;
const SNIPPET_WORD_COUNT = 16;
const SYMBOL_CONTEXT_LENGTH = 45;

/** Set by a trigger whenever a record's row is deleted. */
const hasPurgedText = defineDeviceValue<true>('searchIndexHasPurgedText');

/** Expressions over one row of search_index. A lower `score` ranks first. */
type Matcher = { condition: SQL; score: SQL; snippet: SQL };

type ResultRow = [
  totalCount: number,
  id: string,
  type: RecordType,
  snippet: string,
  folderId: string,
  folderName: string,
  folderColor: FolderColor,
  classId: string,
  classNumber: number,
  section: Section,
  kind: BlockKind,
];

/** Returns one page of live records, by relevance and then newest first. */
export async function searchNotebook(
  session: Session,
  { query, folderId }: SearchRequest,
  offset = 0,
): Promise<SearchPage> {
  const text = normalizeLine(query.slice(0, MAX_SEARCH_QUERY_LENGTH));
  if (text === '') {
    return { results: [], totalCount: 0, nextOffset: null };
  }
  const expression = createMatchExpression(text);
  const matcher = expression === null ? createSymbolMatcher(text) : createWordMatcher(expression);

  const rows = await session.values<ResultRow>(createPageQuery(matcher, folderId, offset));
  const totalCount = rows[0]?.[0] ?? 0;
  const nextOffset = offset + PAGE_SIZE;
  return {
    results: rows.map(toSearchResult),
    totalCount,
    nextOffset: nextOffset < totalCount ? nextOffset : null,
  };
}

/** Rewrites the index without the words of purged records, if there was a purge since last time. */
export async function erasePurgedSearchText(session: Session): Promise<void> {
  if (await hasPurgedText.get(session)) {
    await session.run(sql`insert into search_index (search_index) values ('optimize')`);
    await hasPurgedText.set(session, null);
  }
}

function createWordMatcher(expression: string): Matcher {
  return {
    condition: sql`search_index match ${expression}`,
    score: sql`bm25(search_index)`,
    snippet: sql`snippet(
      search_index, 0, ${MATCH_DELIMITER}, ${MATCH_DELIMITER}, '…', ${SNIPPET_WORD_COUNT})`,
  };
}

/** The index holds only letters and digits, so a query such as `√` scans the text. */
function createSymbolMatcher(symbols: string): Matcher {
  const start = sql`max(1, instr(text, ${symbols}) - ${SYMBOL_CONTEXT_LENGTH})`;
  const length = symbols.length + 2 * SYMBOL_CONTEXT_LENGTH;
  const highlighted = MATCH_DELIMITER + symbols + MATCH_DELIMITER;
  return {
    condition: sql`instr(text, ${symbols}) > 0`,
    score: sql`0`,
    snippet: sql`iif(${start} > 1, '…', '')
      || replace(substr(text, ${start}, ${length}), ${symbols}, ${highlighted})
      || iif(${start} + ${length} <= length(text), '…', '')`,
  };
}

/**
 * Ranks every hit from the small tables alone, and reads text only for the rows of the page.
 * `cross join` fixes the join order. The unary plus keeps SQLite from running the full-text query
 * again for each row of the page.
 */
function createPageQuery(matcher: Matcher, folderId: string | null, offset: number): SQL {
  const folderCondition =
    folderId === null
      ? sql``
      : sql`and (parent_id = ${folderId}
          or parent_id in (select id from class_entries where folder_id = ${folderId}))`;
  return sql`
    with hidden_ids as (
      select id from deletions
      union all
      select id from class_entries
      where folder_id in (select id from deletions where type = 'folder')
    ),
    hits as materialized (
      select documents.id, ${matcher.score} as score
      from search_index
      cross join search_documents documents on documents.id = search_index.rowid
      where ${matcher.condition} ${folderCondition}
        and record_id not in hidden_ids and parent_id not in hidden_ids
    ),
    page as materialized (
      select id, score from hits order by score, id desc limit ${PAGE_SIZE} offset ${offset}
    ),
    snippets as materialized (
      select rowid as id, ${matcher.snippet} as snippet
      from search_index
      where +rowid in (select id from page) and ${matcher.condition}
    )
    select (select count(*) from hits), record_id, type, snippet,
      folders.id, folders.name, folders.color, class_entries.id, class_entries.number,
      blocks.section, blocks.content ->> '$.kind'
    from page
    cross join snippets on snippets.id = page.id
    cross join search_documents documents on documents.id = page.id
    left join blocks on blocks.id = record_id
    left join class_entries on class_entries.id = coalesce(blocks.class_id, record_id)
    cross join folders on folders.id = coalesce(class_entries.folder_id, parent_id)
    order by page.score, page.id desc`;
}

function toSearchResult(row: ResultRow): SearchResult {
  const [, id, type, snippet, folderId, name, color, classId, classNumber, section, kind] = row;
  const locations: Record<RecordType, SearchLocation> = {
    folder: { type: 'folder' },
    agendaItem: { type: 'agendaItem' },
    classEntry: { type: 'classEntry', classId, classNumber },
    block: { type: 'block', classId, classNumber, section, kind },
  };
  return {
    ...locations[type],
    id,
    folder: { id: folderId, name, color },
    snippet: parseSnippet(snippet),
  };
}
