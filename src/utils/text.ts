import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts what a reader sees as characters. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Trims, and replaces each run of whitespace and control characters with one space. */
export function normalizeLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}
