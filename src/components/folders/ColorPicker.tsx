import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { FOLDER_COLORS, type FolderColor } from '../../types/records';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type ColorPickerProps = { value: FolderColor; onChange: (color: FolderColor) => void };

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const { folderColors } = useAppTheme();
  const label = t('notebook.folder.color');

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {FOLDER_COLORS.map((color) => {
          const { accent } = folderColors[color];
          const isSelected = color === value;
          return (
            <Touchable
              key={color}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`common.colors.${color}`)}
              testID={`folder-editor-color-${color}`}
              style={[styles.ring, isSelected && { borderColor: accent }]}
              onPress={() => onChange(color)}
            >
              <View style={[styles.swatch, { backgroundColor: accent }]}>
                {isSelected && <Icon name="checkmark" size={26} color="onPrimary" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const RING_WIDTH = 3;
const RING_GAP = 2;

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -(RING_WIDTH + RING_GAP) },
  ring: {
    width: '25%',
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.control + RING_WIDTH + RING_GAP,
  },
  swatch: {
    height: 52,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
