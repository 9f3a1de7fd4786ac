import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { INK_COLOR_VALUES } from '../../config/drawing';
import { MIN_TOUCH_SIZE, radius } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { INK_COLORS, type InkColor } from '../../types/drawing';
import { Touchable } from '../Touchable';

const SWATCH_SIZE = 34;

type InkColorPickerProps = { value: InkColor; onChange: (color: InkColor) => void };

export function InkColorPicker({ value, onChange }: InkColorPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('drawing.colorLabel')} style={styles.row}>
      {INK_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`drawing.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.ring, color === value && styles.checkedRing]}
          testID={`drawing-color-${color}`}
        >
          <View style={[styles.swatch, { backgroundColor: INK_COLOR_VALUES[color] }]} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  checkedRing: { borderWidth: 3, borderColor: colors.primary },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
