import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../hooks/useDialog';
import {
  useDismissCaptureNoticeMutation,
  useGetCaptureNoticeQuery,
} from '../../store/endpoints/captureNotices';
import type { CaptureNotice } from '../../types/capture';

/** Tells the student what became of a photo or video whose capture was cut short. */
export function CaptureNotices(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { data: notice } = useGetCaptureNoticeQuery();
  const [dismissNotice] = useDismissCaptureNoticeMutation();

  const showNotice = useEffectEvent(async ({ id, kind, target }: CaptureNotice) => {
    // These follow a restart, so the student is no longer in the class.
    const isAfterRestart = ['videoRecovered', 'photosRecovered', 'pickFailed'].includes(kind);
    const choice = await showDialog({
      title: t(`camera.notices.${kind}.title`),
      message: t(`camera.notices.${kind}.message`),
      actions: isAfterRestart ? [{ id: 'open', label: t('camera.notices.openClass') }] : [],
      cancelLabel: t('common.ok'),
    });
    void dismissNotice(id);
    if (choice === 'open') {
      navigation.navigate('Class', target);
    }
  });

  useEffect(() => {
    if (notice) {
      void showNotice(notice);
    }
  }, [notice]);

  return null;
}
