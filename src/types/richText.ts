export type TextSpan = { text: string; isBold: boolean; isItalic: boolean };

export type ParagraphType = 'body' | 'heading' | 'bulletItem' | 'numberedItem';

/** One line of a note. No span contains a line break, and a blank line has no spans. */
export type Paragraph = { type: ParagraphType; spans: TextSpan[] };

/** The document model that stored HTML, plain text, rendering, speech and export derive from. */
export type RichText = Paragraph[];

export const TEXT_FORMATS = ['bold', 'italic', 'heading', 'bulletList', 'numberedList'] as const;
export type TextFormat = (typeof TEXT_FORMATS)[number];
