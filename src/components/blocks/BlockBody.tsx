import type { ReactElement } from 'react';

import type { BlockContent } from '../../types/blockContent';
import { isBlockOfKind } from '../../utils/blockContent';
import type { BlockBodyProps } from './BlockBodyProps';
import { TextBlockBody } from './TextBlockBody';

export function BlockBody({ block, ...props }: BlockBodyProps<BlockContent>): ReactElement | null {
  if (isBlockOfKind(block, 'text')) {
    return <TextBlockBody block={block} {...props} />;
  }
  return null;
}
