import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { IconButton } from '../IconButton';

const DIRECTIONS = [
  { name: 'left', icon: 'arrow-back', x: -1, y: 0 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -1 },
  { name: 'down', icon: 'arrow-down', x: 0, y: 1 },
  { name: 'right', icon: 'arrow-forward', x: 1, y: 0 },
] as const;

type PanButtonsProps = { onPan: (directionX: number, directionY: number) => void };

/** The button alternative to dragging enlarged content. It floats at the bottom of its parent. */
export function PanButtons({ onPan }: PanButtonsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {DIRECTIONS.map(({ name, icon, x, y }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`viewer.pan.${name}`)}
          variant="tinted"
          onPress={() => onPan(x, y)}
          testID={`pan-${name}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
