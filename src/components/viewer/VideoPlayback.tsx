import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoPlayerHandle } from '../../adapters/CameraAdapters';
import { useAdapters } from '../../context/AdaptersContext';
import { useExclusivePlayback } from '../../hooks/useExclusivePlayback';
import { Button } from '../Button';
import { StatusView } from '../StatusView';
import { ViewerCaption } from './ViewerCaption';

type VideoPlaybackProps = { uri: string; caption: string | null };

export function VideoPlayback({ uri, caption }: VideoPlaybackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { VideoPlayer } = useAdapters();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const playback = useExclusivePlayback(() => playerRef.current?.pause());
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => navigation.addListener('blur', () => playerRef.current?.pause()), [navigation]);

  function handleError(): void {
    playback.release();
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <StatusView
        icon="videocam-off"
        title={t('viewer.unplayableTitle')}
        message={t('viewer.unplayableMessage')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={() => setHasFailed(false)} />
      </StatusView>
    );
  }
  return (
    <>
      <View style={styles.frame}>
        <VideoPlayer
          ref={playerRef}
          uri={uri}
          label={caption ?? t('common.blockKinds.video')}
          onPlayingChange={(isPlaying) => (isPlaying ? playback.claim() : playback.release())}
          onError={handleError}
        />
      </View>
      {caption !== null && <ViewerCaption caption={caption} />}
    </>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
