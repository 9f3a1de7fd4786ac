import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPalette } from '../../config/palettes';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { SourceImage } from '../../services/images';
import type { CropRect, ImageEdit } from '../../types/image';
import { rotateSize, type CropEdge } from '../../utils/crop';
import { fitSize } from '../../utils/zoom';
import { CROP_MARGIN, CropOverlay } from './CropOverlay';

// Transparent areas are saved on white in every theme.
const BACKDROP_COLOR = getPalette('light', false).colors.paper;

type CropCanvasProps = {
  source: SourceImage;
  edit: ImageEdit;
  selectedEdge: CropEdge | null;
  onCropChange: (crop: CropRect) => void;
};

export function CropCanvas({
  source,
  edit,
  selectedEdge,
  onCropChange,
}: CropCanvasProps): ReactElement {
  const { t } = useTranslation();
  const [area, onLayout] = useLayoutSize();
  const size = fitSize(rotateSize(source.size, edit.rotation), {
    width: Math.max(1, area.width - 2 * CROP_MARGIN),
    height: Math.max(1, area.height - 2 * CROP_MARGIN),
  });

  return (
    <View style={styles.area} onLayout={onLayout} testID="crop-canvas">
      <View
        style={[
          styles.photo,
          rotateSize(size, edit.rotation),
          { transform: [{ rotate: `${edit.rotation}deg` }] },
        ]}
      >
        <Image
          source={{ uri: source.uri }}
          accessible
          accessibilityLabel={t('camera.crop.image')}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.overlay}>
        <CropOverlay
          size={size}
          crop={edit.crop}
          selectedEdge={selectedEdge}
          onChange={onCropChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { position: 'absolute', backgroundColor: BACKDROP_COLOR },
  overlay: { position: 'absolute' },
});
