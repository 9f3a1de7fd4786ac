import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../../context/AppThemeContext';
import { MAX_LEVEL } from '../../utils/audioLevels';

type WaveformProps = {
  /** One bar for each level, spread over `width`. */
  levels: number[];
  /** The fraction of the bars, from the left, that has the accent colour. */
  progress: number;
  width: number;
  height: number;
};

const BAR_WIDTH_RATIO = 0.55;

export function Waveform({ levels, progress, width, height }: WaveformProps): ReactNode {
  const { colors } = useAppTheme();
  const barPitch = width / levels.length;
  const barWidth = barPitch * BAR_WIDTH_RATIO;
  const bars = levels.map((level, index) => {
    // The round caps add `barWidth` to the length. Android draws no caps on an empty line.
    const length = Math.max(1, (level / MAX_LEVEL) * (height - barWidth));
    return `M${((index + 0.5) * barPitch).toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  const accentBarCount = Math.round(progress * bars.length);
  const strokeProps = { strokeWidth: barWidth, strokeLinecap: 'round' } as const;

  return (
    <Svg width={width} height={height} pointerEvents="none">
      <Path d={bars.slice(0, accentBarCount).join('')} stroke={colors.primary} {...strokeProps} />
      <Path d={bars.slice(accentBarCount).join('')} stroke={colors.outline} {...strokeProps} />
    </Svg>
  );
}
