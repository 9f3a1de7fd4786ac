import { memo, useState, type ReactElement } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { spacing } from '../../config/tokens';
import { AccentProvider } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useBlockMenuActions } from '../../hooks/useBlockMenuActions';
import { useCanEditBlock } from '../../hooks/useCanEditBlock';
import { playHaptic } from '../../lib/haptics';
import type { Block } from '../../types/records';
import { getCaption } from '../../utils/blockContent';
import { BlockUploadStatus } from '../backup/BlockUploadStatus';
import { Card } from '../Card';
import { ExportSheet } from '../export/ExportSheet';
import { Text } from '../Text';
import { BlockBody } from './BlockBody';
import { BlockHeader } from './BlockHeader';
import { CaptionSheet } from './CaptionSheet';
import { MoveBlockSheet } from './MoveBlockSheet';

type BlockCardProps = {
  block: Block;
  index: number;
  isLast: boolean;
  isHighlighted: boolean;
  onMoveToIndex: (block: Block, toIndex: number) => void;
};

export const BlockCard = memo(function BlockCard({
  block,
  index,
  isLast,
  isHighlighted,
  onMoveToIndex,
}: BlockCardProps): ReactElement {
  const styles = useStyles();
  const drag = useReorderableDrag();
  const showMenu = useActionMenu();
  const canEdit = useCanEditBlock(block);
  const [openSheet, setOpenSheet] = useState<'caption' | 'export' | 'move' | null>(null);
  const getMenuActions = useBlockMenuActions(block, {
    onEditCaption: () => setOpenSheet('caption'),
    onSharePdf: () => setOpenSheet('export'),
    onMove: () => setOpenSheet('move'),
    onMoveUp: index === 0 ? null : () => onMoveToIndex(block, index - 1),
    onMoveDown: isLast ? null : () => onMoveToIndex(block, index + 1),
  });

  function startDrag(): void {
    playHaptic('selection');
    drag();
  }

  const onLongPress = canEdit ? startDrag : undefined;
  const caption = getCaption(block.content);
  const card = (
    <Card
      isPadded={false}
      testID={`class-block-${block.content.kind}`}
      style={[styles.card, isHighlighted && styles.highlightedCard]}
    >
      <BlockHeader
        block={block}
        onLongPress={onLongPress}
        onOpenMenu={(title) => showMenu({ title, actions: getMenuActions() })}
      />
      <BlockBody block={block} canEdit={canEdit} onLongPress={onLongPress} />
      {caption !== null && <Text style={styles.caption}>{caption}</Text>}
      <BlockUploadStatus block={block} />
    </Card>
  );

  return (
    <>
      {block.authorRole === 'teacher' ? (
        <AccentProvider color="purple">{card}</AccentProvider>
      ) : (
        card
      )}
      {openSheet === 'caption' && <CaptionSheet block={block} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'export' && (
        <ExportSheet
          scope={{ type: 'block', blockId: block.id }}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'move' && <MoveBlockSheet block={block} onClose={() => setOpenSheet(null)} />}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden' },
  highlightedCard: { borderWidth: 2, borderColor: colors.primary },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
