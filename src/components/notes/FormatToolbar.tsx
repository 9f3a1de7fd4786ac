import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radius } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { TEXT_FORMATS, type TextFormat } from '../../types/richText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

// Ionicons has no text formatting glyphs. These are strokes on a 24-unit grid.
const FORMAT_GLYPHS: Record<TextFormat, { path: string; strokeWidth: number }> = {
  bold: { path: 'M7 12h6.5a3.75 3.75 0 0 1 0 7.5H7v-15h5.5a3.75 3.75 0 0 1 0 7.5', strokeWidth: 3 },
  italic: { path: 'M10 4.5h8M6 19.5h8M14.5 4.5l-5 15', strokeWidth: 2 },
  heading: { path: 'M6 4.5v15M18 4.5v15M6 12h12', strokeWidth: 2.4 },
  bulletList: {
    path: 'M10 6h11M10 12h11M10 18h11M4 5.3a.7.7 0 1 0 .01 0M4 11.3a.7.7 0 1 0 .01 0M4 17.3a.7.7 0 1 0 .01 0',
    strokeWidth: 2,
  },
  numberedList: {
    path: 'M11 6h10M11 12h10M11 18h10M3 5l2-1.5V10M2.8 15.5c.5-2 3.9-1.9 3.9.3 0 1.6-2.7 2.7-3.9 4.7H7',
    strokeWidth: 1.8,
  },
};

type FormatToolbarProps = {
  activeFormats: TextFormat[];
  onToggle: (format: TextFormat) => void;
  onDictationHelp: () => void;
};

export function FormatToolbar({
  activeFormats,
  onToggle,
  onDictationHelp,
}: FormatToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();

  return (
    <View style={styles.toolbar}>
      {TEXT_FORMATS.map((format) => {
        const isActive = activeFormats.includes(format);
        return (
          <Touchable
            key={format}
            role="switch"
            aria-label={t(`notes.toolbar.${format}`)}
            aria-checked={isActive}
            onPress={() => onToggle(format)}
            style={[styles.button, isActive && styles.activeButton]}
            testID={`note-format-${format}`}
          >
            <Svg width={24} height={24} viewBox="0 0 24 24" aria-hidden>
              <Path
                d={FORMAT_GLYPHS[format].path}
                strokeWidth={FORMAT_GLYPHS[format].strokeWidth}
                stroke={isActive ? colors.onPrimary : colors.text}
                strokeLinecap="round"
                strokeLinejoin="round"
                fill="none"
              />
            </Svg>
          </Touchable>
        );
      })}
      <IconButton
        icon="mic-outline"
        label={t('notes.dictation.title')}
        variant="tinted"
        onPress={onDictationHelp}
        testID="note-dictation-help"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  activeButton: { backgroundColor: colors.primary },
}));
