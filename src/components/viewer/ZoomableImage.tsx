import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { spacing } from '../../config/tokens';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useZoom } from '../../hooks/useZoom';
import type { Size } from '../../types/image';
import { fitSize, MIN_ZOOM } from '../../utils/zoom';
import { ControlsLayout } from '../ControlsLayout';
import { MissingFileView } from './MissingFileView';
import { PanButtons } from './PanButtons';
import { ViewerCaption } from './ViewerCaption';
import { ZoomButtons } from './ZoomButtons';

type ZoomableImageProps = {
  uri: string;
  thumbnailUri: string | null;
  size: Size;
  label: string;
  caption: string | null;
  /** Shown beside the zoom buttons. */
  action: ReactNode;
};

export function ZoomableImage({
  uri,
  thumbnailUri,
  size,
  label,
  caption,
  action,
}: ZoomableImageProps): ReactElement {
  const [viewport, onLayout] = useLayoutSize();
  const [hasFailed, setHasFailed] = useState(false);
  const contentSize = fitSize(size, viewport);
  const zoom = useZoom(contentSize, viewport);

  if (hasFailed) {
    return <MissingFileView />;
  }
  const gesture = Gesture.Race(
    zoom.doubleTapGesture,
    Gesture.Simultaneous(zoom.pinchGesture, zoom.panGesture),
  );

  const controls = (
    <>
      {caption !== null && <ViewerCaption caption={caption} />}
      <View style={styles.controls}>
        <ZoomButtons level={zoom.level} onChange={zoom.setLevel} />
        {action}
      </View>
    </>
  );

  return (
    <ControlsLayout controls={controls}>
      <GestureDetector gesture={gesture}>
        <View style={styles.viewport} onLayout={onLayout} testID="viewer-viewport">
          <Animated.View style={[contentSize, zoom.animatedStyle]} testID="viewer-content">
            <Image
              source={{ uri }}
              placeholder={thumbnailUri}
              placeholderContentFit="contain"
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="none"
              // Decoding at the view's size would blur the image as soon as it is enlarged.
              allowDownscaling={false}
              draggable={false}
              onError={() => setHasFailed(true)}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {zoom.level > MIN_ZOOM && <PanButtons onPan={zoom.panByStep} />}
    </ControlsLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    rowGap: spacing.sm,
    padding: spacing.md,
  },
});
