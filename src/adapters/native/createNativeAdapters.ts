import type { Adapters } from '../Adapters';
import { nativeCoreAdapters } from './nativeCoreAdapters';
import { createNativeAudioAdapters } from './createNativeAudioAdapters';
import { createNativeCameraAdapters } from './createNativeCameraAdapters';
import { createNativeDrawingAdapters } from './createNativeDrawingAdapters';
import { createNativeNotesAdapters } from './createNativeNotesAdapters';
import { createNativeBackupAdapters } from './createNativeBackupAdapters';
import { createNativeLibraryAdapters } from './createNativeLibraryAdapters';
import { createNativeAgendaAdapters } from './createNativeAgendaAdapters';

export function createNativeAdapters(): Adapters {
  return {
    ...nativeCoreAdapters,
    ...createNativeAgendaAdapters(),
    ...createNativeLibraryAdapters(),
    ...createNativeBackupAdapters(),
    ...createNativeNotesAdapters(),
    ...createNativeDrawingAdapters(),
    ...createNativeCameraAdapters(),
    ...createNativeAudioAdapters(),
  };
}
