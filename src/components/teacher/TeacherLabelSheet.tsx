import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { MAX_TEACHER_LABEL_LENGTH } from '../../config/limits';
import { useSetFolderPreferencesMutation } from '../../store/endpoints/folders';
import { useAppDispatch } from '../../store/hooks';
import { setTeacherLabel } from '../../store/teacherModeSlice';
import { createOptionalLineSchema, parseInput } from '../../utils/validation';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../FormTextField';

const labelInputSchema = v.object({
  teacherLabel: createOptionalLineSchema(MAX_TEACHER_LABEL_LENGTH),
});

type LabelInput = v.InferInput<typeof labelInputSchema>;

type TeacherLabelSheetProps = { folderId: string; label: string | null; onClose: () => void };

export function TeacherLabelSheet({ folderId, label, onClose }: TeacherLabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [setFolderPreferences] = useSetFolderPreferencesMutation();
  const form = useForm<LabelInput>({
    resolver: standardSchemaResolver(labelInputSchema, undefined, { raw: true }),
    defaultValues: { teacherLabel: label ?? '' },
  });

  async function saveLabel(input: LabelInput): Promise<void> {
    const preferences = parseInput(labelInputSchema, input);
    await setFolderPreferences({ folderId, preferences }).unwrap();
    dispatch(setTeacherLabel(preferences.teacherLabel));
    onClose();
  }

  return (
    <FormSheet
      title={t('teacher.label.title')}
      testID="teacher-label"
      form={form}
      onSubmit={saveLabel}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="teacherLabel"
        label={t('teacher.label.field')}
        hint={t('teacher.label.hint')}
        maxCharacterCount={MAX_TEACHER_LABEL_LENGTH}
        autoFocus
        autoCapitalize="words"
        testID="teacher-label-input"
      />
    </FormSheet>
  );
}
