import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

type PinKeypadProps = {
  disabled: boolean;
  isCompact: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
};

export function PinKeypad({ disabled, isCompact, onDigit, onDelete }: PinKeypadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyStyle = [styles.key, !isCompact && styles.tallKey];

  function renderDigit(digit: string): ReactNode {
    return (
      <View key={digit} style={styles.column}>
        <Touchable
          disabled={disabled}
          onPress={() => onDigit(digit)}
          testID={`pin-key-${digit}`}
          style={keyStyle}
        >
          <Text variant="title" weight="semibold">
            {digit}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View style={[styles.keypad, isCompact && styles.compactKeypad]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.column} />
        {renderDigit('0')}
        <View style={styles.column}>
          <Touchable
            aria-label={t('teacher.pin.deleteDigit')}
            disabled={disabled}
            onPress={onDelete}
            testID="pin-delete"
            style={keyStyle}
          >
            <Icon name="backspace-outline" size={26} />
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { width: '100%', maxWidth: 328, alignSelf: 'center', gap: spacing.md },
  compactKeypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tallKey: { minHeight: 66 },
}));
