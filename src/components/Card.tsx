import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '../config/tokens';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { Touchable } from './Touchable';

type CardProps = ViewProps & {
  isPadded?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function Card({
  isPadded = true,
  onPress,
  onLongPress,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];

  if (onPress) {
    return (
      <Touchable {...viewProps} onPress={onPress} onLongPress={onLongPress} style={cardStyle} />
    );
  }
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  padded: { padding: spacing.lg },
}));
