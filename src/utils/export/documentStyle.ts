import { PAGE_MARGIN_PT } from '../../config/export';
import { getPalette } from '../../config/palettes';
import { FONT_FAMILIES } from '../../config/typography';
import type { FolderColor } from '../../types/records';

export const PAGE_MARGIN_CSS = `@page { margin: ${PAGE_MARGIN_PT}pt; }`;

const FONT_FACES = [
  { assetName: FONT_FAMILIES.regular, weight: 400 },
  { assetName: FONT_FAMILIES.bold, weight: 700 },
] as const;

/** With `swap`, a page that prints before its font is ready still has visible text. */
export async function createPrintFontCss(
  loadFontUrl: (assetName: (typeof FONT_FACES)[number]['assetName']) => Promise<string>,
): Promise<string> {
  const rules = FONT_FACES.map(
    async ({ assetName, weight }) =>
      `@font-face { font-family: Lexend; font-weight: ${weight}; font-display: swap;
        src: url("${await loadFontUrl(assetName)}"); }`,
  );
  return (await Promise.all(rules)).join('\n');
}

/**
 * Marks are borders, since a printer may drop backgrounds. A grid row is one line of inline blocks,
 * since WebKit splits table rows across pages and never splits a line.
 */
export function createDocumentCss(folderColor: FolderColor, isLargePrint: boolean): string {
  const { colors, folderColors } = getPalette('light', false);
  const { accent } = folderColors[folderColor];
  const teacherAccent = folderColors.purple.accent;

  return `
    * { box-sizing: border-box; }
    html { -webkit-text-size-adjust: none; }
    body { margin: 0; color: ${colors.text}; font-family: Lexend, sans-serif;
      font-size: ${isLargePrint ? 24 : 15}px; line-height: 1.5; overflow-wrap: anywhere; }
    h1, h2, p, ul, ol { margin: 0; }
    header { padding-bottom: 0.6em; border-bottom: 3px solid ${accent}; }
    section + header { break-before: page; }
    header h1 { font-size: 1.6em; line-height: 1.25; }
    .folder { color: ${accent}; font-weight: 700; }
    .detail { color: ${colors.textSecondary}; break-after: avoid; }
    section { padding-top: 1em; }
    .unbroken, .row { break-inside: avoid; }
    .section-name { padding: 0.3em 0 0.4em; color: ${accent}; font-size: 1.25em;
      break-after: avoid; }
    .note { white-space: pre-wrap; }
    .note h2 { font-size: 1.1em; break-after: avoid; }
    .note ul { padding-left: 1.25em; }
    .note ol { padding-left: 2em; }
    .caption { padding-top: 0.4em; white-space: pre-wrap; }
    img { display: block; max-width: 100%; border: 1px solid ${colors.border}; }
    .placeholder { padding: 0.6em 0.9em; border: 1px solid ${colors.outline}; border-radius: 8px; }
    .feedback { padding-left: 12px; border-left: 4px solid ${teacherAccent}; }
    .feedback-label { padding-bottom: 0.3em; color: ${teacherAccent}; font-weight: 700;
      break-after: avoid; }
    .grid + .detail { padding-top: 1em; }
    .grid > * { font-size: 0; line-height: 0; white-space: nowrap; }
    .cell { position: relative; display: inline-block; width: var(--cell); height: var(--cell);
      vertical-align: top; text-align: center; white-space: pre;
      border: solid ${colors.gridLine}; border-width: 1px 1px 1px 0;
      font-size: calc(var(--cell) * var(--scale, 0.6)); line-height: var(--cell); }
    .row + .row { margin-top: -1px; }
    .cell:first-child { border-left-width: 1px; }
    .cell.carried { line-height: calc(var(--cell) * 1.28); }
    .cell > * { position: absolute; z-index: 1; }
    .carry { top: 0; right: 0; left: 0; color: ${colors.danger}; font-weight: 700;
      font-size: calc(var(--cell) * 0.32); line-height: 1.15; }
    .blank .carry { font-size: calc(var(--cell) * 0.42); }
    .strike { top: 54%; right: 4%; left: 4%; border-top: 2px solid ${colors.danger};
      transform: rotate(-45deg); }
    .bottom-line { right: -1px; bottom: -1px; left: -1px; border-bottom: 3px solid ${colors.text}; }
    .left-line { top: -1px; bottom: -1px; left: -1px; border-left: 3px solid ${colors.text}; }`;
}
