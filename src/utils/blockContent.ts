import type { BlockContent, BlockKind, ContentOfKind } from '../types/blockContent';
import type { Block } from '../types/records';

export function isBlockOfKind<Kind extends BlockKind>(
  block: Block,
  kind: Kind,
): block is Block<ContentOfKind<Kind>> {
  return block.content.kind === kind;
}

export function getCaption(content: BlockContent): string | null {
  return content.kind === 'text' ? null : content.caption;
}

/** Returns the ids of the files that `content` references, the main file first. */
export function getFileIds(content: BlockContent): string[] {
  switch (content.kind) {
    case 'text':
    case 'grid':
      return [];
    case 'photo':
    case 'audio':
      return [content.fileId];
    case 'video':
      return [content.fileId, content.posterFileId].filter((id) => id !== null);
    case 'drawing':
      return [content.renderFileId, content.backgroundFileId].filter((id) => id !== null);
  }
}
