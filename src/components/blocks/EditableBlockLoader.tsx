import type { ReactElement, ReactNode } from 'react';

import { AccentProvider } from '../../context/AppThemeContext';
import { useGetEditableBlockQuery } from '../../store/endpoints/blocks';
import { useGetClassQuery } from '../../store/endpoints/classEntries';
import type { EditableBlock } from '../../types/notebook';
import type { BlockEditorParams } from '../../types/routes';
import { ErrorView } from '../ErrorView';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { SkeletonRows } from '../SkeletonRows';

type EditableBlockLoaderProps = {
  params: BlockEditorParams;
  /** The header's title until the editor is shown. */
  title: string;
  renderEditor: (editable: EditableBlock) => ReactNode;
};

/** Loads an editor's block and draft, and gives the editor its folder's accent. */
export function EditableBlockLoader({
  params: { blockId, target },
  title,
  renderEditor,
}: EditableBlockLoaderProps): ReactElement {
  const { data: editable, error, refetch } = useGetEditableBlockQuery(blockId);
  const folderColor = useGetClassQuery(target.classId).data?.folder.color;

  if (!editable) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        {error ? <ErrorView error={error} onRetry={refetch} /> : <SkeletonRows />}
      </Screen>
    );
  }
  return (
    <AccentProvider color={target.section === 'teacher' ? 'purple' : folderColor}>
      {renderEditor(editable)}
    </AccentProvider>
  );
}
