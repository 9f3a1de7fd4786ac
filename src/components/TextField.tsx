import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { countCharacters } from '../utils/text';
import { Field, getFieldBoxStyle, getFieldInputStyle } from './Field';
import { Text } from './Text';

export type TextFieldProps = TextInputProps & {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer input is kept, so that validation can explain the limit. */
  maxCharacterCount?: number;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  error,
  hint,
  maxCharacterCount,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme, isLargeText } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const counter = maxCharacterCount !== undefined && (
    <CharacterCounter text={inputProps.value} max={maxCharacterCount} />
  );

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {!isLargeText && counter}
      </View>
      {isLargeText && counter}
    </Field>
  );
}

function CharacterCounter({ text, max }: { text: string; max: number }): ReactNode {
  const { t } = useTranslation();
  const used = countCharacters(text.trim());

  return (
    <Text
      variant="label"
      color={used > max ? 'danger' : 'textSecondary'}
      align="right"
      accessibilityLabel={t('common.characterCount', { used, max })}
    >
      {`${used}/${max}`}
    </Text>
  );
}

const useStyles = createThemedStyles((theme) => {
  const { colors } = theme;

  return {
    box: getFieldBoxStyle(theme),
    focusedBox: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1px ${colors.primary}` },
    invalidBox: { borderColor: colors.danger, boxShadow: `0px 0px 0px 1px ${colors.danger}` },
    input: getFieldInputStyle(theme),
  };
});
