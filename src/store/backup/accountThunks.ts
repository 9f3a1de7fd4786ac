import { getUsage } from '../../lib/backupApi/accountRequests';
import { getFailureReason } from '../../lib/backupApi/errors';
import type { Connection } from '../../lib/backupApi/jsonClient';
import {
  deleteAccount,
  expireSession,
  openConnection,
  signOut,
} from '../../services/backup/account';
import {
  abandonSignIn,
  completeSignIn,
  requestSignInCode,
  verifySignInCode,
} from '../../services/backup/signIn';
import type { ApiSchema } from '../../types/api';
import type { SignInFailure } from '../../types/backup';
import { accountChanged, syncRequested } from '../backupSlice';
import type { AppThunk } from '../types';
import { networkFailuresRequeued, queueCleared } from '../uploadQueueSlice';
import { restoreBackup } from './thunks';

export function sendSignInCode(email: string): AppThunk<Promise<SignInFailure | null>> {
  return (_dispatch, getState, context) =>
    requestSignInCode(context, email, getState().settings.language);
}

type SignInRequest = {
  email: string;
  code: string;
  restoresAfterSignIn: boolean;
  /** Asked before a notebook that belongs to `previousEmail` is uploaded to this account. */
  confirmAccountChange: (previousEmail: string) => Promise<boolean>;
};

export function signIn({
  email,
  code,
  restoresAfterSignIn,
  confirmAccountChange,
}: SignInRequest): AppThunk<Promise<SignInFailure | 'signedIn' | 'cancelled'>> {
  return async (dispatch, getState, context) => {
    const result = await verifySignInCode(context, email, code);
    if ('failure' in result) {
      return result;
    }
    if (result.previousEmail !== null && !(await confirmAccountChange(result.previousEmail))) {
      abandonSignIn(context, result);
      return 'cancelled';
    }

    const isSameAccount = result.userId === getState().backup.account?.userId;
    const account = await completeSignIn(context, result);
    dispatch(isSameAccount ? networkFailuresRequeued() : queueCleared());
    dispatch(accountChanged(account));
    if (restoresAfterSignIn) {
      await dispatch(restoreBackup());
    } else {
      dispatch(syncRequested());
    }
    return 'signedIn';
  };
}

export function signOutOfBackup(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    dispatch(accountChanged(await signOut(context)));
  };
}

/** Resolves false when the server could not be asked. */
export function deleteBackupAccount(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, context) => {
    const account = await dispatch(callServer((connection) => deleteAccount(context, connection)));
    if (account) {
      dispatch(accountChanged(account));
    }
    return account !== null;
  };
}

export function fetchUsage(): AppThunk<Promise<ApiSchema<'Usage'> | null>> {
  return callServer(getUsage);
}

/** Resolves null when the request fails, and expires the session after a 401. */
function callServer<Result>(
  call: (connection: Connection) => Promise<Result>,
): AppThunk<Promise<Result | null>> {
  return async (dispatch, _getState, context) => {
    try {
      const connection = await openConnection(context);
      return connection && (await call(connection));
    } catch (error) {
      const reason = getFailureReason(error);
      if (reason === 'unauthorized') {
        dispatch(accountChanged(await expireSession(context)));
      } else if (reason !== 'network' && reason !== 'server') {
        throw error;
      }
      return null;
    }
  };
}
