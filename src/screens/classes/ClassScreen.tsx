import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClassFooter } from '../../components/classes/ClassFooter';
import { ClassHeader } from '../../components/classes/ClassHeader';
import { SectionPage } from '../../components/classes/SectionPage';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TeacherModeBanner } from '../../components/teacher/TeacherModeBanner';
import { spacing } from '../../config/tokens';
import { useAdapters } from '../../context/AdaptersContext';
import { AccentProvider } from '../../context/AppThemeContext';
import { useTeacherModeLifetime } from '../../hooks/useTeacherModeLifetime';
import { useGetClassQuery } from '../../store/endpoints/classEntries';
import { SECTIONS, type Section } from '../../types/records';
import type { RootScreenProps } from '../../types/routes';

export function ClassScreen({ navigation, route }: RootScreenProps<'Class'>): ReactElement {
  const { classId, section = 'general', blockId } = route.params;
  const { t } = useTranslation();
  const { Pager } = useAdapters();
  const query = useGetClassQuery(classId);
  useTeacherModeLifetime(classId);
  // A section loads its blocks when it is shown or swiped to, and then keeps its scroll position.
  const [mountedSections, setMountedSections] = useState<readonly Section[]>([section]);
  if (!mountedSections.includes(section)) {
    setMountedSections([...mountedSections, section]);
  }

  const classWithFolder = query.currentData;
  if (!classWithFolder) {
    return <MissingRecordScreen recordName="class" query={query} />;
  }

  function selectSection(selectedSection: Section | undefined): void {
    navigation.setParams({ section: selectedSection });
  }

  return (
    <AccentProvider color={classWithFolder.folder.color}>
      <Screen
        testID="class-screen"
        header={<ClassHeader {...classWithFolder} section={section} />}
        footer={<ClassFooter {...classWithFolder} section={section} />}
      >
        <TeacherModeBanner classId={classId} />
        <View style={styles.tabs}>
          <SegmentedControl
            label={t('notebook.class.sections')}
            options={SECTIONS.map((name) => ({
              value: name,
              label: t(`common.sections.${name}`),
              testID: `class-tab-${name}`,
            }))}
            value={section}
            onChange={selectSection}
          />
        </View>
        <Pager
          pageIndex={SECTIONS.indexOf(section)}
          onSwipeStart={() => setMountedSections(SECTIONS)}
          onPageChange={(pageIndex) => selectSection(SECTIONS[pageIndex])}
        >
          {SECTIONS.map((name) => (
            <View key={name} aria-hidden={name !== section} style={styles.page}>
              {mountedSections.includes(name) && (
                <SectionPage {...classWithFolder} section={name} highlightedBlockId={blockId} />
              )}
            </View>
          ))}
        </Pager>
      </Screen>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  page: { flex: 1 },
});
