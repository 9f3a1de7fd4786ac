import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../config/icons';
import { useAccent } from '../hooks/useAccent';
import type { FolderColor } from '../types/records';
import { Icon } from './Icon';

type IconTileProps = { icon: IconName; color?: FolderColor; size?: number };

export function IconTile({ icon, color, size = 40 }: IconTileProps): ReactNode {
  const { accent, tint } = useAccent(color);

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} size={size / 2} tintColor={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
