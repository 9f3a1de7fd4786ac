import type { BlockContent } from '../../types/blockContent';
import type { Block } from '../../types/records';

/** The props of the component that shows one kind of content inside a block's card. */
export type BlockBodyProps<Content extends BlockContent> = {
  block: Block<Content>;
  /** False for protected feedback, and for the student's blocks in teacher mode. */
  canEdit: boolean;
  /** Starts dragging the card. A body that handles presses passes its long press on. */
  onLongPress: (() => void) | undefined;
};
