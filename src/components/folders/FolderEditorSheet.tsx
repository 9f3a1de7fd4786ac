import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_FOLDER_NAME_LENGTH } from '../../config/limits';
import {
  useCreateFolderMutation,
  useEditFolderMutation,
  useListFoldersQuery,
} from '../../store/endpoints/folders';
import { FOLDER_COLORS, type Folder, type FolderColor } from '../../types/records';
import { folderInputSchema, type FolderInput } from '../../utils/validation';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../FormTextField';
import { ColorPicker } from './ColorPicker';

type FolderEditorSheetProps = {
  /** Omitted for a new folder. */
  folder?: Folder;
  focusesName?: boolean;
  onClose: () => void;
};

export function FolderEditorSheet({
  folder,
  focusesName = true,
  onClose,
}: FolderEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: folders = [] } = useListFoldersQuery();
  const [createFolder] = useCreateFolderMutation();
  const [editFolder] = useEditFolderMutation();
  const form = useForm<FolderInput>({
    resolver: standardSchemaResolver(folderInputSchema, undefined, { raw: true }),
    defaultValues: { name: folder?.name ?? '', color: folder?.color ?? findUnusedColor(folders) },
  });

  async function saveFolder(input: FolderInput): Promise<void> {
    await (folder ? editFolder({ folderId: folder.id, input }) : createFolder(input)).unwrap();
    onClose();
  }

  return (
    <FormSheet
      title={t(folder ? 'notebook.folder.edit' : 'notebook.folder.new')}
      testID="folder-editor"
      form={form}
      onSubmit={saveFolder}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('notebook.folder.name')}
        placeholder={t('notebook.folder.namePlaceholder')}
        maxCharacterCount={MAX_FOLDER_NAME_LENGTH}
        autoFocus={focusesName}
        testID="folder-editor-name"
      />
      <Controller
        control={form.control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}

function findUnusedColor(folders: Folder[]): FolderColor {
  const usedColors = new Set(folders.map(({ color }) => color));
  return FOLDER_COLORS.find((color) => !usedColors.has(color)) ?? 'blue';
}
