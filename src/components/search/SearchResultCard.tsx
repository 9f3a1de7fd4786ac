import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { BLOCK_KIND_ICONS } from '../../config/icons';
import { spacing } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { SearchResult } from '../../types/search';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

// A snippet is limited in words, and a word can have any length.
const MAX_SNIPPET_LINE_COUNT = 12;

export const SearchResultCard = memo(function SearchResultCard({
  result,
}: {
  result: SearchResult;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  function openResult(): void {
    Keyboard.dismiss();
    switch (result.type) {
      case 'folder':
        return navigation.navigate('Folder', { folderId: result.id });
      case 'classEntry':
        return navigation.navigate('Class', { classId: result.id });
      case 'block':
        return navigation.navigate('Class', {
          classId: result.classId,
          section: result.section,
          blockId: result.id,
        });
      case 'agendaItem':
        return navigation.navigate('Tabs', { screen: 'Agenda', params: { itemId: result.id } });
    }
  }

  const { folder, snippet } = result;
  const location =
    'classNumber' in result
      ? `${folder.name} · ${t('common.className', { number: result.classNumber })}`
      : folder.name;
  const source =
    result.type === 'block'
      ? t(`common.sections.${result.section}`)
      : t(`search.sources.${result.type}`);
  const mediaKind = result.type === 'block' && result.kind !== 'text' ? result.kind : null;
  const spokenParts = [
    snippet.map(({ text }) => text).join(''),
    mediaKind && t(`common.blockKinds.${mediaKind}`),
    location,
    source,
  ];

  return (
    <Card
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={openResult}
      style={styles.card}
      testID="search-result"
    >
      <View style={styles.header}>
        <Badge label={location} color={folder.color} />
        <View style={styles.source}>
          {mediaKind && <Icon name={BLOCK_KIND_ICONS[mediaKind]} size={16} color="textSecondary" />}
          <Text variant="caption" color="textSecondary">
            {source}
          </Text>
        </View>
      </View>
      <Text variant="rowTitle" weight="regular" numberOfLines={MAX_SNIPPET_LINE_COUNT}>
        {snippet.map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text
              key={index}
              color="onHighlight"
              weight="medium"
              style={styles.match}
              testID="search-match"
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  match: { backgroundColor: colors.highlight },
}));
