import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { MAX_TEACHER_LABEL_LENGTH } from '../../config/limits';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useShowError } from '../../hooks/useShowError';
import { playHaptic } from '../../lib/haptics';
import { useSetFolderPreferencesMutation } from '../../store/endpoints/folders';
import { useAppDispatch } from '../../store/hooks';
import { setTeacherLabel } from '../../store/teacherModeSlice';
import { createOptionalLineSchema } from '../../utils/validation';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { Sheet } from '../Sheet';

const labelFormSchema = v.object({
  teacherLabel: createOptionalLineSchema(MAX_TEACHER_LABEL_LENGTH),
});

type TeacherLabelSheetProps = { folderId: string; label: string | null; onClose: () => void };

export function TeacherLabelSheet({ folderId, label, onClose }: TeacherLabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const [setFolderPreferences] = useSetFolderPreferencesMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(labelFormSchema),
    defaultValues: { teacherLabel: label ?? '' },
  });
  const requestClose = useDiscardConfirmation(formState.isDirty, onClose);

  const saveLabel = handleSubmit(async (preferences) => {
    const { error } = await setFolderPreferences({ folderId, preferences });
    if (error) {
      showError(error);
      return;
    }
    playHaptic('success');
    dispatch(setTeacherLabel(preferences.teacherLabel));
    onClose();
  });

  return (
    <Sheet
      title={t('teacher.label.title')}
      onClose={requestClose}
      testID="teacher-label-sheet"
      footer={
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={() => saveLabel()}
          testID="teacher-label-save"
        />
      }
    >
      <FormTextField
        control={control}
        name="teacherLabel"
        label={t('teacher.label.field')}
        hint={t('teacher.label.hint')}
        maxCharacterCount={MAX_TEACHER_LABEL_LENGTH}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => saveLabel()}
        testID="teacher-label-input"
      />
    </Sheet>
  );
}
