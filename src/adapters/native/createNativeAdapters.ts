import type { Adapters } from '../Adapters';
import { nativeCoreAdapters } from './nativeCoreAdapters';
import { createNativeAudioAdapters } from './createNativeAudioAdapters';
import { createNativeCameraAdapters } from './createNativeCameraAdapters';

export function createNativeAdapters(): Adapters {
  return {
    ...nativeCoreAdapters,
    ...createNativeCameraAdapters(),
    ...createNativeAudioAdapters(),
  };
}
