import type { Adapters } from '../Adapters';
import { nativeCoreAdapters } from './nativeCoreAdapters';
import { createNativeAudioAdapters } from './createNativeAudioAdapters';
import { createNativeCameraAdapters } from './createNativeCameraAdapters';
import { createNativeDrawingAdapters } from './createNativeDrawingAdapters';

export function createNativeAdapters(): Adapters {
  return {
    ...nativeCoreAdapters,
    ...createNativeDrawingAdapters(),
    ...createNativeCameraAdapters(),
    ...createNativeAudioAdapters(),
  };
}
