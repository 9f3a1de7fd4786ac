import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { getPalette } from '../../config/palettes';
import { radius } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { Touchable } from '../Touchable';

const SIZE = 80;
// The dark theme's red is a pale text colour, which does not read as "record".
const RECORD_COLOR = getPalette('light', false).colors.danger;

type ShutterButtonProps = {
  action: 'takePhoto' | 'startRecording' | 'stopRecording';
  isBusy: boolean;
  disabled: boolean;
  onPress: () => void;
};

export function ShutterButton({
  action,
  isBusy,
  disabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t(`camera.${action}`)}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={styles.ring}
      testID="camera-shutter"
    >
      {isBusy ? (
        <ActivityIndicator color={colors.text} aria-hidden />
      ) : (
        <View style={styles[action]} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.text,
  },
  takePhoto: { width: 62, height: 62, borderRadius: radius.pill, backgroundColor: colors.text },
  startRecording: {
    width: 62,
    height: 62,
    borderRadius: radius.pill,
    backgroundColor: RECORD_COLOR,
  },
  stopRecording: {
    width: 34,
    height: 34,
    borderRadius: radius.small,
    backgroundColor: RECORD_COLOR,
  },
}));
