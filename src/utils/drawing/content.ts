import { RENDER_LONG_SIDE_PX } from '../../config/drawing';
import type { DrawingContent } from '../../types/blockContent';
import type { Drawing } from '../../types/drawing';
import { getPlainText, serializeDocument } from './document';
import { scaleToLongSide } from './geometry';

type ContentReferences = Pick<DrawingContent, 'backgroundFileId' | 'renderFileId' | 'caption'>;

export function createDrawingContent(
  drawing: Drawing,
  references: ContentReferences,
): DrawingContent {
  return {
    kind: 'drawing',
    strokesJson: serializeDocument(drawing),
    plain: getPlainText(drawing),
    background: drawing.background,
    ...scaleToLongSide(drawing.page, RENDER_LONG_SIDE_PX),
    ...references,
  };
}
