import type { ReactElement } from 'react';

import type { IconName } from '../../config/icons';
import { radius } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

type GridKeyProps = Pick<TouchableProps, 'onPress' | 'disabled' | 'testID'> & {
  label: string;
  /** A key shows an icon or a text. */
  face: { icon: IconName } | { text: string };
  isTinted?: boolean;
};

export function GridKey({ label, face, isTinted = true, ...props }: GridKeyProps): ReactElement {
  const styles = useStyles();
  const color = isTinted ? 'primary' : 'text';
  const isWord = 'text' in face && face.text.length > 1;

  return (
    <Touchable {...props} aria-label={label} style={[styles.key, isTinted && styles.tintedKey]}>
      {'icon' in face ? (
        <Icon name={face.icon} size={24} color={color} />
      ) : (
        <Text
          variant={isWord ? 'body' : 'title'}
          weight="semibold"
          color={color}
          maxScale={isWord ? 1.25 : 1.8}
        >
          {face.text}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isHighContrast }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tintedKey: {
    borderColor: isHighContrast ? colors.primary : colors.primaryTint,
    backgroundColor: colors.primaryTint,
  },
}));
