import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';

import { BLOCK_KIND_ICONS } from '../../config/icons';
import { radius, spacing } from '../../config/tokens';
import { getTextMetrics } from '../../config/typography';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { splitWords, type Sentence } from '../../utils/speech/sentences';
import { Badge } from '../Badge';
import { TextSpans } from '../notes/TextSpans';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const WORD_PADDING_EM = 0.15;

type SentenceRowProps = {
  sentence: Sentence;
  index: number;
  zoom: number;
  isCurrent: boolean;
  isDimmed: boolean;
  showsBlockKind: boolean;
  wordOffset: number | null;
  onSelect: (index: number) => void;
  /** Reports the spoken word's frame, relative to the first line of the sentence. */
  onWordLayout: (index: number, frame: LayoutRectangle) => void;
};

// Each word is its own view. That gives the spoken word a frame to scroll to, and at 5× it avoids
// one text layer many screens tall.
export const SentenceRow = memo(function SentenceRow({
  sentence,
  index,
  zoom,
  isCurrent,
  isDimmed,
  showsBlockKind,
  wordOffset,
  onSelect,
  onWordLayout,
}: SentenceRowProps): ReactNode {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const styles = useStyles();
  const words = useMemo(() => splitWords(sentence), [sentence]);
  const spokenWord = wordOffset === null ? undefined : words.find(({ end }) => end > wordOffset);
  const { paragraph, listMarker, isParagraphStart, blockKind } = sentence;

  const weight = paragraph.type === 'heading' ? 'semibold' : 'regular';
  const color = isDimmed ? 'textSecondary' : 'text';
  // The size of a title with the proportions of a note.
  const noteMetrics = getTextMetrics(theme, 'note');
  const fontSize = getTextMetrics(theme, 'title').fontSize * zoom;
  const wordStyle = {
    fontSize,
    lineHeight: Math.round((fontSize * noteMetrics.lineHeight) / noteMetrics.fontSize),
    letterSpacing: (fontSize * noteMetrics.letterSpacing) / noteMetrics.fontSize,
    paddingHorizontal: fontSize * WORD_PADDING_EM + noteMetrics.letterSpacing,
  };

  return (
    <View style={[styles.row, isParagraphStart && styles.paragraphStart]}>
      {showsBlockKind && blockKind && (
        <View style={styles.blockKind}>
          <Badge label={t(`common.blockKinds.${blockKind}`)} icon={BLOCK_KIND_ICONS[blockKind]} />
        </View>
      )}
      <Touchable
        aria-label={sentence.text}
        accessibilityHint={t('reader.selectSentenceHint')}
        onPress={() => onSelect(index)}
        style={[styles.sentence, isCurrent && styles.currentSentence]}
        testID={isCurrent ? 'reader-current-sentence' : 'reader-sentence'}
      >
        {listMarker && isParagraphStart && (
          <Text color={color} style={wordStyle}>
            {listMarker}
          </Text>
        )}
        {words.map((word) =>
          word === spokenWord ? (
            <Text
              // A new key mounts a new view, which reports its layout.
              key={`spoken ${word.start}`}
              weight={weight}
              color="onHighlight"
              onLayout={({ nativeEvent }) => onWordLayout(index, nativeEvent.layout)}
              style={[styles.word, styles.spokenWord, wordStyle]}
              testID="reader-current-word"
            >
              <TextSpans spans={word.spans} />
            </Text>
          ) : (
            <Text key={word.start} weight={weight} color={color} style={[styles.word, wordStyle]}>
              <TextSpans spans={word.spans} />
            </Text>
          ),
        )}
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingLeft: spacing.xs, paddingRight: spacing.md },
  paragraphStart: { paddingTop: spacing.sm },
  blockKind: { alignItems: 'flex-start', paddingLeft: spacing.md, paddingTop: spacing.sm },
  sentence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 6,
    paddingLeft: spacing.sm,
    borderLeftWidth: 3,
    borderLeftColor: colors.background,
  },
  currentSentence: { borderLeftColor: colors.primary },
  word: { maxWidth: '100%' },
  spokenWord: { overflow: 'hidden', borderRadius: radius.small, backgroundColor: colors.highlight },
}));
