import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import type { CropRect } from '../../types/image';
import { CROP_EDGES, FULL_CROP, moveCropEdges, type CropEdge } from '../../utils/crop';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const STEP_FRACTION = 0.05;
const EDGE_ICONS = {
  left: 'chevron-back',
  top: 'chevron-up',
  right: 'chevron-forward',
  bottom: 'chevron-down',
} as const;

type CropEdgeButtonsProps = {
  crop: CropRect;
  edge: CropEdge;
  onEdgeChange: (edge: CropEdge) => void;
  onCropChange: (crop: CropRect) => void;
};

/** The button alternative to dragging the crop handles. */
export function CropEdgeButtons({
  crop,
  edge,
  onEdgeChange,
  onCropChange,
}: CropEdgeButtonsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormatters();

  function describeEdge(rect: CropRect): string {
    return t('camera.crop.trimmed', {
      edge: t(`camera.crop.edges.${edge}`),
      percent: format.formatPercent(Math.abs(rect[edge] - FULL_CROP[edge])),
    });
  }

  function trimEdge(fraction: number): void {
    const delta = edge === 'left' || edge === 'top' ? fraction : -fraction;
    const nextCrop = moveCropEdges(crop, [edge], delta, delta);
    AccessibilityInfo.announceForAccessibility(describeEdge(nextCrop));
    onCropChange(nextCrop);
  }

  return (
    <View style={styles.panel}>
      <View role="radiogroup" aria-label={t('camera.crop.edge')} style={styles.row}>
        {CROP_EDGES.map((option) => (
          <IconButton
            key={option}
            role="radio"
            icon={EDGE_ICONS[option]}
            label={t(`camera.crop.edges.${option}`)}
            isChecked={option === edge}
            onPress={() => onEdgeChange(option)}
            testID={`crop-edge-${option}`}
          />
        ))}
      </View>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={t('camera.crop.trimLess')}
          variant="tinted"
          onPress={() => trimEdge(-STEP_FRACTION)}
          testID="crop-trim-less"
        />
        <Text variant="caption" weight="medium" align="center" style={styles.value}>
          {describeEdge(crop)}
        </Text>
        <IconButton
          icon="add"
          label={t('camera.crop.trimMore')}
          variant="tinted"
          onPress={() => trimEdge(STEP_FRACTION)}
          testID="crop-trim-more"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
