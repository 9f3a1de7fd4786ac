/** Puts text on one line for a preview. A dot separates lines that end without punctuation. */
export function joinLines(text: string): string {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map((line, index, lines) =>
      index === lines.length - 1 || /[.,:;!?…]$/.test(line) ? line : `${line} ·`,
    )
    .join(' ');
}
