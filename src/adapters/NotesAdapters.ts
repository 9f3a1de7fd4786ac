import type { ComponentType, Ref } from 'react';

import type { Language } from '../types/records';
import type { TextFormat } from '../types/richText';
import type { EditorStyle } from '../utils/richText/editorStyle';
import type { PellAction } from '../utils/richText/pellPage';

export type RichTextEditorHandle = {
  runAction: (action: PellAction) => void;
  /** Rejects when the editor's page does not answer. */
  readHtml: () => Promise<string>;
  blur: () => void;
};

/** The editor takes focus when it loads. Only the callbacks may change while it is mounted. */
export type RichTextEditorProps = {
  ref: Ref<RichTextEditorHandle>;
  /** Must be sanitized, because it is assigned to `innerHTML`. */
  initialHtml: string;
  label: string;
  placeholder: string;
  editorStyle: EditorStyle;
  /** Called at once for each edit. */
  onInput: () => void;
  /** Called with unsanitized HTML, after 50 ms without an edit. */
  onChange: (html: string) => void;
  onFormatsChange: (activeFormats: TextFormat[]) => void;
  /** Called when the system ends the WebView's process. The editor must then be remounted. */
  onProcessGone: () => void;
};

export type Utterance = {
  text: string;
  language: Language;
  /** From 0.5 to 2. */
  rate: number;
  /** Reports the UTF-16 offset of each word. Some engines never call it. */
  onWord: (offset: number) => void;
  onDone: () => void;
  onError: () => void;
};

export type SpeechEngine = {
  /** Returns the BCP 47 tag of each voice, and none when the device has no engine. */
  listVoiceLanguages: () => Promise<string[]>;
  speak: (utterance: Utterance) => void;
  /** The stopped utterance may still call its callbacks. */
  stop: () => void;
};

export type NotesAdapters = {
  RichTextEditor: ComponentType<RichTextEditorProps>;
  speech: SpeechEngine;
};
