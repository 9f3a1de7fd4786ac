import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../config/backup';
import { radius, spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { extractSignInCode } from '../../utils/backup/signInSchema';
import { Field } from '../Field';
import { Text } from '../Text';

type CodeInputProps = { code: string; onChange: (code: string) => void; error?: string };

/** Boxes under one real text input, so that paste, autofill and screen readers see one field. */
export function CodeInput({ code, onChange, error }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colorScheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('backup.signIn.code');

  return (
    <Field label={label} error={error}>
      <View>
        <View style={styles.boxes} aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === code.length && styles.activeBox,
                error !== undefined && styles.invalidBox,
              ]}
            >
              <Text variant="title" maxScale={1.5}>
                {code[index] ?? ' '}
              </Text>
            </View>
          ))}
        </View>
        {/* The text is transparent and not the input: iOS sends no touches to an invisible view. */}
        <TextInput
          aria-label={label}
          value={code}
          onChangeText={(text) => onChange(extractSignInCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={colorScheme}
          caretHidden
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
          testID="sign-in-code"
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  boxes: { flexDirection: 'row', gap: isLargeText ? spacing.xs : spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderWidth: 2, borderColor: colors.danger },
  input: { color: 'transparent', outlineWidth: 0, outlineStyle: 'solid' },
}));
