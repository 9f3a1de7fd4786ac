import type { Adapters } from '../../src/adapters/Adapters';
import { createPreviewCoreAdapters } from './createPreviewCoreAdapters';
import { createPreviewAudioAdapters } from './createPreviewAudioAdapters';
import { createPreviewCameraAdapters } from './createPreviewCameraAdapters';
import { createPreviewDrawingAdapters } from './createPreviewDrawingAdapters';

export function createPreviewAdapters(): Adapters {
  const core = createPreviewCoreAdapters();
  return {
    ...core,
    ...createPreviewDrawingAdapters(),
    ...createPreviewCameraAdapters(),
    ...createPreviewAudioAdapters(core),
  };
}
