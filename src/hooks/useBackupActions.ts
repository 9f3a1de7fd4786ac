import { backUpNow, restoreBackup } from '../store/backup/thunks';
import { useAppDispatch } from '../store/hooks';
import { useShowError } from './useShowError';

type BackupActions = {
  /** Without `recordId`, it backs up everything. */
  startBackup: (recordId?: string) => void;
  startRestore: () => void;
};

export function useBackupActions(): BackupActions {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  return {
    startBackup: (recordId) => void dispatch(backUpNow(recordId)).catch(showError),
    startRestore: () => void dispatch(restoreBackup()).catch(showError),
  };
}
