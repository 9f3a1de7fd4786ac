import { hasRecords } from '../../db/repositories/backup/summary';
import { postCodeRequest, postCodeVerification } from '../../lib/backupApi/accountRequests';
import { ApiError, NetworkError } from '../../lib/backupApi/errors';
import type { Connection } from '../../lib/backupApi/jsonClient';
import type { ApiSchema } from '../../types/api';
import type { BackupAccount, SignInFailure } from '../../types/backup';
import type { Language } from '../../types/records';
import type { ServiceContext } from '../ServiceContext';
import { revokeToken, storedAccount } from './account';
import { resetServerState } from './serverState';

export type VerifiedSignIn = ApiSchema<'Credentials'> & {
  email: string;
  /** Set when this phone's notebook was last backed up to another account. */
  previousEmail: string | null;
};

export function requestSignInCode(
  context: ServiceContext,
  email: string,
  language: Language,
): Promise<SignInFailure | null> {
  return callSignInRoute(context, async (connection) => {
    await postCodeRequest(connection, { email }, language);
    return null;
  });
}

/** Checks the code and changes nothing. Follow with `completeSignIn` or `abandonSignIn`. */
export function verifySignInCode(
  context: ServiceContext,
  email: string,
  code: string,
): Promise<SignInFailure | VerifiedSignIn> {
  return callSignInRoute(context, async (connection) => {
    const credentials = await postCodeVerification(connection, { email, code });
    const previousEmail = await context.database.read(async (session) => {
      const account = await storedAccount.get(session);
      return account && account.email !== email && (await hasRecords(session))
        ? account.email
        : null;
    });
    return { ...credentials, email, previousEmail };
  });
}

export async function completeSignIn(
  { database, adapters: { secureStorage } }: ServiceContext,
  { token, userId, email }: VerifiedSignIn,
): Promise<BackupAccount> {
  // The token is stored last, so that a kill never pairs it with another account's sync state.
  await secureStorage.deleteItem('backupToken');
  const account = await database.write(async (session) => {
    const previousAccount = await storedAccount.get(session);
    const isSameAccount = previousAccount?.userId === userId;
    if (!isSameAccount) {
      await resetServerState(session);
    }
    const signedInAccount: BackupAccount = {
      ...(isSameAccount ? previousAccount : { lastBackupAt: null, restorePhase: null }),
      userId,
      email,
      status: 'signedIn',
      tokenIssuedAt: Date.now(),
    };
    await storedAccount.set(session, signedInAccount);
    return signedInAccount;
  });
  await secureStorage.setItem('backupToken', token);
  return account;
}

export function abandonSignIn({ adapters }: ServiceContext, { token }: VerifiedSignIn): void {
  if (adapters.backupTransport) {
    revokeToken({ transport: adapters.backupTransport, token });
  }
}

async function callSignInRoute<Result>(
  { adapters: { backupTransport: transport } }: ServiceContext,
  call: (connection: Connection) => Promise<Result>,
): Promise<Result | SignInFailure> {
  try {
    return transport ? await call({ transport }) : { failure: 'unreachable' };
  } catch (error) {
    if (error instanceof NetworkError) {
      return { failure: 'unreachable' };
    }
    if (!(error instanceof ApiError)) {
      throw error;
    }
    switch (error.status) {
      case 400:
        return { failure: 'invalid_email' };
      case 401:
        return { failure: 'invalid_code' };
      case 429:
        return { failure: 'rate_limited', retryAfterSec: error.retryAfterSec };
      default:
        return { failure: 'unreachable' };
    }
  }
}
