import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_CLASS_TITLE_LENGTH } from '../../config/limits';
import { useCreateClassMutation, useEditClassMutation } from '../../store/endpoints/classEntries';
import type { ClassEntry } from '../../types/records';
import { parseCalendarDate, toCalendarDate } from '../../utils/calendarDate';
import { hasErrorCode } from '../../utils/errors';
import { classInputSchema, type ClassInput } from '../../utils/validation';
import { DateTimeField } from '../DateTimeField';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../FormTextField';

/** `id` is omitted for a new class. */
export type EditedClass = Pick<ClassEntry, 'number' | 'date' | 'title'> & { id?: string };

type ClassEditorSheetProps = { folderId: string; editedClass: EditedClass; onClose: () => void };

export function ClassEditorSheet({
  folderId,
  editedClass: { id: classId, number, date, title },
  onClose,
}: ClassEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const [createClass] = useCreateClassMutation();
  const [editClass] = useEditClassMutation();
  const form = useForm<ClassInput>({
    resolver: standardSchemaResolver(classInputSchema, undefined, { raw: true }),
    defaultValues: { number: String(number), date, title: title ?? '' },
  });

  async function saveClass(input: ClassInput): Promise<void> {
    try {
      await (classId ? editClass({ classId, input }) : createClass({ folderId, input })).unwrap();
      onClose();
    } catch (error) {
      if (!hasErrorCode(error, 'duplicate_class_number')) {
        throw error;
      }
      const message = t('common.errors.duplicate_class_number');
      form.setError('number', { message }, { shouldFocus: true });
    }
  }

  return (
    <FormSheet
      title={t(classId ? 'notebook.class.edit' : 'notebook.class.new')}
      testID="class-editor"
      form={form}
      onSubmit={saveClass}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="number"
        label={t('notebook.class.number')}
        inputMode="numeric"
        selectTextOnFocus
        testID="class-editor-number"
      />
      <Controller
        control={form.control}
        name="date"
        render={({ field }) => (
          <DateTimeField
            label={t('common.date')}
            dateValue={parseCalendarDate(field.value)}
            testID="class-editor"
            onChange={(pickedDate) => field.onChange(toCalendarDate(pickedDate))}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="title"
        label={t('notebook.class.title')}
        maxCharacterCount={MAX_CLASS_TITLE_LENGTH}
        testID="class-editor-title"
      />
    </FormSheet>
  );
}
