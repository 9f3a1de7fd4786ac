import type { Adapters } from '../../src/adapters/Adapters';
import { createPreviewAgendaAdapters } from './createPreviewAgendaAdapters';
import { createPreviewAudioAdapters } from './createPreviewAudioAdapters';
import { createPreviewBackupAdapters } from './createPreviewBackupAdapters';
import { createPreviewCameraAdapters } from './createPreviewCameraAdapters';
import { createPreviewCoreAdapters } from './createPreviewCoreAdapters';
import { createPreviewDrawingAdapters } from './createPreviewDrawingAdapters';
import { createPreviewLibraryAdapters } from './createPreviewLibraryAdapters';
import { createPreviewNotesAdapters } from './createPreviewNotesAdapters';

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
