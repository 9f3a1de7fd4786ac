import type { RichText } from '../../types/richText';
import { findBreakOffset } from './findBreakOffset';
import { getSpansText, sliceSpans } from './paragraphs';
import { parseRichText } from './parseRichText';

const MAX_EXCERPT_LENGTH = 1000;
const MAX_EXCERPT_PARAGRAPH_COUNT = 20;

// Sanitized HTML spends at most 19 code units on a character (`<b><i>&amp;</i></b>`), so this
// prefix always holds more text than an excerpt, and the cost does not grow with the note.
const PARSED_HTML_LENGTH = MAX_EXCERPT_LENGTH * 20;

export type Excerpt = { paragraphs: RichText; isTruncated: boolean };

/** Returns the start of a note, as much as a card in a list shows. */
export function createExcerpt(html: string): Excerpt {
  const paragraphs: RichText = [];
  let remainingLength = MAX_EXCERPT_LENGTH;

  for (const paragraph of parseRichText(html.slice(0, PARSED_HTML_LENGTH))) {
    if (paragraphs.length === MAX_EXCERPT_PARAGRAPH_COUNT || remainingLength === 0) {
      return { paragraphs, isTruncated: true };
    }
    const text = getSpansText(paragraph.spans);
    if (text.length > remainingLength) {
      const spans = sliceSpans(paragraph.spans, 0, findBreakOffset(text, remainingLength));
      const ellipsis = { text: '…', isBold: false, isItalic: false };
      paragraphs.push({ ...paragraph, spans: [...spans, ellipsis] });
      return { paragraphs, isTruncated: true };
    }
    paragraphs.push(paragraph);
    remainingLength -= text.length;
  }
  return { paragraphs, isTruncated: html.length > PARSED_HTML_LENGTH };
}
