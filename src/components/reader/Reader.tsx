import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppTheme } from '../../context/AppThemeContext';
import { useReadAloud } from '../../hooks/useReadAloud';
import { useShowError } from '../../hooks/useShowError';
import { useSetFolderPreferencesMutation } from '../../store/endpoints/folders';
import { useAppSelector } from '../../store/hooks';
import type { ClassWithFolder } from '../../types/notebook';
import type { Language } from '../../types/records';
import type { RootParamList } from '../../types/routes';
import type { Sentence } from '../../utils/speech/sentences';
import { IconButton } from '../IconButton';
import { NoticeArea } from '../notes/NoticeArea';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ReaderControls } from './ReaderControls';
import { SentenceList } from './SentenceList';

type ReaderProps = ClassWithFolder & { params: RootParamList['Reader']; sentences: Sentence[] };

export function Reader({ params, sentences, classEntry, folder }: ReaderProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useAppTheme();
  const showError = useShowError();
  const [setFolderPreferences] = useSetFolderPreferencesMutation();
  const appLanguage = useAppSelector((state) => state.settings.language);
  const language = folder.speechLanguage ?? appLanguage;
  const readAloud = useReadAloud(sentences, language, params.startsSpeaking);
  const [showsZoomButtons, setShowsZoomButtons] = useState(!params.startsSpeaking);
  const sectionName = t(`common.sections.${params.target.section}`);

  function changeLanguage(speechLanguage: Language): void {
    setFolderPreferences({ folderId: folder.id, preferences: { speechLanguage } })
      .unwrap()
      .catch(showError);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common.className', { number: classEntry.number })}
          subtitle={isLargeText ? undefined : `${folder.name} · ${sectionName}`}
          leading="close"
          actions={
            <IconButton
              icon="text"
              label={t('reader.zoomButtons')}
              variant={showsZoomButtons ? 'tinted' : 'plain'}
              aria-expanded={showsZoomButtons}
              onPress={() => setShowsZoomButtons(!showsZoomButtons)}
              testID="reader-zoom-toggle"
            />
          }
        />
      }
      footer={
        <ReaderControls
          readAloud={readAloud}
          sentenceCount={sentences.length}
          language={language}
          onLanguageChange={changeLanguage}
        />
      }
      testID="reader-screen"
    >
      <SentenceList
        sentences={sentences}
        readAloud={readAloud}
        showsBlockKinds={params.blockId === undefined}
        showsZoomButtons={showsZoomButtons}
      />
      {readAloud.problem && (
        <NoticeArea>
          <Notice
            tone={readAloud.problem === 'noVoice' ? 'warning' : 'danger'}
            icon="volume-mute"
            title={t(`reader.problems.${readAloud.problem}.title`)}
            message={t(`reader.problems.${readAloud.problem}.message`)}
            onDismiss={readAloud.dismissProblem}
            testID="reader-problem"
          />
        </NoticeArea>
      )}
    </Screen>
  );
}
