import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { SECTION_ICONS } from '../../config/icons';
import { spacing } from '../../config/tokens';
import { useActor } from '../../hooks/useActor';
import { useScrollToBlock } from '../../hooks/useScrollToBlock';
import { useShowError } from '../../hooks/useShowError';
import { playHaptic } from '../../lib/haptics';
import { useListBlocksQuery, useReorderBlockMutation } from '../../store/endpoints/blocks';
import type { ClassWithFolder } from '../../types/notebook';
import type { Block, Section } from '../../types/records';
import { BlockCard } from '../blocks/BlockCard';
import { ErrorView } from '../ErrorView';
import { SkeletonRows } from '../SkeletonRows';
import { StatusView } from '../StatusView';
import { SectionNotices } from './SectionNotices';

// Just past Pressable's 500 ms long press, so that a swipe still reaches the pager.
const DRAG_ACTIVATION_MS = 520;

type SectionPageProps = ClassWithFolder & {
  section: Section;
  /** The block that a search result opened. */
  highlightedBlockId: string | undefined;
};

export function SectionPage({
  classEntry,
  section,
  highlightedBlockId,
}: SectionPageProps): ReactElement {
  const { t } = useTranslation();
  const showError = useShowError();
  const target = useMemo(() => ({ classId: classEntry.id, section }), [classEntry.id, section]);
  const actor = useActor(classEntry.id);
  const { data: blocks, error, refetch } = useListBlocksQuery(target);
  const [reorderBlock] = useReorderBlockMutation();
  const scrollProps = useScrollToBlock(blocks, highlightedBlockId);
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_ACTIVATION_MS));
  const blockCount = blocks?.length ?? 0;

  const moveToIndex = useCallback(
    (block: Block, toIndex: number) => {
      playHaptic('impact');
      AccessibilityInfo.announceForAccessibility(
        t('notebook.block.reordered', { position: toIndex + 1, count: blockCount }),
      );
      reorderBlock({ blockId: block.id, toIndex, target, actor }).unwrap().catch(showError);
    },
    [actor, blockCount, reorderBlock, showError, t, target],
  );

  if (error) {
    return <ErrorView error={error} onRetry={refetch} />;
  }
  if (!blocks) {
    return <SkeletonRows rowCount={3} rowHeight={120} />;
  }
  return (
    <ReorderableList
      {...scrollProps}
      testID={`class-section-${section}`}
      data={blocks}
      keyExtractor={getBlockKey}
      panGesture={panGesture}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<SectionNotices classEntry={classEntry} section={section} />}
      ListEmptyComponent={
        <StatusView
          icon={SECTION_ICONS[section]}
          title={t(`notebook.class.empty.${section}.title`)}
          message={t(`notebook.class.empty.${section}.message`)}
        />
      }
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          <BlockCard
            block={item}
            index={index}
            isLast={index === blockCount - 1}
            isHighlighted={item.id === highlightedBlockId}
            onMoveToIndex={moveToIndex}
          />
        </View>
      )}
      onReorder={({ from, to }) => {
        const block = blocks[from];
        if (block) {
          moveToIndex(block, to);
        }
      }}
    />
  );
}

function getBlockKey(block: Block): string {
  return block.id;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  cell: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
