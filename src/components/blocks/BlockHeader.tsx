import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { BLOCK_KIND_ICONS } from '../../config/icons';
import { MIN_TOUCH_SIZE, spacing } from '../../config/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import type { Block } from '../../types/records';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

type BlockHeaderProps = {
  block: Block;
  onLongPress: (() => void) | undefined;
  onOpenMenu: (title: string) => void;
};

export function BlockHeader({ block, onLongPress, onOpenMenu }: BlockHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();

  const { id: blockId, classId, section, content, createdAt, teacherLabel } = block;
  const isFeedback = block.authorRole === 'teacher';
  const time = formatTime(createdAt);
  const name = `${t(`common.blockKinds.${content.kind}`)}, ${time}`;
  const feedbackDetails = [teacherLabel, `${formatDate(createdAt)}, ${time}`];

  return (
    <View style={styles.header}>
      {/* Not a control: the menu has the same moves as the drag. */}
      <Pressable accessible={false} tabIndex={-1} style={styles.details} onLongPress={onLongPress}>
        {isFeedback ? (
          <Badge label={t('common.teacher')} icon="school" />
        ) : (
          <Icon name={BLOCK_KIND_ICONS[content.kind]} size={16} color="textSecondary" />
        )}
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {isFeedback ? feedbackDetails.filter(Boolean).join(' · ') : time}
        </Text>
      </Pressable>
      {content.kind === 'text' && (
        <IconButton
          icon="volume-high"
          color="primary"
          label={t('notebook.block.readAloud')}
          testID="class-block-read-aloud"
          onPress={() =>
            navigation.navigate('Reader', {
              target: { classId, section },
              blockId,
              startsSpeaking: true,
            })
          }
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        color="textSecondary"
        label={t('notebook.block.menu', { name })}
        testID="class-block-menu"
        onPress={() => onOpenMenu(name)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  details: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  time: { flexShrink: 1 },
});
