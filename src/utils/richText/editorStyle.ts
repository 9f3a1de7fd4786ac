import type { Theme } from '../../config/theme';
import { spacing } from '../../config/tokens';
import { FONT_FAMILIES, getTextMetrics, type TextMetrics } from '../../config/typography';

/** The shape of pell's `editorStyle`. */
export type EditorStyle = {
  backgroundColor: string;
  color: string;
  caretColor: string;
  placeholderColor: string;
  cssText: string;
};

// Headings have a family of their own at normal weight, so that pell does not report them as bold.
const EDITOR_FONT_FACES = [
  { assetName: FONT_FAMILIES.regular, family: FONT_FAMILIES.regular, weight: 400 },
  { assetName: FONT_FAMILIES.bold, family: FONT_FAMILIES.regular, weight: 700 },
  { assetName: FONT_FAMILIES.semibold, family: FONT_FAMILIES.semibold, weight: 400 },
] as const;

type EditorFontName = (typeof EDITOR_FONT_FACES)[number]['assetName'];

/** A WebView cannot use the fonts that the app has loaded, so its page declares them again. */
export async function createFontFaceCss(
  loadFontUrl: (assetName: EditorFontName) => Promise<string>,
): Promise<string> {
  const rules = EDITOR_FONT_FACES.map(async ({ assetName, family, weight }) => {
    const url = await loadFontUrl(assetName);
    return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url("${url}"); }`;
  });
  return (await Promise.all(rules)).join('\n');
}

export function createEditorStyle(theme: Theme): EditorStyle {
  const { colors, colorScheme } = theme;
  return {
    backgroundColor: colors.surface,
    color: colors.text,
    caretColor: colors.primary,
    placeholderColor: colors.textSecondary,
    // Browsers copy inline font styles when two lines merge. The last rule overrides them.
    cssText: `
      html { color-scheme: ${colorScheme}; -webkit-text-size-adjust: none; }
      #content { padding: ${spacing.lg}px; white-space: pre-wrap; overflow-wrap: anywhere; }
      #content, #content li { ${getFontCss(getTextMetrics(theme, 'note'))} }
      #content h2 { ${getFontCss(getTextMetrics(theme, 'noteHeading'))} font-weight: 400; }
      #content :is(p, h2, ul, ol) { margin: 0; }
      #content h2 { padding: 2px 0; }
      #content ul { padding-left: 1.25em; }
      #content ol { padding-left: 1.9em; }
      #content :is(span, font, b, i) {
        font-family: inherit !important; font-size: inherit !important;
        line-height: inherit !important; letter-spacing: inherit !important;
        color: inherit !important; background: none !important;
      }`,
  };
}

function getFontCss({ fontFamily, fontSize, lineHeight, letterSpacing }: TextMetrics): string {
  return `font-family: ${fontFamily}, sans-serif; font-size: ${fontSize}px;
    line-height: ${lineHeight}px; letter-spacing: ${letterSpacing}px;`;
}
