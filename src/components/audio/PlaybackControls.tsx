import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import type { AudioPlaybackControls } from '../../hooks/useAudioPlayback';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration } from '../../utils/formatting';
import { Chip } from '../Chip';
import { Text } from '../Text';

const SKIP_SEC = 10;

/** The position, skip buttons and speed of a recording that has been started. */
export function PlaybackControls({ playback }: { playback: AudioPlaybackControls }): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const { positionMs, rate, seek, selectNextRate } = playback;
  const rateText = `${format.formatDecimal(rate, Number.isInteger(rate * 2) ? 1 : 2)}×`;

  return (
    <View style={styles.row}>
      <Text
        variant="caption"
        weight="semibold"
        color="primary"
        style={styles.position}
        testID="audio-position"
      >
        {formatDuration(positionMs / 1000)}
      </Text>
      <Chip
        icon="play-back"
        label={String(SKIP_SEC)}
        aria-label={t('audio.player.skipBack', { seconds: SKIP_SEC })}
        onPress={() => seek(positionMs - SKIP_SEC * 1000)}
      />
      <Chip
        trailingIcon="play-forward"
        label={String(SKIP_SEC)}
        aria-label={t('audio.player.skipForward', { seconds: SKIP_SEC })}
        onPress={() => seek(positionMs + SKIP_SEC * 1000)}
      />
      <Chip
        label={rateText}
        aria-label={t('audio.player.speed', { rate: rateText })}
        onPress={selectNextRate}
        testID="audio-speed"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  position: { flexGrow: 1, minWidth: 48 },
});
