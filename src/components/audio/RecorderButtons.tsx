import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '../../config/icons';
import { spacing } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useRecordingControls } from '../../hooks/useRecordingControls';
import { useAppSelector } from '../../store/hooks';
import { selectIsRecordingActive, selectRecordingStatus } from '../../store/recordingSlice';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function RecorderButtons(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const controls = useRecordingControls();
  const isPaused = useAppSelector(selectRecordingStatus) === 'paused';

  return (
    <View style={styles.row}>
      <RecorderButton
        icon="bookmark-outline"
        label={t('audio.mark')}
        onPress={controls.addBookmark}
        testID="audio-mark"
      />
      <RecorderButton
        isMain
        icon="stop"
        label={t('audio.stop')}
        onPress={controls.stop}
        testID="audio-stop"
      />
      <RecorderButton
        icon={isPaused ? 'mic' : 'pause'}
        label={t(isPaused ? 'audio.resume' : 'audio.pause')}
        onPress={controls.togglePause}
        testID="audio-pause"
      />
    </View>
  );
}

type RecorderButtonProps = {
  icon: IconName;
  label: string;
  isMain?: boolean;
  onPress: () => void;
  testID: string;
};

function RecorderButton({ icon, label, isMain, onPress, testID }: RecorderButtonProps): ReactNode {
  const styles = useStyles();
  const isActive = useAppSelector(selectIsRecordingActive);

  return (
    <Touchable
      aria-label={label}
      disabled={!isActive}
      onPress={onPress}
      style={styles.button}
      testID={testID}
    >
      <View style={[styles.circle, isMain && styles.mainCircle]}>
        <Icon name={icon} size={isMain ? 34 : 24} color={isMain ? 'onPrimary' : 'primary'} />
      </View>
      <Text variant="caption" weight="medium">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'center',
    columnGap: isLargeText ? spacing.sm : spacing.xl,
  },
  button: { minWidth: 84, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 60,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 42,
    backgroundColor: colors.primaryTint,
  },
  mainCircle: { width: isLargeText ? 68 : 84, backgroundColor: colors.danger },
}));
