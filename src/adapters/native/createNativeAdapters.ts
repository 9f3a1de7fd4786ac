import type { Adapters } from '../Adapters';
import { nativeCoreAdapters } from './nativeCoreAdapters';
import { createNativeAudioAdapters } from './createNativeAudioAdapters';
import { createNativeCameraAdapters } from './createNativeCameraAdapters';
import { createNativeDrawingAdapters } from './createNativeDrawingAdapters';
import { createNativeNotesAdapters } from './createNativeNotesAdapters';
import { createNativeBackupAdapters } from './createNativeBackupAdapters';

export function createNativeAdapters(): Adapters {
  return {
    ...nativeCoreAdapters,
    ...createNativeBackupAdapters(),
    ...createNativeNotesAdapters(),
    ...createNativeDrawingAdapters(),
    ...createNativeCameraAdapters(),
    ...createNativeAudioAdapters(),
  };
}
