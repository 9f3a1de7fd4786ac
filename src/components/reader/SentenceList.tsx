import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { spacing } from '../../config/tokens';
import type { ReadAloud } from '../../hooks/useReadAloud';
import { useReaderScroll } from '../../hooks/useReaderScroll';
import type { Sentence } from '../../utils/speech/sentences';
import { MIN_ZOOM } from '../../utils/zoom';
import { ZoomButtons } from '../viewer/ZoomButtons';
import { SentenceRow } from './SentenceRow';
import { TextZoomView } from './TextZoomView';

type SentenceListProps = {
  sentences: Sentence[];
  readAloud: ReadAloud;
  showsBlockKinds: boolean;
  showsZoomButtons: boolean;
};

export function SentenceList({
  sentences,
  readAloud: { isPlaying, sentenceIndex, wordOffset, selectSentence },
  showsBlockKinds,
  showsZoomButtons,
}: SentenceListProps): ReactNode {
  const listRef = useRef<FlashListRef<Sentence>>(null);
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [scrollGesture] = useState(() => Gesture.Native());
  const { followWord, suspendFollowing, setZoomAnchor } = useReaderScroll(
    listRef,
    sentenceIndex,
    zoom,
  );

  function changeZoom(nextZoom: number, focalY: number): void {
    setZoomAnchor(focalY);
    setZoom(nextZoom);
  }

  const renderScrollView = useCallback(
    (props: ScrollViewProps) => (
      <GestureDetector gesture={scrollGesture} touchAction="pan-y">
        <ScrollView {...props} />
      </GestureDetector>
    ),
    [scrollGesture],
  );

  return (
    <>
      <TextZoomView zoom={zoom} onZoomChange={changeZoom} scrollGesture={scrollGesture}>
        <FlashList
          ref={listRef}
          data={sentences}
          renderItem={({ item, index }) => (
            <SentenceRow
              sentence={item}
              index={index}
              zoom={zoom}
              isCurrent={index === sentenceIndex}
              isDimmed={isPlaying && sentenceIndex !== null && index !== sentenceIndex}
              showsBlockKind={showsBlockKinds}
              wordOffset={index === sentenceIndex ? wordOffset : null}
              onSelect={selectSentence}
              onWordLayout={followWord}
            />
          )}
          renderScrollComponent={renderScrollView}
          maintainVisibleContentPosition={{ disabled: true }}
          onScrollBeginDrag={suspendFollowing}
          contentContainerStyle={styles.listContent}
        />
      </TextZoomView>
      {showsZoomButtons && (
        <View style={styles.zoomButtons}>
          <ZoomButtons level={zoom} onChange={(level) => changeZoom(level, 0)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingBottom: spacing.xxxl },
  zoomButtons: { alignItems: 'center', padding: spacing.sm },
});
