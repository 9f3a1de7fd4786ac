import { TEXT_FORMATS, type TextFormat } from '../../types/richText';

export const PELL_OPTIONS = {
  // The page scrolls itself. Otherwise the WebView would grow as tall as the note.
  useContainer: false,
  pasteAsPlainText: true,
  autoCorrect: true,
  autoCapitalize: 'sentences',
} as const;

// Pell's paste lays the page out once for each line, which takes over 30 s for 2,000 lines. Longer
// pastes are inserted in one step, as escaped paragraphs.
const MAX_PELL_PASTE_LINE_COUNT = 50;

const FORMAT_ACTIONS = {
  bold: 'bold',
  italic: 'italic',
  heading: 'heading2',
  bulletList: 'unorderedList',
  numberedList: 'orderedList',
} as const;

export type PellAction = (typeof FORMAT_ACTIONS)[TextFormat] | 'paragraph' | 'undo' | 'redo';

/** Converts the items of pell's selection message. */
export function getActiveFormats(items: unknown[]): TextFormat[] {
  return TEXT_FORMATS.filter((format) => items.includes(FORMAT_ACTIONS[format]));
}

/** Returns the actions that toggle `format`. A line is never both a heading and a list item. */
export function getToggleActions(format: TextFormat, activeFormats: TextFormat[]): PellAction[] {
  const isHeading = activeFormats.includes('heading');
  if (format === 'heading') {
    const activeListActions = activeFormats
      .filter(isListFormat)
      .map((listFormat) => FORMAT_ACTIONS[listFormat]);
    return isHeading ? ['paragraph'] : [...activeListActions, FORMAT_ACTIONS.heading];
  }
  return isListFormat(format) && isHeading
    ? ['paragraph', FORMAT_ACTIONS[format]]
    : [FORMAT_ACTIONS[format]];
}

function isListFormat(format: TextFormat): boolean {
  return format === 'bulletList' || format === 'numberedList';
}

/** Returns the script to pass to pell's `command` once its page has loaded. */
export function createPageScript(label: string): string {
  return `
    const content = document.getElementById('content');
    content.setAttribute('role', 'textbox');
    content.setAttribute('aria-multiline', 'true');
    content.setAttribute('aria-label', ${JSON.stringify(label)});

    document.addEventListener('paste', (event) => {
      const lines = event.clipboardData.getData('text/plain').split(/\\r?\\n/);
      if (lines.length <= ${MAX_PELL_PASTE_LINE_COUNT}) return;
      event.preventDefault();
      event.stopPropagation();
      const container = document.createElement('div');
      for (const line of lines) {
        container.appendChild(document.createElement('div')).append(line || document.createElement('br'));
      }
      document.execCommand('insertHTML', false, container.innerHTML);
    }, { capture: true });

    // pasteAsPlainText does not cover drops, which can carry images and links.
    content.addEventListener('drop', (event) => event.preventDefault());

    // The system's edit menu offers underline, which a note cannot store.
    content.addEventListener('beforeinput', (event) => {
      if (event.inputType === 'formatUnderline') event.preventDefault();
    });

    // Pell records the selection only after a touch or a key, and restores it before each action.
    // Selection handles and the space bar trackpad produce neither.
    document.addEventListener('selectionchange', () => {
      content.dispatchEvent(new Event('touchcancel'));
    });

    // The keyboard shrinks the page, which can leave the caret below its edge.
    window.addEventListener('resize', () => {
      const selection = getSelection();
      if (selection.rangeCount === 0) return;
      const range = selection.getRangeAt(0);
      const lastRect = [...range.getClientRects()].pop();
      const node = range.endContainer;
      const element = node === content ? content.lastElementChild : node;
      const rect = lastRect || element?.getBoundingClientRect?.();
      if (rect) content.scrollTop += Math.max(0, rect.bottom + 16 - innerHeight);
    });
  `;
}
