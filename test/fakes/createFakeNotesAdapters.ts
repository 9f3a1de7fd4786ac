import type { PellAction } from '../../src/utils/richText/pellPage';
import { createFakeRichTextEditor } from './FakeRichTextEditor';
import { FakeSpeech } from './FakeSpeech';

export function createFakeNotesAdapters() {
  const editorActions: PellAction[] = [];
  return {
    editorActions,
    RichTextEditor: createFakeRichTextEditor(editorActions),
    speech: new FakeSpeech(),
  };
}
