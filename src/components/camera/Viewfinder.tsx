import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CameraProps } from '../../adapters/CameraAdapters';
import { radius, spacing } from '../../config/tokens';
import { useAdapters } from '../../context/AdaptersContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { rotateSize } from '../../utils/crop';
import { clamp, fitSize } from '../../utils/zoom';
import { IconButton } from '../IconButton';

// iOS crops a photo to the preview's aspect ratio, so the preview has the sensor's.
const PORTRAIT_RATIOS = { photo: { width: 3, height: 4 }, video: { width: 9, height: 16 } };
// The upper half of the range is only digital enlargement, which the crop does better.
const MAX_LENS_ZOOM = 0.5;
const LENS_ZOOM_STEP = 0.125;
const PINCH_SENSITIVITY = 0.3;

type ViewfinderProps = Omit<CameraProps, 'zoom'> & { isLandscape: boolean };

/** The camera's preview, with zoom by pinch or buttons for a board across the room. */
export function Viewfinder({ isLandscape, ...cameraProps }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Camera } = useAdapters();
  const [area, onLayout] = useLayoutSize();
  const [zoom, setZoom] = useState(0);
  const size = fitSize(rotateSize(PORTRAIT_RATIOS[cameraProps.mode], isLandscape ? 90 : 0), area);

  function changeZoom(delta: number): void {
    setZoom((current) => clamp(current + delta, 0, MAX_LENS_ZOOM));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log(scaleChange) * PINCH_SENSITIVITY));

  return (
    <GestureDetector gesture={pinch}>
      <View style={styles.area} onLayout={onLayout}>
        <View style={[styles.preview, size]}>
          <Camera {...cameraProps} zoom={zoom} />
          <View style={styles.zoomButtons}>
            <IconButton
              icon="remove"
              label={t('viewer.zoomOut')}
              disabled={zoom === 0}
              onPress={() => changeZoom(-LENS_ZOOM_STEP)}
            />
            <IconButton
              icon="add"
              label={t('viewer.zoomIn')}
              disabled={zoom === MAX_LENS_ZOOM}
              onPress={() => changeZoom(LENS_ZOOM_STEP)}
            />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flex: 1, marginHorizontal: spacing.sm, alignItems: 'center', justifyContent: 'center' },
  preview: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  zoomButtons: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
