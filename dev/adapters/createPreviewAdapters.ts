import type { Adapters } from '../../src/adapters/Adapters';
import { createPreviewCoreAdapters } from './createPreviewCoreAdapters';
import { createPreviewAudioAdapters } from './createPreviewAudioAdapters';
import { createPreviewCameraAdapters } from './createPreviewCameraAdapters';
import { createPreviewDrawingAdapters } from './createPreviewDrawingAdapters';
import { createPreviewNotesAdapters } from './createPreviewNotesAdapters';
import { createPreviewBackupAdapters } from './createPreviewBackupAdapters';
import { createPreviewLibraryAdapters } from './createPreviewLibraryAdapters';
import { createPreviewAgendaAdapters } from './createPreviewAgendaAdapters';

export function createPreviewAdapters(): Adapters {
  const core = createPreviewCoreAdapters();
  return {
    ...core,
    ...createPreviewAgendaAdapters(),
    ...createPreviewLibraryAdapters(),
    ...createPreviewBackupAdapters(),
    ...createPreviewNotesAdapters(),
    ...createPreviewDrawingAdapters(),
    ...createPreviewCameraAdapters(),
    ...createPreviewAudioAdapters(core),
  };
}
