import type { Adapters } from '../Adapters';
import { createNativeAgendaAdapters } from './createNativeAgendaAdapters';
import { createNativeAudioAdapters } from './createNativeAudioAdapters';
import { createNativeBackupAdapters } from './createNativeBackupAdapters';
import { createNativeCameraAdapters } from './createNativeCameraAdapters';
import { createNativeDrawingAdapters } from './createNativeDrawingAdapters';
import { createNativeLibraryAdapters } from './createNativeLibraryAdapters';
import { createNativeNotesAdapters } from './createNativeNotesAdapters';
import { nativeCoreAdapters } from './nativeCoreAdapters';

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
