import type { ReactElement } from 'react';

import { AccentProvider } from '../../context/AppThemeContext';
import { useActor } from '../../hooks/useActor';
import type { ClassWithFolder } from '../../types/notebook';
import type { Section } from '../../types/records';
import { RecordingBar } from '../audio/RecordingBar';
import { TeacherEntryBar } from '../teacher/TeacherEntryBar';
import { BlockToolbar } from './BlockToolbar';

type ClassFooterProps = ClassWithFolder & { section: Section };

export function ClassFooter({ classEntry, folder, section }: ClassFooterProps): ReactElement {
  const classId = classEntry.id;
  const actor = useActor(classId);

  function renderBar(): ReactElement {
    if (actor.role === 'teacher') {
      // On every tab, so that a teacher can answer the homework that is on screen.
      return (
        <AccentProvider color="purple">
          <BlockToolbar target={{ classId, section: 'teacher' }} />
        </AccentProvider>
      );
    }
    if (section === 'teacher') {
      return <TeacherEntryBar classEntry={classEntry} folder={folder} />;
    }
    return <BlockToolbar target={{ classId, section }} />;
  }

  return (
    <>
      <RecordingBar />
      {renderBar()}
    </>
  );
}
