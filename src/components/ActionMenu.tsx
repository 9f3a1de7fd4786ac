import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/tokens';
import type { MenuOptions } from '../context/OverlayContext';
import { Sheet } from './Sheet';
import { SheetItem } from './SheetItem';

type ActionMenuProps = MenuOptions & { onClose: () => void };

export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} testID="action-menu">
      <View style={styles.list}>
        {actions.map(({ onPress, ...itemProps }, actionIndex) => (
          <SheetItem
            key={actionIndex}
            {...itemProps}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.sm },
});
