import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '../config/palettes';

export function BrandMark({ size = 34 }: { size?: number }): ReactNode {
  const { background, letter, dot } = BRAND_COLORS;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
        <Rect width={100} height={100} rx={26} fill={background} />
        <Path d="M16 32H84M16 52H84M16 72H84" stroke={letter} strokeWidth={2.5} opacity={0.3} />
        <Path d="M35 26V80" stroke={letter} strokeWidth={10} strokeLinecap="round" />
        <Circle cx={52} cy={43} r={17} stroke={letter} strokeWidth={10} />
        <Circle cx={74} cy={72} r={6} fill={dot} />
      </Svg>
    </View>
  );
}
