import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { getTextMetrics } from '../../config/typography';
import { useAppTheme } from '../../context/AppThemeContext';
import type { Paragraph, RichText } from '../../types/richText';
import { getListMarkers } from '../../utils/richText/paragraphs';
import { Text } from '../Text';
import { TextSpans } from './TextSpans';

/** Renders a document with native text. */
export function RichTextView({ paragraphs }: { paragraphs: RichText }): ReactNode {
  const markers = getListMarkers(paragraphs);
  const markerStyle = { minWidth: getTextMetrics(useAppTheme(), 'note').fontSize };

  return paragraphs.map((paragraph, index) => (
    <View key={index} style={[styles.line, paragraph.type === 'heading' && styles.heading]}>
      {markers[index] && (
        <Text variant="note" style={markerStyle}>
          {markers[index]}
        </Text>
      )}
      <ParagraphText paragraph={paragraph} />
    </View>
  ));
}

function ParagraphText({ paragraph: { type, spans } }: { paragraph: Paragraph }): ReactNode {
  return (
    <Text variant={type === 'heading' ? 'noteHeading' : 'note'} style={styles.text}>
      {/* Text without characters has no height. */}
      {spans.length > 0 ? <TextSpans spans={spans} /> : '\u00a0'}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  heading: { paddingVertical: 2 },
  text: { flex: 1 },
});
