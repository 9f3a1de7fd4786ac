import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DrawingContent } from '../../types/blockContent';
import { IconButton } from '../IconButton';
import type { BlockBodyProps } from './BlockBodyProps';
import { BlockImage } from './BlockImage';
import { MissingFileNotice } from './MissingFileNotice';

export function DrawingBlockBody({
  block,
  canEdit,
  onLongPress,
}: BlockBodyProps<DrawingContent>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: blockId, classId, section, content } = block;
  const name = content.caption ?? t('common.blockKinds.drawing');

  if (content.renderFileId === null) {
    return <MissingFileNotice />;
  }
  return (
    <BlockImage
      fileId={content.renderFileId}
      width={content.width}
      height={content.height}
      label={content.plain ? t('drawing.blockLabel', { name, text: content.plain }) : name}
      onPress={() => navigation.navigate('ImageViewer', { blockId })}
      onLongPress={onLongPress}
      action={
        canEdit && (
          <IconButton
            icon="pencil"
            label={t('drawing.edit')}
            variant="tinted"
            onPress={() =>
              navigation.navigate('DrawingEditor', { blockId, target: { classId, section } })
            }
            testID="drawing-edit"
          />
        )
      }
    />
  );
}
