import type { Adapters } from '../../src/adapters/Adapters';
import { createPreviewCoreAdapters } from './createPreviewCoreAdapters';
import { createPreviewAudioAdapters } from './createPreviewAudioAdapters';

export function createPreviewAdapters(): Adapters {
  const core = createPreviewCoreAdapters();
  return {
    ...core,
    ...createPreviewAudioAdapters(core),
  };
}
