import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import type { IconName } from '../config/icons';
import { useAppTheme } from '../context/AppThemeContext';
import { Icon } from './Icon';

const VIEW_BOX_SIZE = 170;
const RULE_OFFSETS = [44, 64, 84, 104, 124];
const ICON_CIRCLE = { x: 138, y: 128, radius: 30 };

/** Two sheets of ruled paper with an icon, for empty and status views. */
export function PaperIllustration({ icon, size }: { icon: IconName; size: number }): ReactNode {
  const { colors } = useAppTheme();
  const scale = size / VIEW_BOX_SIZE;
  const iconSize = ICON_CIRCLE.radius * scale;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Circle cx={83} cy={85} r={80} fill={colors.primaryTint} />
        <Rect
          x={18}
          y={38}
          width={84}
          height={106}
          rx={14}
          fill={colors.paperAccent}
          transform="rotate(-10 60 91)"
        />
        <G transform="rotate(6 94 85)">
          <Rect x={43} y={29} width={102} height={120} rx={15} fill={colors.scrim} opacity={0.14} />
          <Rect x={43} y={25} width={102} height={120} rx={15} fill={colors.paper} />
          {RULE_OFFSETS.map((y) => (
            <Line
              key={y}
              x1={43}
              x2={145}
              y1={y}
              y2={y}
              stroke={colors.gridLine}
              opacity={0.6}
              strokeWidth={1.5}
            />
          ))}
        </G>
        <Circle
          cx={ICON_CIRCLE.x}
          cy={ICON_CIRCLE.y}
          r={ICON_CIRCLE.radius}
          fill={colors.primary}
        />
      </Svg>
      <View
        style={{
          position: 'absolute',
          left: ICON_CIRCLE.x * scale - iconSize,
          top: ICON_CIRCLE.y * scale - iconSize,
          width: 2 * iconSize,
          height: 2 * iconSize,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <Icon name={icon} size={iconSize} color="onPrimary" />
      </View>
    </View>
  );
}
