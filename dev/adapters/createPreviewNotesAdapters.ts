import type { NotesAdapters } from '../../src/adapters/NotesAdapters';
import { PreviewRichTextEditor } from './PreviewRichTextEditor';
import { previewSpeech } from './previewSpeech';

export function createPreviewNotesAdapters(): NotesAdapters {
  return { RichTextEditor: PreviewRichTextEditor, speech: previewSpeech };
}
