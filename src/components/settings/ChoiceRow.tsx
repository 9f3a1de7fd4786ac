import { useState, type ReactNode } from 'react';

import type { Option, OptionValue } from '../../types/option';
import { OptionSheet } from '../OptionSheet';
import { Row, type RowProps } from '../Row';

type ChoiceRowProps<Value extends OptionValue> = Pick<
  RowProps,
  'title' | 'icon' | 'iconColor' | 'testID'
> & {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A settings row that shows its current option and opens the others in a sheet. */
export function ChoiceRow<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={rowProps.title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
