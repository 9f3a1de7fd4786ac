import { escapeText } from 'entities/escape';

import type { Paragraph, ParagraphType, RichText, TextSpan } from '../../types/richText';

const PARAGRAPH_TAGS: Record<ParagraphType, string> = {
  body: 'div',
  heading: 'h2',
  bulletItem: 'li',
  numberedItem: 'li',
};

const LIST_TAGS: Partial<Record<ParagraphType, string>> = { bulletItem: 'ul', numberedItem: 'ol' };

/**
 * Returns HTML with only `div`, `h2`, `ul`, `ol`, `li`, `b`, `i` and `br`, and no attributes.
 * Display it with `white-space: pre-wrap`, because runs of spaces are kept as typed.
 */
export function serializeRichText(paragraphs: RichText): string {
  return paragraphs
    .map((paragraph, index) => {
      const listTag = LIST_TAGS[paragraph.type];
      const opensList = listTag && paragraphs[index - 1]?.type !== paragraph.type;
      const closesList = listTag && paragraphs[index + 1]?.type !== paragraph.type;
      return [
        opensList ? `<${listTag}>` : '',
        serializeParagraph(paragraph),
        closesList ? `</${listTag}>` : '',
      ].join('');
    })
    .join('');
}

function serializeParagraph({ type, spans }: Paragraph): string {
  const tag = PARAGRAPH_TAGS[type];
  return `<${tag}>${spans.map(serializeSpan).join('') || '<br>'}</${tag}>`;
}

function serializeSpan({ text, isBold, isItalic }: TextSpan): string {
  const html = isItalic ? `<i>${escapeText(text)}</i>` : escapeText(text);
  return isBold ? `<b>${html}</b>` : html;
}
