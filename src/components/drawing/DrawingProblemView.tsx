import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../config/icons';
import type { DrawingProblem } from '../../services/drawing/openDrawing';
import { useGetMediaFileQuery } from '../../store/endpoints/mediaFiles';
import { RemoteFileNotice } from '../backup/RemoteFileNotice';
import { Button } from '../Button';
import { StatusView } from '../StatusView';

const PROBLEM_ICONS: Record<DrawingProblem['status'], IconName> = {
  unknownVersion: 'arrow-up-circle',
  invalid: 'alert',
  photoMissing: 'image',
  photoRemote: 'cloud-download',
};

type DrawingProblemViewProps = { problem: DrawingProblem; onPhotoDownloaded: () => void };

/** Stands in for the editor, so that a drawing that did not load in full is never overwritten. */
export function DrawingProblemView({
  problem,
  onPhotoDownloaded,
}: DrawingProblemViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remoteFileId = problem.status === 'photoRemote' ? problem.fileId : null;
  const { currentData: photo } = useGetMediaFileQuery(remoteFileId ?? skipToken);
  const isDownloaded = photo?.file.state === 'stored';

  useEffect(() => {
    if (isDownloaded) {
      onPhotoDownloaded();
    }
  }, [isDownloaded, onPhotoDownloaded]);

  return (
    <StatusView
      icon={PROBLEM_ICONS[problem.status]}
      title={t(`drawing.problems.${problem.status}.title`)}
      message={t(`drawing.problems.${problem.status}.message`)}
      testID="drawing-problem"
    >
      {remoteFileId && <RemoteFileNotice fileId={remoteFileId} />}
      <Button label={t('common.back')} variant="tinted" onPress={() => navigation.goBack()} />
    </StatusView>
  );
}
