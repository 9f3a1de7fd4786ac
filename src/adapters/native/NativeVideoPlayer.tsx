import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '../CameraAdapters';

export function NativeVideoPlayer({
  ref,
  uri,
  label,
  onPlayingChange,
  onError,
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri);

  useImperativeHandle(ref, () => ({ pause: () => player.pause() }));
  useEventListener(player, 'playingChange', ({ isPlaying }) => onPlayingChange(isPlaying));
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });

  useEffect(() => player.play(), [player]);

  return (
    <VideoView
      player={player}
      style={styles.video}
      aria-label={label}
      contentFit="contain"
      nativeControls
      // Android's own full-screen mode is another activity, which pauses JavaScript.
      fullscreenOptions={{ enable: false }}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
