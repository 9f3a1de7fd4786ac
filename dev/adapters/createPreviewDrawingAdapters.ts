import type { DrawingAdapters } from '../../src/adapters/DrawingAdapters';
import { createNativeDrawingAdapters } from '../../src/adapters/native/createNativeDrawingAdapters';

export function createPreviewDrawingAdapters(): DrawingAdapters {
  return createNativeDrawingAdapters();
}
