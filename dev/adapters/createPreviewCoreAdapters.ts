import type { CoreAdapters } from '../../src/adapters/Adapters';
import { createPreviewConnection } from './createPreviewConnection';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { previewFileStorage } from './previewFileStorage';
import { PreviewPager } from './PreviewPager';
import { previewSecureStorage } from './previewSecureStorage';

export function createPreviewCoreAdapters(): CoreAdapters {
  const connection = createPreviewConnection();
  return {
    openDatabase: async () => connection,
    fileStorage: previewFileStorage,
    secureStorage: previewSecureStorage,
    Pager: PreviewPager,
    DateTimePicker: PreviewDateTimePicker,
  };
}
