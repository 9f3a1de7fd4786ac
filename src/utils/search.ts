import type { SnippetSegment } from '../types/search';
import { joinLines } from './joinLines';

export const MAX_SEARCH_QUERY_LENGTH = 200;

/** Surrounds each match in a snippet. No keyboard types this control character. */
export const MATCH_DELIMITER = '\u0002';

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/**
 * Returns an FTS5 query that requires every term of `query` as a prefix, or null when it has no
 * letter or digit. Each term is a quoted string, so nothing in it is an operator.
 */
export function createMatchExpression(query: string): string | null {
  const terms = query.split(' ').filter((term) => WORD_CHARACTER.test(term));
  return terms.map((term) => `"${term.replaceAll('"', '""')}"*`).join(' ') || null;
}

export function parseSnippet(snippet: string): SnippetSegment[] {
  return joinLines(snippet)
    .split(MATCH_DELIMITER)
    .map((text, index) => ({ text, isMatch: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}
