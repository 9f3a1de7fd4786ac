import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { Card } from './Card';

/** A card with a divider between its rows. */
export function RowGroup({
  children,
  testID,
}: {
  children: ReactNode;
  testID?: string;
}): ReactNode {
  const styles = useStyles();

  return (
    <Card isPadded={false} testID={testID}>
      <View style={styles.clip}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row) => (
            <View key={row.key} style={styles.row}>
              {row}
            </View>
          ))}
      </View>
    </Card>
  );
}

// Each row's top border overlaps what precedes it. The first is clipped, and a row that renders
// nothing adds no second divider.
const useStyles = createThemedStyles(({ colors }) => ({
  clip: { overflow: 'hidden' },
  row: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.border },
}));
