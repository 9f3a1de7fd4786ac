import { setAudioModeAsync } from 'expo-audio';

import type { AudioMode } from '../AudioAdapters';

export function setNativeAudioMode(mode: AudioMode): Promise<void> {
  // iOS resets every omitted field, so each call passes all of them.
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    allowsBackgroundRecording: false,
    shouldRouteThroughEarpiece: false,
  });
}
