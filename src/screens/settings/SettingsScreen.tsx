import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExactAlarmRow } from '../../components/agenda/ExactAlarmRow';
import { BackupSettingsRow } from '../../components/backup/BackupSettingsRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { SpeechRateRow } from '../../components/settings/SpeechRateRow';
import { TextSizeCard } from '../../components/settings/TextSizeCard';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { RecentlyDeletedRow } from '../../components/trash/RecentlyDeletedRow';
import { useGetTeacherPinStatusQuery } from '../../store/endpoints/teacherPin';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';
import { LANGUAGES } from '../../types/records';

const APPEARANCE_ICONS = [
  { value: 'system', icon: 'phone-portrait' },
  { value: 'light', icon: 'sunny' },
  { value: 'dark', icon: 'moon' },
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const { data: pinStatus } = useGetTeacherPinStatusQuery();

  const appearanceOptions = APPEARANCE_ICONS.map(({ value, icon }) => ({
    value,
    icon,
    label: t(`settings.appearances.${value}`),
    testID: `settings-appearance-${value}`,
  }));
  const languageOptions = LANGUAGES.map((language) => ({
    value: language,
    label: t(`common.languages.${language}`),
    testID: `settings-language-${language}`,
  }));

  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} leading="none" />}
      isScrollable
      testID="settings-screen"
    >
      <SectionLabel label={t('settings.reading')} />
      <TextSizeCard />
      <RowGroup>
        <SwitchRow
          icon="reorder-four"
          iconColor="amber"
          title={t('settings.wideSpacing')}
          subtitle={t('settings.wideSpacingHint')}
          value={settings.hasWideSpacing}
          onChange={(hasWideSpacing) => dispatch(updateSettings({ hasWideSpacing }))}
          testID="settings-wide-spacing"
        />
        <SwitchRow
          icon="eye"
          iconColor="pink"
          title={t('settings.highContrast')}
          value={settings.isHighContrast}
          onChange={(isHighContrast) => dispatch(updateSettings({ isHighContrast }))}
          testID="settings-high-contrast"
        />
        <SpeechRateRow />
        <ChoiceRow
          icon="contrast"
          iconColor="slate"
          title={t('settings.appearance')}
          options={appearanceOptions}
          value={settings.appearance}
          onChange={(appearance) => dispatch(updateSettings({ appearance }))}
          testID="settings-appearance"
        />
        <ChoiceRow
          icon="language"
          iconColor="blue"
          title={t('settings.language')}
          options={languageOptions}
          value={settings.language}
          onChange={(language) => dispatch(updateSettings({ language }))}
          testID="settings-language"
        />
      </RowGroup>

      <SectionLabel label={t('settings.notebook')} />
      <RowGroup>
        <Row
          icon="school"
          iconColor="purple"
          title={t('teacher.pin.title')}
          value={pinStatus && t(pinStatus.hasPin ? 'settings.pinOn' : 'settings.pinOff')}
          onPress={() => navigation.navigate('TeacherPinSettings')}
          testID="settings-teacher-pin"
        />
        <ExactAlarmRow />
        <BackupSettingsRow />
        <RecentlyDeletedRow />
      </RowGroup>

      <Text variant="caption" color="textSecondary" align="center">
        {[t('common.appName'), Constants.expoConfig?.version].join(' ')}
      </Text>
    </Screen>
  );
}
