import { listSectionBlocks } from '../src/db/repositories/blocks';
import { loadFonts } from '../src/services/drawing/paintText';
import { storeRender } from '../src/services/drawing/render';
import { importImage } from '../src/services/images';
import type { DrawingContent } from '../src/types/blockContent';
import type { Drawing } from '../src/types/drawing';
import type { BlockTarget } from '../src/types/records';
import { isBlockOfKind } from '../src/utils/blockContent';
import { createDrawingContent } from '../src/utils/drawing/content';
import { parseDocument } from '../src/utils/drawing/document';
import { createDrawing } from '../src/utils/drawing/operations';
import { getMediaPaths } from '../src/utils/mediaPaths';
import type { TestContext } from './createTestContext';
import { createTestBlock } from './factories';
import { createJpeg } from './imageFixtures';

export async function createTestDrawingContent(
  context: TestContext,
  changes: Partial<Drawing> = {},
): Promise<DrawingContent> {
  const drawing = { ...createDrawing(null), ...changes };
  const assets = { fonts: await loadFonts(context), photo: null };
  const renderFileId = await storeRender(context, drawing, assets);
  return createDrawingContent(drawing, { backgroundFileId: null, renderFileId, caption: null });
}

/** A dark green 3:4 photo. */
export async function createBoardPhotoBlock(context: TestContext, target: BlockTarget) {
  const uri = context.adapters.fileStorage.addExternalFile(await createJpeg(300, 400), 'jpg');
  const photo = await importImage(context, uri);
  return createTestBlock(context, target, { kind: 'photo', ...photo, caption: null });
}

/** Returns the section's drawings as they are stored, each with its document and PNG. */
export async function readDrawings({ database, adapters }: TestContext, target: BlockTarget) {
  const blocks = await database.read((session) => listSectionBlocks(session, target));
  return blocks
    .filter((block) => isBlockOfKind(block, 'drawing'))
    .map((block) => {
      const parsed = parseDocument(block.content.strokesJson);
      if (parsed.status !== 'valid') throw new Error(`Block ${block.id} is ${parsed.status}`);
      const { localPath } = getMediaPaths(block.content.renderFileId!, 'image/png');
      return { ...block, ...parsed.document, png: adapters.fileStorage.files.get(localPath)! };
    });
}
