import type { BlockContent, BlockKind } from '../../types/blockContent';
import type { Paragraph, RichText, TextSpan } from '../../types/richText';
import { getListMarkers, getSpansText, sliceSpans } from '../richText/paragraphs';
import { parseRichText } from '../richText/parseRichText';
import { findSentenceRanges, type TextRange } from './findSentenceRanges';

/** One utterance, and one row of the reader. */
export type Sentence = {
  text: string;
  paragraph: Paragraph;
  /** The offset of `text` in the paragraph. */
  offset: number;
  isParagraphStart: boolean;
  listMarker: string | null;
  /** Set on the first sentence of each block. */
  blockKind: BlockKind | null;
};

/** `start` and `end` are offsets in the sentence. */
export type Word = TextRange & { spans: TextSpan[] };

export function createSentences(content: BlockContent): Sentence[] {
  const paragraphs = getReadableParagraphs(content);
  const listMarkers = getListMarkers(paragraphs);
  const sentences: Sentence[] = [];

  paragraphs.forEach((paragraph, paragraphIndex) => {
    const text = getSpansText(paragraph.spans);
    findSentenceRanges(text).forEach(({ start, end }, rangeIndex) => {
      sentences.push({
        text: text.slice(start, end),
        paragraph,
        offset: start,
        isParagraphStart: rangeIndex === 0,
        listMarker: listMarkers[paragraphIndex] ?? null,
        blockKind: sentences.length === 0 ? content.kind : null,
      });
    });
  });
  return sentences;
}

export function splitWords({ text, paragraph, offset }: Sentence): Word[] {
  const spans = sliceSpans(paragraph.spans, offset, offset + text.length);
  return Array.from(text.matchAll(/\S+/g), (match) => {
    const end = match.index + match[0].length;
    return { start: match.index, end, spans: sliceSpans(spans, match.index, end) };
  });
}

function getReadableParagraphs(content: BlockContent): RichText {
  if (content.kind === 'text') {
    return parseRichText(content.html);
  }
  const drawingLines = content.kind === 'drawing' ? content.plain.split('\n') : [];
  return [content.caption ?? '', ...drawingLines].map((text) => ({
    type: 'body',
    spans: [{ text, isBold: false, isItalic: false }],
  }));
}
