import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import type { TextContent } from '../../types/blockContent';
import { createExcerpt } from '../../utils/richText/createExcerpt';
import { Button } from '../Button';
import { RichTextView } from '../notes/RichTextView';
import { Touchable } from '../Touchable';
import type { BlockBodyProps } from './BlockBodyProps';

export function TextBlockBody({
  block,
  canEdit,
  onLongPress,
}: BlockBodyProps<TextContent>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { html } = block.content;
  const { paragraphs, isTruncated } = useMemo(() => createExcerpt(html), [html]);
  const params = { blockId: block.id, target: { classId: block.classId, section: block.section } };

  const openEditor = () => navigation.navigate('TextEditor', params);
  const openReader = () => navigation.navigate('Reader', { ...params, startsSpeaking: false });

  return (
    <>
      <Touchable
        accessibilityHint={t(canEdit ? 'notes.card.editHint' : 'notes.card.viewHint')}
        onPress={canEdit ? openEditor : openReader}
        onLongPress={onLongPress}
        style={styles.content}
        testID="note-body"
      >
        <RichTextView paragraphs={paragraphs} />
      </Touchable>
      {isTruncated && (
        <View style={styles.content}>
          <Button
            label={t('notes.card.keepReading')}
            icon="book-outline"
            variant="tinted"
            onPress={openReader}
            testID="note-keep-reading"
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
