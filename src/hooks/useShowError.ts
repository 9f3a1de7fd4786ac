import { useCallback } from 'react';

import { playHaptic } from '../lib/haptics';
import { useErrorMessage } from './useErrorMessage';
import { useSnackbar } from './useSnackbar';

/** Returns a function that shows the message of a thrown or RTK Query error in a snackbar. */
export function useShowError(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  const showSnackbar = useSnackbar();

  return useCallback(
    (error) => {
      playHaptic('error');
      showSnackbar({ message: getErrorMessage(error) });
    },
    [getErrorMessage, showSnackbar],
  );
}
