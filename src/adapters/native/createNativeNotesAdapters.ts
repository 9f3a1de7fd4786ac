import type { NotesAdapters } from '../NotesAdapters';
import { NativeRichTextEditor } from './NativeRichTextEditor';
import { nativeSpeech } from './nativeSpeech';

export function createNativeNotesAdapters(): NotesAdapters {
  return { RichTextEditor: NativeRichTextEditor, speech: nativeSpeech };
}
