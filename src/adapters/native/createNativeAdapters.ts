import type { Adapters } from '../Adapters';
import { nativeCoreAdapters } from './nativeCoreAdapters';

export function createNativeAdapters(): Adapters {
  return {
    ...nativeCoreAdapters,
  };
}
