import type { ReactElement } from 'react';

import type { BlockContent } from '../../types/blockContent';
import { isBlockOfKind } from '../../utils/blockContent';
import type { BlockBodyProps } from './BlockBodyProps';
import { TextBlockBody } from './TextBlockBody';
import { PhotoBlockBody } from './PhotoBlockBody';
import { VideoBlockBody } from './VideoBlockBody';
import { AudioBlockBody } from './AudioBlockBody';
import { DrawingBlockBody } from './DrawingBlockBody';

export function BlockBody({ block, ...props }: BlockBodyProps<BlockContent>): ReactElement | null {
  if (isBlockOfKind(block, 'text')) {
    return <TextBlockBody block={block} {...props} />;
  }
  if (isBlockOfKind(block, 'photo')) {
    return <PhotoBlockBody block={block} {...props} />;
  }
  if (isBlockOfKind(block, 'video')) {
    return <VideoBlockBody block={block} {...props} />;
  }
  if (isBlockOfKind(block, 'audio')) {
    return <AudioBlockBody block={block} {...props} />;
  }
  if (isBlockOfKind(block, 'drawing')) {
    return <DrawingBlockBody block={block} {...props} />;
  }
  return null;
}
