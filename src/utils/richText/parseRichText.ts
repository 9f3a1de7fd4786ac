import { Parser } from 'htmlparser2';

import type { Paragraph, ParagraphType, RichText } from '../../types/richText';

/** The formatting that an element passes to its descendants. */
type Scope = {
  paragraphType: ParagraphType;
  listItemType: 'bulletItem' | 'numberedItem';
  isBold: boolean;
  isItalic: boolean;
  isHidden: boolean;
};

const ROOT_SCOPE: Scope = {
  paragraphType: 'body',
  listItemType: 'bulletItem',
  isBold: false,
  isItalic: false,
  isHidden: false,
};

const HEADING_TAG = /^h[1-6]$/;
const BLOCK_TAG = /^(div|p|h[1-6]|ul|ol|li|blockquote|pre|tr|dt|dd|hr|section|article)$/;
const HIDDEN_TAG = /^(script|style|head|title|template|noscript|iframe|object|svg|select)$/;

const LINE_BREAK = /\r\n?|[\n\u2028\u2029]/;
const SOURCE_INDENTATION = /^\s*\n\s*$/;
// With the `u` flag, the surrogate range matches only unpaired halves. PostgreSQL rejects those
// and NUL, so a note that contained one could not be backed up.
const UNSTORABLE_CHARACTERS = /[\0-\x08\v\f\x0e-\x1f\x7f\ud800-\udfff]/gu;

/** Parses any HTML. Everything but text, headings, lists, bold and italics is dropped. */
export function parseRichText(html: string): RichText {
  const paragraphs: RichText = [];
  const parentScopes: Scope[] = [];
  let scope = ROOT_SCOPE;
  let openParagraph: Paragraph | null = null;

  function ensureParagraph(): Paragraph {
    if (!openParagraph) {
      openParagraph = { type: scope.paragraphType, spans: [] };
      paragraphs.push(openParagraph);
    }
    return openParagraph;
  }

  function breakLine(): void {
    ensureParagraph();
    openParagraph = null;
  }

  const parser = new Parser({
    onopentag(tagName, attributes) {
      parentScopes.push(scope);
      scope = createScope(scope, tagName, attributes.style ?? '');
      if (tagName === 'br' && !scope.isHidden) {
        breakLine();
      } else if (BLOCK_TAG.test(tagName)) {
        openParagraph = null;
      }
    },
    onclosetag(tagName) {
      scope = parentScopes.pop() ?? ROOT_SCOPE;
      if (BLOCK_TAG.test(tagName)) {
        openParagraph = null;
      }
    },
    ontext(text) {
      if (scope.isHidden || (!openParagraph && SOURCE_INDENTATION.test(text))) {
        return;
      }
      normalizeText(text)
        .split(LINE_BREAK)
        .forEach((line, lineIndex) => {
          if (lineIndex > 0) {
            breakLine();
          }
          if (line !== '') {
            appendText(ensureParagraph(), line, scope);
          }
        });
    },
  });
  parser.end(html);

  return paragraphs;
}

function createScope(parent: Scope, tagName: string, style: string): Scope {
  const scope = { ...parent };
  if (tagName === 'b' || tagName === 'strong') {
    scope.isBold = true;
  } else if (tagName === 'i' || tagName === 'em') {
    scope.isItalic = true;
  } else if (tagName === 'ul' || tagName === 'ol') {
    scope.listItemType = tagName === 'ol' ? 'numberedItem' : 'bulletItem';
  } else if (tagName === 'li') {
    scope.paragraphType = parent.listItemType;
  } else if (HEADING_TAG.test(tagName)) {
    scope.paragraphType = 'heading';
  } else if (HIDDEN_TAG.test(tagName)) {
    scope.isHidden = true;
  }

  // WebKit and Blink write inline styles when they merge or split formatted lines.
  const fontWeight = /font-weight:\s*(\w+)/.exec(style)?.[1];
  if (fontWeight) {
    scope.isBold = fontWeight.startsWith('bold') || Number(fontWeight) >= 600;
  }
  const fontStyle = /font-style:\s*(\w+)/.exec(style)?.[1];
  if (fontStyle) {
    scope.isItalic = fontStyle === 'italic';
  }
  return scope;
}

function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').replaceAll('\u00a0', ' ');
}

function appendText({ spans }: Paragraph, text: string, { isBold, isItalic }: Scope): void {
  const lastSpan = spans.at(-1);
  if (lastSpan?.isBold === isBold && lastSpan.isItalic === isItalic) {
    lastSpan.text += text;
  } else {
    spans.push({ text, isBold, isItalic });
  }
}
