import { View } from 'react-native';

import type { PagerProps } from '../../src/adapters/Pager';

/**
 * Mounts every page, as the native pager does, and hides all but the current one from queries.
 * Swipe with `fireEvent(screen.getByTestId('pager'), 'pageChange', pageIndex)`.
 */
export function FakePager({ pageIndex, children }: PagerProps) {
  return (
    <View testID="pager">
      {children.map((page, index) => (
        <View key={index} aria-hidden={index !== pageIndex}>
          {page}
        </View>
      ))}
    </View>
  );
}
