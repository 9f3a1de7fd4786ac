import { findBreakOffset } from '../richText/findBreakOffset';

/** UTF-16 offsets, from `start` up to `end`. */
export type TextRange = { start: number; end: number };

// Dictated text often has no punctuation. Android rejects an utterance above 4,000 code units, and
// a pause resumes from the start of the sentence, so the limit is far lower.
export const MAX_SENTENCE_LENGTH = 240;

const SENTENCE_END = /[.!?…]["'”’»)\]]{0,3}\s+/g;
const LOWER_CASE_START = /^\p{Ll}/u;
const ABBREVIATION_END =
  /(^|[\s(])([A-Z]|Mrs?|Ms|Dra?|Sra?|Srta|Prof|St|[Ff]ig|[Ee]x|[Ee]j|pp?|pág|núm|vs|e\.g|i\.e)$/;
const ABBREVIATION_LOOKBEHIND_LENGTH = 6;
const ITEM_NUMBER = /^\s*\d{1,3}$/;

/** Splits one paragraph into sentences. Hermes has no `Intl.Segmenter`. */
export function findSentenceRanges(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;
  for (const match of text.matchAll(SENTENCE_END)) {
    const end = match.index + match[0].length;
    if (isSentenceEnd(text, { start, end }, match.index)) {
      ranges.push({ start, end });
      start = end;
    }
  }
  ranges.push({ start, end: text.length });
  return ranges.flatMap((range) => limitLength(text, range));
}

function isSentenceEnd(text: string, { start, end }: TextRange, markOffset: number): boolean {
  if (text[markOffset] !== '.') {
    return true;
  }
  const lookbehindStart = Math.max(start, markOffset - ABBREVIATION_LOOKBEHIND_LENGTH);
  const precedingText = text.slice(lookbehindStart, markOffset);
  return !(
    LOWER_CASE_START.test(text.charAt(end)) ||
    ABBREVIATION_END.test(precedingText) ||
    (lookbehindStart === start && ITEM_NUMBER.test(precedingText))
  );
}

/** Splits a range into parts of at most `MAX_SENTENCE_LENGTH`, without surrounding whitespace. */
function limitLength(text: string, range: TextRange): TextRange[] {
  const ranges: TextRange[] = [];
  const end = range.start + text.slice(range.start, range.end).trimEnd().length;
  let start = range.start;
  while (start < end) {
    if (text.charAt(start).trim() === '') {
      start += 1;
    } else {
      const lookahead = text.slice(start, Math.min(end, start + 2 * MAX_SENTENCE_LENGTH));
      const length = findBreakOffset(lookahead, MAX_SENTENCE_LENGTH);
      ranges.push({ start, end: start + length });
      start += length;
    }
  }
  return ranges;
}
