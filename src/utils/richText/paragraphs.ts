import type { Paragraph, RichText, TextSpan } from '../../types/richText';

export function getSpansText(spans: TextSpan[]): string {
  return spans.map(({ text }) => text).join('');
}

export function isBlankParagraph({ spans }: Paragraph): boolean {
  return spans.every(({ text }) => text.trim() === '');
}

/** Returns the spans that cover the UTF-16 offsets from `start` up to `end`. */
export function sliceSpans(spans: TextSpan[], start: number, end: number): TextSpan[] {
  const slicedSpans: TextSpan[] = [];
  let spanStart = 0;
  for (const span of spans) {
    if (spanStart >= end) {
      break;
    }
    if (spanStart + span.text.length > start) {
      const text = span.text.slice(Math.max(start - spanStart, 0), end - spanStart);
      slicedSpans.push({ ...span, text });
    }
    spanStart += span.text.length;
  }
  return slicedSpans;
}

/** Returns the bullet or number of each paragraph, or null where it is not a list item. */
export function getListMarkers(paragraphs: RichText): (string | null)[] {
  let itemNumber = 0;
  return paragraphs.map(({ type }) => {
    itemNumber = type === 'numberedItem' ? itemNumber + 1 : 0;
    if (type === 'numberedItem') {
      return `${itemNumber}.`;
    }
    return type === 'bulletItem' ? '•' : null;
  });
}
