import { FONT_ASSETS } from '../../config/fonts';
import type { DrawingAdapters } from '../DrawingAdapters';

export function createNativeDrawingAdapters(): DrawingAdapters {
  return { drawingFont: FONT_ASSETS.Lexend_500Medium };
}
