import type { Adapters } from '../Adapters';
import { nativeCoreAdapters } from './nativeCoreAdapters';
import { createNativeAudioAdapters } from './createNativeAudioAdapters';

export function createNativeAdapters(): Adapters {
  return {
    ...nativeCoreAdapters,
    ...createNativeAudioAdapters(),
  };
}
