import { useImperativeHandle, useRef } from 'react';
import { TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import type { RichTextEditorProps } from '../../src/adapters/NotesAdapters';
import type { PellAction } from '../../src/utils/richText/pellPage';

const PELL_CHANGE_DEBOUNCE_MS = 50;

/** Changing the field's text replaces the editor's HTML. Actions are appended to `actions`. */
export function createFakeRichTextEditor(actions: PellAction[]) {
  return function FakeRichTextEditor({
    ref,
    initialHtml,
    label,
    onInput,
    onChange,
  }: RichTextEditorProps) {
    const html = useRef(initialHtml);
    const scheduleChange = useDebouncedCallback(onChange, PELL_CHANGE_DEBOUNCE_MS);

    useImperativeHandle(ref, () => ({
      runAction: (action) => actions.push(action),
      readHtml: async () => html.current,
      blur: () => {},
    }));

    return (
      <TextInput
        testID="note-editor"
        aria-label={label}
        defaultValue={initialHtml}
        onChangeText={(text) => {
          html.current = text;
          onInput();
          scheduleChange(text);
        }}
      />
    );
  };
}
