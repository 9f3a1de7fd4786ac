import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_AGENDA_TITLE_LENGTH } from '../../config/limits';
import { useClassOptions } from '../../hooks/useClassOptions';
import { useFolderOptions } from '../../hooks/useFolderOptions';
import { useReminderPermissions } from '../../hooks/useReminderPermissions';
import { useShowError } from '../../hooks/useShowError';
import { useSaveAgendaItemMutation } from '../../store/endpoints/agenda';
import {
  agendaInputSchema,
  getDefaultDueAt,
  getDefaultReminderOffset,
  type AgendaInput,
} from '../../utils/agenda';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../FormTextField';
import { SelectField } from '../SelectField';
import { DueFields } from './DueFields';

/** A stored item, or the pre-filled fields of a new one, which has no `id`. */
export type EditedAgendaItem = Partial<AgendaInput> & { id?: string };

type AgendaEditorSheetProps = { item: EditedAgendaItem; onClose: () => void; children?: ReactNode };

export function AgendaEditorSheet({
  item,
  onClose,
  children,
}: AgendaEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const showError = useShowError();
  const { requestPermissions } = useReminderPermissions();
  const [saveAgendaItem] = useSaveAgendaItemMutation();
  const [defaultValues] = useState(() => createDefaultValues(item));
  const form = useForm<AgendaInput>({
    resolver: standardSchemaResolver(agendaInputSchema, undefined, { raw: true }),
    defaultValues,
  });
  const { control } = form;
  const { field: folderId, fieldState: folderState } = useController({ control, name: 'folderId' });
  const { field: classId } = useController({ control, name: 'classId' });
  const folderOptions = useFolderOptions();
  const classOptions = useClassOptions(folderId.value);

  async function saveItem(input: AgendaInput): Promise<void> {
    await saveAgendaItem({ itemId: item.id, input }).unwrap();
    onClose();
    if (input.reminderOffsetMin !== null) {
      requestPermissions().catch(showError);
    }
  }

  return (
    <FormSheet
      title={t(item.id ? 'agenda.edit' : 'agenda.add')}
      testID="agenda-editor"
      form={form}
      onSubmit={saveItem}
      onClose={onClose}
    >
      {children}
      <FormTextField
        control={control}
        name="title"
        label={t('agenda.itemTitle')}
        placeholder={t('agenda.titlePlaceholder')}
        maxCharacterCount={MAX_AGENDA_TITLE_LENGTH}
        autoFocus={!item.title}
        testID="agenda-editor-title"
      />
      <SelectField
        label={t('agenda.folder')}
        options={folderOptions}
        value={folderId.value}
        error={folderState.error && t('agenda.folderRequired')}
        testID="agenda-editor-folder"
        onChange={(newFolderId) => {
          if (newFolderId !== folderId.value) {
            folderId.onChange(newFolderId);
            classId.onChange(null);
          }
        }}
      />
      <SelectField<string | null>
        label={t('agenda.class')}
        options={[{ value: null, label: t('agenda.noClass') }, ...classOptions]}
        value={classId.value}
        disabled={classOptions.length === 0}
        testID="agenda-editor-class"
        onChange={classId.onChange}
      />
      <DueFields control={control} isNewItem={!item.id} />
    </FormSheet>
  );
}

function createDefaultValues(item: EditedAgendaItem): AgendaInput {
  const now = Date.now();
  const {
    title = '',
    folderId = '',
    classId = null,
    dueAt = getDefaultDueAt(now),
    reminderOffsetMin = getDefaultReminderOffset(dueAt, now),
  } = item;
  return { title, folderId, classId, dueAt, reminderOffsetMin };
}
