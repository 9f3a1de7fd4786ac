import { act, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { NativeRichTextEditor } from '../../adapters/native/NativeRichTextEditor';
import type { RichTextEditorHandle } from '../../adapters/NotesAdapters';

// Pell itself is real. Only the WebView beneath it is replaced.
const mockPostMessage = jest.fn();
const mockReadBase64 = jest.fn(async () => 'Rk9OVA==');

jest.mock('react-native-webview', () => {
  const { Component, createElement } = jest.requireActual('react');
  class WebView extends Component {
    postMessage = mockPostMessage;
    render() {
      return createElement('WebView', { ...this.props, testID: 'web-view' });
    }
  }
  return { WebView };
});
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ base64: mockReadBase64 })) }));

async function renderEditor() {
  const ref = createRef<RichTextEditorHandle>();
  const callbacks = {
    onInput: jest.fn(),
    onChange: jest.fn(),
    onFormatsChange: jest.fn(),
    onProcessGone: jest.fn(),
  };
  await renderAsync(
    <NativeRichTextEditor
      ref={ref}
      initialHtml="<div>Hello</div>"
      label="Note text"
      placeholder="Type here"
      editorStyle={{
        backgroundColor: 'white',
        color: 'black',
        caretColor: 'blue',
        placeholderColor: 'gray',
        cssText: '#content { font-size: 36px; }',
      }}
      {...callbacks}
    />,
  );
  const { props: webViewProps } = await screen.findByTestId('web-view');
  act(() => webViewProps.onLoad());

  function postFromPage(type: string, data: unknown) {
    act(() => webViewProps.onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } }));
  }
  return { ...callbacks, editor: ref.current!, webViewProps, postFromPage };
}

function listMessagesToPage() {
  return mockPostMessage.mock.calls.map(([message]) => JSON.parse(message));
}

it('embeds the font and styles, and turns off the system text zoom', async () => {
  const { webViewProps } = await renderEditor();

  expect(webViewProps.source.html).toContain('url("data:font/ttf;base64,Rk9OVA==")');
  expect(webViewProps.source.html).toContain('#content { font-size: 36px; }');
  expect(webViewProps.textZoom).toBe(100);
});

it('turns on autocorrect and capitalization', async () => {
  const { webViewProps } = await renderEditor();

  expect(webViewProps.source.html).toContain('content.autocorrect = true');
  expect(webViewProps.source.html).toContain("content.autocapitalize = 'sentences'");
});

it('opens without the font when it cannot be read', async () => {
  mockReadBase64.mockRejectedValueOnce(new Error('ENOSPC'));

  const { webViewProps } = await renderEditor();

  expect(webViewProps.source.html).not.toContain('@font-face');
});

it('loads the content, labels the field and focuses it', async () => {
  await renderEditor();

  expect(listMessagesToPage()).toEqual(
    expect.arrayContaining([
      { type: 'content', name: 'setHtml', data: '<div>Hello</div>' },
      { type: 'content', name: 'command', data: expect.stringContaining('"Note text"') },
      { type: 'content', name: 'focus' },
    ]),
  );
});

it('reports input, changes and active formats', async () => {
  const { postFromPage, onInput, onChange, onFormatsChange } = await renderEditor();

  postFromPage('ON_INPUT', { inputType: 'insertText', data: '!' });
  postFromPage('CONTENT_CHANGE', '<div>Hello!</div>');
  postFromPage('SELECTION_CHANGE', ['italic', 'justifyLeft', 'orderedList']);

  expect(onInput).toHaveBeenCalledTimes(1);
  expect(onChange).toHaveBeenCalledWith('<div>Hello!</div>');
  expect(onFormatsChange).toHaveBeenCalledWith(['italic', 'numberedList']);
});

it('sends an action to the page', async () => {
  const { editor } = await renderEditor();

  editor.runAction('undo');

  expect(listMessagesToPage().at(-1)).toEqual({ type: 'undo', name: 'result' });
});

it('reads the current HTML from the page', async () => {
  const { editor, postFromPage } = await renderEditor();

  const html = editor.readHtml();
  postFromPage('CONTENT_HTML_RESPONSE', '<div>Latest</div>');

  expect(await html).toBe('<div>Latest</div>');
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s',
  async (eventName) => {
    const { webViewProps, onProcessGone } = await renderEditor();

    webViewProps[eventName]();

    expect(onProcessGone).toHaveBeenCalledTimes(1);
  },
);
