import { beginCapture, storeCapturedFile } from '../src/services/captures';
import type { ServiceContext } from '../src/services/ServiceContext';
import type { AudioContent } from '../src/types/blockContent';
import type { BlockTarget } from '../src/types/records';
import { createTestBlock } from './factories';
import { createFinishedMp4 } from './mp4Files';

export async function createTestRecording(
  context: ServiceContext,
  target: BlockTarget,
  overrides: Partial<AudioContent> = {},
) {
  const file = await beginCapture(context, 'audio/mp4');
  const content: AudioContent = {
    kind: 'audio',
    fileId: file.id,
    durationSec: 100,
    levels: [10, 80, 40],
    bookmarksMs: [],
    caption: null,
    ...overrides,
  };
  const bytes = createFinishedMp4(content.durationSec * 1000);
  await storeCapturedFile(context, file, { source: { bytes } });
  return { file, block: await createTestBlock(context, target, content) };
}
