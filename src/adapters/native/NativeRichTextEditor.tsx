import { useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactNode } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';

import { reportError } from '../../lib/sentry';
import { createFontFaceCss } from '../../utils/richText/editorStyle';
import { createPageScript, getActiveFormats, PELL_OPTIONS } from '../../utils/richText/pellPage';
import type { RichTextEditorProps } from '../NotesAdapters';
import { loadFontDataUrl } from './loadFontDataUrl';

export function NativeRichTextEditor(props: RichTextEditorProps): ReactNode {
  const [fontFaceCss, setFontFaceCss] = useState<string | null>(null);

  useEffect(() => {
    createFontFaceCss(loadFontDataUrl).then(setFontFaceCss, (error: unknown) => {
      // Android copies the font to the cache, which fails on a full disk. Editing must still work.
      reportError(error);
      setFontFaceCss('');
    });
  }, []);

  // Pell builds its page once, in its constructor.
  return fontFaceCss === null ? null : <PellEditor {...props} fontFaceCss={fontFaceCss} />;
}

function PellEditor({
  ref,
  initialHtml,
  label,
  placeholder,
  editorStyle,
  fontFaceCss,
  onInput,
  onChange,
  onFormatsChange,
  onProcessGone,
}: RichTextEditorProps & { fontFaceCss: string }): ReactNode {
  const editorRef = useRef<RichEditor>(null);
  const styleWithFonts = useMemo(
    () => ({ ...editorStyle, initialCSSText: fontFaceCss }),
    [editorStyle, fontFaceCss],
  );

  useImperativeHandle(ref, () => ({
    runAction: (action) => editorRef.current?.sendAction(action, 'result'),
    readHtml: () =>
      editorRef.current?.getContentHtml() ?? Promise.reject(new Error('The editor is unmounted')),
    blur: () => editorRef.current?.blurContentEditor(),
  }));

  function handleInitialized(): void {
    editorRef.current?.command(createPageScript(label));
    editorRef.current?.registerToolbar((items) => onFormatsChange(getActiveFormats(items)));
  }

  return (
    <RichEditor
      {...PELL_OPTIONS}
      ref={editorRef}
      initialContentHTML={initialHtml}
      initialFocus
      placeholder={placeholder}
      editorStyle={styleWithFonts}
      // The font sizes already include the system's scale, which Android would apply again.
      textZoom={100}
      editorInitializedCallback={handleInitialized}
      onInput={onInput}
      onChange={onChange}
      onContentProcessDidTerminate={onProcessGone}
      onRenderProcessGone={onProcessGone}
    />
  );
}
