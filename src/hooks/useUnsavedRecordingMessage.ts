import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../store/hooks';

/** Explains why the stopped recording is not saved yet, and what to do. */
export function useUnsavedRecordingMessage(): string {
  const { t } = useTranslation();
  const isStorageFull = useAppSelector((state) => state.recording.saveErrorCode === 'storage_full');
  return t(isStorageFull ? 'audio.unsavedNoSpaceMessage' : 'audio.unsavedMessage');
}
