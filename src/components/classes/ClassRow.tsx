import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SECTION_ICONS } from '../../config/icons';
import { radius, spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useFormatters } from '../../hooks/useFormatters';
import type { ClassSummary } from '../../types/notebook';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

type ClassRowProps = {
  summary: ClassSummary;
  onPress: (summary: ClassSummary) => void;
  onLongPress: (summary: ClassSummary) => void;
};

export const ClassRow = memo(function ClassRow({
  summary,
  onPress,
  onLongPress,
}: ClassRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isLargeText, fontScale } = useAppTheme();
  const styles = useStyles();

  const { number, title, sectionsWithContent } = summary;
  const name = t('common.className', { number });
  const date = formatDate(summary.date);
  const sections = sectionsWithContent.map((section) => t(`common.sections.${section}`)).join(', ');
  const labelParts = [name, title, date, sections && t('notebook.class.hasContent', { sections })];

  return (
    <Card
      testID="folder-class-row"
      aria-label={labelParts.filter(Boolean).join('. ')}
      style={styles.card}
      onPress={() => onPress(summary)}
      onLongPress={() => onLongPress(summary)}
    >
      {!isLargeText && (
        <View style={styles.numberTile}>
          <Text variant="heading" weight="bold" color="primary">
            {number}
          </Text>
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="rowTitle">{title ?? name}</Text>
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {title ? `${name} · ${date}` : date}
          </Text>
          <View style={styles.icons}>
            {sectionsWithContent.map((section) => (
              <Icon
                key={section}
                name={SECTION_ICONS[section]}
                size={17 * fontScale}
                color="primary"
              />
            ))}
          </View>
        </View>
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  numberTile: {
    minWidth: 52,
    minHeight: 52,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  icons: { flexDirection: 'row', gap: 6 },
}));
