import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../config/tokens';
import type { Option, OptionValue } from '../types/option';
import { Sheet } from './Sheet';
import { SheetItem } from './SheetItem';

type OptionSheetProps<Value extends OptionValue> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A single-choice list that closes when an option is chosen. */
export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} isScrollable={false} testID="option-sheet">
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={options}
        initialNumToRender={20}
        keyExtractor={(option) => String(option.value)}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item: option }) => (
          <SheetItem
            label={option.label}
            icon={option.icon}
            iconColor={option.color}
            isChecked={option.value === value}
            testID={option.testID}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
});
