import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView } from '../../components/ErrorView';
import { NoteEditor } from '../../components/notes/NoteEditor';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { AccentProvider } from '../../context/AppThemeContext';
import { useGetEditableBlockQuery } from '../../store/endpoints/blocks';
import { useGetClassQuery } from '../../store/endpoints/classEntries';
import type { RootScreenProps } from '../../types/routes';

export function TextEditorScreen({ route: { params } }: RootScreenProps<'TextEditor'>): ReactNode {
  const { t } = useTranslation();
  const { data: editable, error, refetch } = useGetEditableBlockQuery(params.blockId);
  const folderColor = useGetClassQuery(params.target.classId).data?.folder.color;

  if (!editable) {
    return (
      <Screen header={<ScreenHeader title={t('notes.editor.title')} />}>
        {error ? <ErrorView error={error} onRetry={refetch} /> : <SkeletonRows />}
      </Screen>
    );
  }
  return (
    <AccentProvider color={params.target.section === 'teacher' ? 'purple' : folderColor}>
      <NoteEditor params={params} editable={editable} />
    </AccentProvider>
  );
}
