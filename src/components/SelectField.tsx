import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '../config/tokens';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useAccent } from '../hooks/useAccent';
import type { Option, OptionValue } from '../types/option';
import { Field, getFieldBoxStyle } from './Field';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SelectFieldProps<Value extends OptionValue> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  error?: string;
  disabled?: boolean;
  testID?: string;
};

export function SelectField<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  placeholder,
  error,
  disabled,
  testID,
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const { accent } = useAccent(selectedOption?.color);
  const valueText = selectedOption?.label ?? placeholder ?? t('common.choose');

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        aria-expanded={isOpen}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        testID={testID}
        style={[styles.box, !!error && styles.invalidBox]}
      >
        {selectedOption?.icon && <Icon name={selectedOption.icon} size={20} tintColor={accent} />}
        <Text color={selectedOption ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((theme) => ({
  box: { ...getFieldBoxStyle(theme), paddingVertical: spacing.sm },
  invalidBox: { borderColor: theme.colors.danger },
  value: { flex: 1 },
}));
