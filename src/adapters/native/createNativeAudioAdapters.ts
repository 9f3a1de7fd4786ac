import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { AudioAdapters } from '../AudioAdapters';
import { createNativeAudioRecorder } from './createNativeAudioRecorder';
import { nativeFileStorage } from './nativeFileStorage';
import { playNativeAudio } from './playNativeAudio';
import { setNativeAudioMode } from './setNativeAudioMode';

export function createNativeAudioAdapters(): AudioAdapters {
  return {
    audioRecorder: createNativeAudioRecorder(nativeFileStorage),
    playAudio: playNativeAudio,
    setAudioMode: setNativeAudioMode,
    keepAwake: { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake },
  };
}
