import type { TextContent } from '../../types/blockContent';
import { getSpansText, isBlankParagraph } from './paragraphs';
import { parseRichText } from './parseRichText';
import { serializeRichText } from './serializeRichText';

/** Sanitizes `html` and drops its trailing blank lines. A blank note has empty `html` and `plain`. */
export function createTextContent(html: string): TextContent {
  const allParagraphs = parseRichText(html);
  const lastIndex = allParagraphs.findLastIndex((paragraph) => !isBlankParagraph(paragraph));
  const paragraphs = allParagraphs.slice(0, lastIndex + 1);

  return {
    kind: 'text',
    html: serializeRichText(paragraphs),
    plain: paragraphs.map(({ spans }) => getSpansText(spans)).join('\n'),
  };
}
