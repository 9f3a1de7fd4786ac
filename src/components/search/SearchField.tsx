import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { MAX_SEARCH_QUERY_LENGTH } from '../../utils/search';
import { getFieldBoxStyle, getFieldInputStyle } from '../Field';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

type SearchFieldProps = { value: string; onChangeText: (text: string) => void };

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, colorScheme, isLargeText } = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.box, isFocused && styles.focusedBox]}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t(isLargeText ? 'notebook.tabs.Search' : 'search.label')}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoCapitalize="none"
        enterKeyHint="search"
        allowFontScaling={false}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        style={styles.input}
        testID="search-input"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('search.clear')}
          onPress={clearText}
          testID="search-clear"
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => {
  const { colors } = theme;

  return {
    box: {
      ...getFieldBoxStyle(theme),
      marginHorizontal: spacing.md,
      marginVertical: spacing.sm,
      paddingRight: 0,
    },
    focusedBox: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1px ${colors.primary}` },
    input: getFieldInputStyle(theme),
  };
});
