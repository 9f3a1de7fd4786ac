import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditableBlockLoader } from '../../components/blocks/EditableBlockLoader';
import { NoteEditor } from '../../components/notes/NoteEditor';
import type { RootScreenProps } from '../../types/routes';

export function TextEditorScreen({ route: { params } }: RootScreenProps<'TextEditor'>): ReactNode {
  const { t } = useTranslation();
  return (
    <EditableBlockLoader
      params={params}
      title={t('notes.editor.title')}
      renderEditor={(editable) => <NoteEditor params={params} editable={editable} />}
    />
  );
}
