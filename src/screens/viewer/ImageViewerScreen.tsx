import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { BlockViewer } from '../../components/viewer/BlockViewer';
import { MediaFileLoader } from '../../components/viewer/MediaFileLoader';
import { MissingFileView } from '../../components/viewer/MissingFileView';
import { ZoomableImage } from '../../components/viewer/ZoomableImage';
import { useAppTheme } from '../../context/AppThemeContext';
import { useActor } from '../../hooks/useActor';
import type { Block } from '../../types/records';
import type { RootScreenProps } from '../../types/routes';
import { getFileIds } from '../../utils/blockContent';
import { getWriteOverParams } from '../../utils/writeOver';

export function ImageViewerScreen({ route }: RootScreenProps<'ImageViewer'>): ReactElement {
  return (
    <BlockViewer blockId={route.params.blockId} testID="image-viewer">
      {(block) => <ImageContent block={block} />}
    </BlockViewer>
  );
}

function ImageContent({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useAppTheme();
  const actor = useActor(block.classId);
  const { content } = block;
  const [fileId] = getFileIds(content);

  if (fileId === undefined || (content.kind !== 'photo' && content.kind !== 'drawing')) {
    return <MissingFileView />;
  }
  const typedText = content.kind === 'drawing' ? content.plain : '';
  const writeOverParams = getWriteOverParams(block, actor);
  const writeOverButton = writeOverParams && (
    <Button
      label={t('viewer.writeOver')}
      icon={isLargeText ? undefined : 'brush'}
      isCompact
      onPress={() => {
        // The editor then returns to the section in which the new drawing appears.
        navigation.dispatch(StackActions.popTo('Class', writeOverParams.target, { merge: true }));
        navigation.navigate('DrawingEditor', writeOverParams);
      }}
      testID="viewer-write-over"
    />
  );

  return (
    <MediaFileLoader fileId={fileId}>
      {(uri, thumbnailUri) => (
        <ZoomableImage
          key={uri}
          uri={uri}
          thumbnailUri={thumbnailUri}
          size={content}
          label={content.caption ?? (typedText || t(`common.blockKinds.${content.kind}`))}
          caption={content.caption}
          action={writeOverButton}
        />
      )}
    </MediaFileLoader>
  );
}
