import type { ReactNode } from 'react';

import type { BlockContent } from '../../types/blockContent';
import { isBlockOfKind } from '../../utils/blockContent';
import { AudioBlockBody } from './AudioBlockBody';
import type { BlockBodyProps } from './BlockBodyProps';
import { DrawingBlockBody } from './DrawingBlockBody';
import { GridBlockBody } from './GridBlockBody';
import { PhotoBlockBody } from './PhotoBlockBody';
import { TextBlockBody } from './TextBlockBody';
import { VideoBlockBody } from './VideoBlockBody';

export function BlockBody({ block, ...props }: BlockBodyProps<BlockContent>): ReactNode {
  return (
    <>
      {isBlockOfKind(block, 'text') && <TextBlockBody block={block} {...props} />}
      {isBlockOfKind(block, 'video') && <VideoBlockBody block={block} {...props} />}
      {isBlockOfKind(block, 'audio') && <AudioBlockBody block={block} {...props} />}
      {isBlockOfKind(block, 'photo') && <PhotoBlockBody block={block} {...props} />}
      {isBlockOfKind(block, 'drawing') && <DrawingBlockBody block={block} {...props} />}
      {isBlockOfKind(block, 'grid') && <GridBlockBody block={block} {...props} />}
    </>
  );
}
