import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { spacing } from '../config/tokens';
import { useAdapters } from '../context/AdaptersContext';
import { useAppTheme } from '../context/AppThemeContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useFormatters } from '../hooks/useFormatters';
import { Field, getFieldBoxStyle } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type PickerMode = 'date' | 'time';

type DateTimeFieldProps = {
  label: string;
  dateValue: Date;
  onChange: (value: Date) => void;
  hasTime?: boolean;
  error?: string;
  /** The prefix of the test ids of the date and time buttons. */
  testID: string;
  /** Shortcuts shown between the label and the buttons. */
  children?: ReactNode;
};

export function DateTimeField({
  label,
  dateValue,
  onChange,
  hasTime = false,
  error,
  testID,
  children,
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colorScheme } = useAppTheme();
  const { DateTimePicker } = useAdapters();
  const { language, formatDate, formatTime } = useFormatters();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);

  function renderButton(mode: PickerMode, valueText: string): ReactNode {
    const isOpen = mode === openMode;
    return (
      <Touchable
        aria-label={`${t(`common.${mode}`)}: ${valueText}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setOpenMode(isOpen ? null : mode);
        }}
        testID={`${testID}-${mode}`}
        style={[styles.box, mode === 'date' && styles.dateBox, isOpen && styles.openBox]}
      >
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={20} />
        <Text style={styles.value}>{valueText}</Text>
      </Touchable>
    );
  }

  return (
    <Field label={label} error={error}>
      {children}
      <View style={styles.row}>
        {renderButton('date', formatDate(dateValue))}
        {hasTime && renderButton('time', formatTime(dateValue))}
      </View>
      {openMode && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          value={dateValue}
          language={language}
          colorScheme={colorScheme}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  box: { ...getFieldBoxStyle(theme), flexGrow: 1, maxWidth: '100%', paddingVertical: spacing.sm },
  dateBox: { flexGrow: 8 },
  openBox: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primaryTint },
  value: { flexShrink: 1 },
}));
