import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_CAPTION_LENGTH } from '../../config/limits';
import { useActor } from '../../hooks/useActor';
import { useSetBlockCaptionMutation } from '../../store/endpoints/blocks';
import type { Block } from '../../types/records';
import { getCaption } from '../../utils/blockContent';
import { captionInputSchema } from '../../utils/validation';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../FormTextField';

type CaptionSheetProps = { block: Block; onClose: () => void };

export function CaptionSheet({ block, onClose }: CaptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor(block.classId);
  const [setBlockCaption] = useSetBlockCaptionMutation();
  const initialCaption = getCaption(block.content);
  const form = useForm<{ caption: string }>({
    resolver: standardSchemaResolver(captionInputSchema, undefined, { raw: true }),
    defaultValues: { caption: initialCaption ?? '' },
  });

  async function saveCaption({ caption }: { caption: string }): Promise<void> {
    await setBlockCaption({ blockId: block.id, caption, actor }).unwrap();
    onClose();
  }

  return (
    <FormSheet
      title={t(initialCaption ? 'notebook.block.editCaption' : 'notebook.block.addCaption')}
      testID="caption-editor"
      form={form}
      onSubmit={saveCaption}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="caption"
        label={t('notebook.block.caption')}
        hint={t('notebook.block.captionHint')}
        maxCharacterCount={MAX_CAPTION_LENGTH}
        multiline
        autoFocus
        testID="caption-editor-text"
      />
    </FormSheet>
  );
}
