import { splitGraphemes } from 'unicode-segmenter/grapheme';

/**
 * Returns the length of the longest prefix of `text` that fits `maxLength`. It ends between words,
 * or between characters when the first word does not fit.
 */
export function findBreakOffset(text: string, maxLength: number): number {
  if (text.length <= maxLength) {
    return text.length;
  }
  const spaceOffset = text.lastIndexOf(' ', maxLength);
  if (spaceOffset > 0) {
    return spaceOffset;
  }
  // The two extra code units complete a surrogate pair, so that the last cluster overflows.
  let offset = 0;
  for (const character of splitGraphemes(text.slice(0, maxLength + 2))) {
    if (offset + character.length > maxLength) {
      break;
    }
    offset += character.length;
  }
  return offset > 0 ? offset : maxLength;
}
