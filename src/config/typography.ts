import type { TextStyle } from 'react-native';

import type { Theme } from './theme';

/** Each weight is its own family, because Android picks a system font for any other `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semibold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

type TextVariantDefinition = {
  fontSize: number;
  lineHeightRatio: number;
  weight: FontWeight;
  /** The share of an enlargement that applies. Large styles grow less, so that words still fit. */
  growthRatio: number;
};

const TEXT_VARIANTS = {
  display: { fontSize: 30, lineHeightRatio: 1.25, weight: 'bold', growthRatio: 0.35 },
  title: { fontSize: 24, lineHeightRatio: 1.3, weight: 'bold', growthRatio: 0.55 },
  heading: { fontSize: 20, lineHeightRatio: 1.3, weight: 'semibold', growthRatio: 0.75 },
  noteHeading: { fontSize: 20, lineHeightRatio: 1.35, weight: 'semibold', growthRatio: 1 },
  note: { fontSize: 18, lineHeightRatio: 1.5, weight: 'regular', growthRatio: 1 },
  rowTitle: { fontSize: 17, lineHeightRatio: 1.3, weight: 'medium', growthRatio: 1 },
  body: { fontSize: 16, lineHeightRatio: 1.4, weight: 'regular', growthRatio: 1 },
  caption: { fontSize: 14, lineHeightRatio: 1.35, weight: 'regular', growthRatio: 1 },
  label: { fontSize: 12, lineHeightRatio: 1.35, weight: 'medium', growthRatio: 1 },
} satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export type TextMetrics = {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
};

const WIDE_LINE_HEIGHT_INCREMENT = 0.3;
const WIDE_LETTER_SPACING_EM = 0.06;

export function getDefaultWeight(variant: TextVariant): FontWeight {
  return TEXT_VARIANTS[variant].weight;
}

export function getTextMetrics(
  { fontScale, hasWideSpacing }: Pick<Theme, 'fontScale' | 'hasWideSpacing'>,
  variant: TextVariant,
  weight: FontWeight = getDefaultWeight(variant),
): TextMetrics {
  const { fontSize: baseFontSize, lineHeightRatio, growthRatio } = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, 1 + (fontScale - 1) * growthRatio);
  const fontSize = Math.round(baseFontSize * scale * 10) / 10;
  const lineHeightIncrement = hasWideSpacing ? WIDE_LINE_HEIGHT_INCREMENT : 0;

  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight: Math.round(fontSize * (lineHeightRatio + lineHeightIncrement)),
    letterSpacing: hasWideSpacing ? fontSize * WIDE_LETTER_SPACING_EM : 0,
  };
}

// Lexend has no italic face and iOS does not synthesize one, so italics use the system font.
export function getItalicStyle(weight: FontWeight): TextStyle {
  const isBold = weight === 'semibold' || weight === 'bold';
  return { fontFamily: 'System', fontStyle: 'italic', fontWeight: isBold ? '700' : '400' };
}

const AVERAGE_GLYPH_WIDTH_EM = 0.59;

/** Approximates the width of one line of Lexend, to choose a layout before it is measured. */
export function estimateTextWidth(text: string, { fontSize, letterSpacing }: TextMetrics): number {
  return text.length * (fontSize * AVERAGE_GLYPH_WIDTH_EM + letterSpacing);
}
