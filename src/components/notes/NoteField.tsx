import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RichTextEditorProps } from '../../adapters/NotesAdapters';
import { useAdapters } from '../../context/AdaptersContext';
import { useAppTheme } from '../../context/AppThemeContext';
import { createTextContent } from '../../utils/richText/createTextContent';
import { createEditorStyle } from '../../utils/richText/editorStyle';

type NoteFieldProps = Pick<
  RichTextEditorProps,
  'ref' | 'onInput' | 'onChange' | 'onFormatsChange'
> & {
  /** Returns the latest content. It is read each time the editor's page loads. */
  getHtml: () => string;
};

/** The editable text. Its page reloads when the theme changes or the system ends its process. */
export function NoteField(props: NoteFieldProps): ReactNode {
  const theme = useAppTheme();
  const editorStyle = useMemo(() => createEditorStyle(theme), [theme]);
  const [reloadCount, setReloadCount] = useState(0);

  return (
    <EditorPage
      {...props}
      key={`${reloadCount} ${JSON.stringify(editorStyle)}`}
      editorStyle={editorStyle}
      onProcessGone={() => setReloadCount((count) => count + 1)}
    />
  );
}

function EditorPage({
  getHtml,
  ...editorProps
}: NoteFieldProps & Pick<RichTextEditorProps, 'editorStyle' | 'onProcessGone'>): ReactNode {
  const { t } = useTranslation();
  const { RichTextEditor } = useAdapters();
  const [initialHtml] = useState(() => createTextContent(getHtml()).html);

  return (
    <RichTextEditor
      {...editorProps}
      initialHtml={initialHtml}
      label={t('notes.editor.label')}
      placeholder={t('notes.editor.placeholder')}
    />
  );
}
