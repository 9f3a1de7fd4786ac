import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius } from '../config/tokens';
import { useAppTheme } from '../context/AppThemeContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { playHaptic } from '../lib/haptics';
import { Icon } from './Icon';
import { RowContent, type RowProps } from './Row';
import { Touchable } from './Touchable';

type SwitchRowProps = Pick<RowProps, 'title' | 'icon' | 'iconColor' | 'subtitle' | 'testID'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, which gives a larger target than the platform's control. */
export function SwitchRow({ value, onChange, testID, ...contentProps }: SwitchRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useAppTheme();

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      testID={testID}
    >
      <RowContent
        {...contentProps}
        value={isLargeText ? t(value ? 'common.on' : 'common.off') : undefined}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <View style={[styles.thumb, value && styles.checkedThumb]}>
              {value && <Icon name="checkmark" size={16} color="primary" />}
            </View>
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMuted,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    transform: [{ scale: 0.75 }],
  },
  checkedThumb: { backgroundColor: colors.onPrimary, transform: [{ scale: 1 }] },
}));
