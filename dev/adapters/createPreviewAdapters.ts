import type { Adapters } from '../../src/adapters/Adapters';
import { createPreviewCoreAdapters } from './createPreviewCoreAdapters';

export function createPreviewAdapters(): Adapters {
  const core = createPreviewCoreAdapters();
  return {
    ...core,
  };
}
