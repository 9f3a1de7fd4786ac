import { escapeAttribute, escapeText } from 'entities/escape';

import { MAX_FIGURE_HEIGHT_PX } from '../../config/export';
import { i18n } from '../../i18n';
import type { BlockContent, DrawingContent, PhotoContent } from '../../types/blockContent';
import type { ExportOptions } from '../../types/export';
import type { ClassWithFolder } from '../../types/notebook';
import type { Block, Language } from '../../types/records';
import { getCaption } from '../blockContent';
import { createFormatters, formatDuration } from '../formatting';
import { createTextContent } from '../richText/createTextContent';
import { renderGrid } from './renderGrid';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

/** A shorter note moves to the next page as a whole, together with its heading. */
const MAX_UNBROKEN_NOTE_LENGTH = 400;

type DocumentParts = { title: string; language: Language; css: string; body: string };

export function renderDocument({ title, language, css, body }: DocumentParts): string {
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeText(title)}</title><style>${css}</style></head><body>${body}</body></html>`;
}

export function renderClassHeading(
  { folder, classEntry }: ClassWithFolder,
  language: Language,
): string {
  const className = i18n.getFixedT(language)('common.className', { number: classEntry.number });
  const title = [className, classEntry.title].filter(Boolean).join(' · ');
  const date = createFormatters(language).formatLongDate(classEntry.date);
  return `<header><p class="folder">${escapeText(folder.name)}</p><h1>${escapeText(title)}</h1><p class="detail">${date}</p></header>`;
}

type BlockLayout = ExportOptions & {
  /** Null when the block has no image, or its file is not on this phone. */
  imageDataUrl: string | null;
  startsSection: boolean;
};

export function renderBlock(block: Block, layout: BlockLayout): string {
  const { content, section, authorRole } = block;
  const t = i18n.getFixedT(layout.language);
  const caption = getCaption(content);
  const { html, fitsOnePage } = renderContent(content, layout);

  const heading = layout.startsSection
    ? `<h2 class="section-name">${t(`common.sections.${section}`)}</h2>`
    : '';
  const body = caption ? `${html}<p class="caption">${escapeText(caption)}</p>` : html;
  const markedBody = authorRole === 'teacher' ? markFeedback(block, body, layout.language) : body;
  return `<section${fitsOnePage ? ' class="unbroken"' : ''}>${heading}${markedBody}</section>`;
}

function markFeedback(
  { teacherLabel, createdAt }: Block,
  body: string,
  language: Language,
): string {
  const { formatDate, formatTime } = createFormatters(language);
  const labelParts = [
    i18n.getFixedT(language)('export.document.feedback'),
    teacherLabel,
    `${formatDate(createdAt)}, ${formatTime(createdAt)}`,
  ];
  const label = escapeText(labelParts.filter(Boolean).join(' · '));
  return `<div class="feedback"><p class="feedback-label">${label}</p>${body}</div>`;
}

function renderContent(
  content: BlockContent,
  layout: BlockLayout,
): { html: string; fitsOnePage: boolean } {
  const t = i18n.getFixedT(layout.language);
  const kindName = t(`common.blockKinds.${content.kind}`);

  switch (content.kind) {
    case 'text':
      return {
        html: `<div class="note">${createTextContent(content.html).html}</div>`,
        fitsOnePage: content.plain.length <= MAX_UNBROKEN_NOTE_LENGTH,
      };
    case 'grid':
      return renderGrid(content, layout);
    case 'audio':
    case 'video':
      return {
        html: renderPlaceholder(kindName, formatDuration(content.durationSec)),
        fitsOnePage: true,
      };
    case 'photo':
    case 'drawing':
      return {
        html: layout.imageDataUrl
          ? renderImage(content, layout.imageDataUrl, kindName)
          : renderPlaceholder(kindName, t('export.document.missingImage')),
        fitsOnePage: true,
      };
  }
}

function renderPlaceholder(kindName: string, detail: string): string {
  return `<p class="placeholder"><b>${kindName}</b> · ${detail}</p>`;
}

/** Sets the width at which the image is as tall as a page allows. The style caps it at the page's. */
function renderImage(
  content: PhotoContent | DrawingContent,
  dataUrl: string,
  kindName: string,
): string {
  const width = Math.ceil((MAX_FIGURE_HEIGHT_PX * content.width) / content.height);
  const description = (content.kind === 'drawing' && content.plain) || kindName;
  return `<img width="${width}" alt="${escapeAttribute(description)}" src="${dataUrl}">`;
}
