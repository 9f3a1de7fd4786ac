import { Asset } from 'expo-asset';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createHTML } from 'react-native-pell-rich-editor/src/editor';

import type { RichTextEditorProps } from '../../src/adapters/NotesAdapters';
import { FONT_ASSETS } from '../../src/config/fonts';
import { createFontFaceCss } from '../../src/utils/richText/editorStyle';
import {
  createPageScript,
  getActiveFormats,
  PELL_OPTIONS,
} from '../../src/utils/richText/pellPage';

type PellMessage =
  | { type: 'ON_INPUT' }
  | { type: 'CONTENT_CHANGE' | 'CONTENT_HTML_RESPONSE'; data: string }
  | { type: 'SELECTION_CHANGE'; data: unknown[] };

/** Runs pell's own page in an iframe. Outside a WebView, that page posts to `window.parent`. */
export function PreviewRichTextEditor({
  ref,
  initialHtml,
  label,
  placeholder,
  editorStyle,
  onInput,
  onChange,
  onFormatsChange,
}: RichTextEditorProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const resolveHtml = useRef<(html: string) => void>(null);
  const [fontFaceCss, setFontFaceCss] = useState<string | null>(null);

  function sendAction(type: string, name: string, data?: string): void {
    frameRef.current?.contentWindow?.postMessage(JSON.stringify({ type, name, data }), '/');
  }

  useImperativeHandle(ref, () => ({
    runAction: (action) => sendAction(action, 'result'),
    readHtml: () =>
      new Promise((resolve) => {
        resolveHtml.current = resolve;
        sendAction('content', 'postHtml');
      }),
    blur: () => sendAction('content', 'blur'),
  }));

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source !== frameRef.current?.contentWindow) return;
    const message: PellMessage = JSON.parse(event.data);
    if (message.type === 'ON_INPUT') onInput();
    if (message.type === 'CONTENT_CHANGE') onChange(message.data);
    if (message.type === 'CONTENT_HTML_RESPONSE') resolveHtml.current?.(message.data);
    if (message.type === 'SELECTION_CHANGE') onFormatsChange(getActiveFormats(message.data));
  });

  useEffect(() => {
    createFontFaceCss(async (name) => Asset.fromModule(FONT_ASSETS[name]).uri).then(setFontFaceCss);

    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('message', (event) => handleMessage(event), options);
    // On a phone, pressing a toolbar button does not take the focus from the WebView.
    window.addEventListener('mousedown', (event) => event.preventDefault(), options);
    return () => controller.abort();
  }, []);

  function handleLoad(): void {
    sendAction('content', 'setHtml', initialHtml);
    sendAction('content', 'setPlaceholder', placeholder);
    sendAction('content', 'command', createPageScript(label));
    sendAction('content', 'focus');
  }

  return (
    fontFaceCss !== null && (
      <iframe
        ref={frameRef}
        title={label}
        data-testid="note-editor"
        srcDoc={createHTML({
          ...PELL_OPTIONS,
          ...editorStyle,
          initialCSSText: fontFaceCss,
          inputListener: true,
        })}
        onLoad={handleLoad}
        style={{ flex: '1 1 0', minHeight: 0, width: '100%', border: 0 }}
      />
    )
  );
}
