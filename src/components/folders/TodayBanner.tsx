import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/tokens';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useCountAgendaGroupsQuery } from '../../store/endpoints/agenda';
import { useGetLatestClassQuery } from '../../store/endpoints/classEntries';
import { Button } from '../Button';
import { GradientBanner } from '../GradientBanner';
import { Text } from '../Text';

export function TodayBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate } = useFormatters();
  const now = useCurrentTime();
  const { data: latest } = useGetLatestClassQuery();
  const { data: counts } = useCountAgendaGroupsQuery(now);
  const dueSummary = (['today', 'overdue'] as const)
    .filter((group) => counts?.[group])
    .map((group) => t(`agenda.headline.${group}`, { count: counts?.[group] ?? 0 }))
    .join(', ');

  return (
    <GradientBanner icon="book">
      <Text variant="caption" color="onBannerSecondary">
        {formatLongDate(now)}
      </Text>
      <Text variant="heading" color="onBanner">
        {counts ? dueSummary || t('agenda.headline.none') : ' '}
      </Text>
      {latest && (
        <Button
          variant="onBanner"
          icon="arrow-forward-circle"
          label={t('notebook.folders.continue', {
            folder: latest.folder.name,
            number: latest.classEntry.number,
          })}
          testID="folders-continue"
          style={styles.button}
          onPress={() => navigation.navigate('Class', { classId: latest.classEntry.id })}
        />
      )}
    </GradientBanner>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
