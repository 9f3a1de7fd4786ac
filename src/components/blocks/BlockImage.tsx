import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useGetMediaFileQuery } from '../../store/endpoints/mediaFiles';
import { RemoteFileNotice } from '../backup/RemoteFileNotice';
import { Touchable } from '../Touchable';
import { MissingFileNotice } from './MissingFileNotice';

// A portrait page fits on one screen, and a thin strip stays tall enough to tap.
const MIN_ASPECT_RATIO = 0.85;
const MAX_ASPECT_RATIO = 4;

type BlockImageProps = {
  fileId: string;
  width: number;
  height: number;
  label: string;
  onPress: () => void;
  onLongPress: (() => void) | undefined;
  /** A button over the image's corner. It is not shown without the image. */
  action?: ReactNode;
};

/** Shows an image's thumbnail at the card's width. Its height is final before the image loads. */
export function BlockImage({
  fileId,
  width,
  height,
  label,
  onPress,
  onLongPress,
  action,
}: BlockImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currentData: resolved, isError } = useGetMediaFileQuery(fileId);
  const [failedUri, setFailedUri] = useState<string>();
  const uri = resolved?.thumbnailUri ?? resolved?.uri;
  const isRemote = resolved?.file.state === 'remote';
  const isMissing = resolved?.uri === null && !isRemote;

  if (isError || isMissing || (uri && uri === failedUri)) {
    return <MissingFileNotice />;
  }
  if (isRemote && !uri) {
    return <RemoteFileNotice fileId={fileId} />;
  }
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));

  return (
    <>
      <View>
        <Touchable
          aria-label={label}
          accessibilityHint={t('viewer.openHint')}
          onPress={onPress}
          onLongPress={onLongPress}
          style={[styles.frame, { aspectRatio }]}
          testID="block-image"
        >
          {uri && (
            <Image
              source={{ uri }}
              accessibilityLabel=""
              contentFit="contain"
              cachePolicy="memory"
              recyclingKey={fileId}
              onError={() => setFailedUri(uri)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Touchable>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {isRemote && <RemoteFileNotice fileId={fileId} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { width: '100%', backgroundColor: colors.surfaceMuted },
  action: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
}));
