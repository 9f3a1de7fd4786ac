import { useEffect, useState } from 'react';

import { reportError } from '../lib/sentry';
import { fetchUsage } from '../store/backup/accountThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { ApiSchema } from '../types/api';

/** Undefined while it loads, and null when the server has not answered. Reloads after each sync. */
export function useUsage(): ApiSchema<'Usage'> | null | undefined {
  const dispatch = useAppDispatch();
  const isSyncing = useAppSelector(({ backup }) => backup.syncProgress !== null);
  const lastBackupAt = useAppSelector(({ backup }) => backup.account?.lastBackupAt);
  const [usage, setUsage] = useState<ApiSchema<'Usage'> | null>();

  useEffect(() => {
    if (!isSyncing) {
      dispatch(fetchUsage()).then(
        (result) => setUsage((previousUsage) => result ?? previousUsage ?? null),
        reportError,
      );
    }
  }, [dispatch, isSyncing, lastBackupAt]);

  return usage;
}
