import type { AudioAdapters } from '../../src/adapters/AudioAdapters';
import type { FileStorage } from '../../src/adapters/FileStorage';
import { playNativeAudio } from '../../src/adapters/native/playNativeAudio';
import { setNativeAudioMode } from '../../src/adapters/native/setNativeAudioMode';
import { createPreviewAudioRecorder } from './createPreviewAudioRecorder';

export function createPreviewAudioAdapters({
  fileStorage,
}: {
  fileStorage: FileStorage;
}): AudioAdapters {
  return {
    audioRecorder: createPreviewAudioRecorder(fileStorage),
    playAudio: playNativeAudio,
    setAudioMode: setNativeAudioMode,
    // The preview keeps recording when the display sleeps, so it needs no wake lock.
    keepAwake: { activate: async () => {}, deactivate: async () => {} },
  };
}
