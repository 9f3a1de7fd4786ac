import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import type { ClassEntry, Section } from '../../types/records';
import { HomeworkAgenda } from '../agenda/HomeworkAgenda';
import { DrawingDraftNotice } from '../drawing/DrawingDraftNotice';

type SectionNoticesProps = { classEntry: ClassEntry; section: Section };

/** What a section shows above its blocks. */
export function SectionNotices({ classEntry, section }: SectionNoticesProps): ReactElement {
  return (
    <View style={styles.notices}>
      {section === 'homework' && <HomeworkAgenda classEntry={classEntry} />}
      <DrawingDraftNotice target={{ classId: classEntry.id, section }} />
      {/* The gap before this empty view is the bottom margin, so there is none without a notice. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md, paddingHorizontal: spacing.md },
});
