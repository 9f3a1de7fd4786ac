import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoContent } from '../../types/blockContent';
import type { BlockBodyProps } from './BlockBodyProps';
import { BlockImage } from './BlockImage';

export function PhotoBlockBody({ block, onLongPress }: BlockBodyProps<PhotoContent>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileId, width, height, caption } = block.content;

  return (
    <BlockImage
      fileId={fileId}
      width={width}
      height={height}
      label={caption ?? t('common.blockKinds.photo')}
      onPress={() => navigation.navigate('ImageViewer', { blockId: block.id })}
      onLongPress={onLongPress}
    />
  );
}
