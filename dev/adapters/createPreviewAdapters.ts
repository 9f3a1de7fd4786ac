import type { Adapters } from '../../src/adapters/Adapters';
import { createPreviewCoreAdapters } from './createPreviewCoreAdapters';
import { createPreviewAudioAdapters } from './createPreviewAudioAdapters';
import { createPreviewCameraAdapters } from './createPreviewCameraAdapters';

export function createPreviewAdapters(): Adapters {
  const core = createPreviewCoreAdapters();
  return {
    ...core,
    ...createPreviewCameraAdapters(),
    ...createPreviewAudioAdapters(core),
  };
}
