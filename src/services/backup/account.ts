import { differenceInDays } from 'date-fns/differenceInDays';

import { defineDeviceValue } from '../../db/repositories/deviceValues';
import {
  postSignOut,
  postTokenRefresh,
  sendAccountDeletion,
} from '../../lib/backupApi/accountRequests';
import type { Connection } from '../../lib/backupApi/jsonClient';
import type { BackupAccount } from '../../types/backup';
import type { ServiceContext } from '../ServiceContext';
import { resetServerState } from './serverState';

const TOKEN_REFRESH_AGE_DAYS = 7;

/** The account that the sync state belongs to. It stays after sign-out. */
export const storedAccount = defineDeviceValue<BackupAccount>('backupAccount');

export async function loadAccount({
  database,
  adapters,
}: ServiceContext): Promise<BackupAccount | null> {
  const account = await database.read(storedAccount.get);
  // A transfer to a new phone copies the database and not the keystore.
  const isTokenMissing =
    account?.status === 'signedIn' &&
    (await adapters.secureStorage.getItem('backupToken')) === null;
  return isTokenMissing ? { ...account, status: 'expired' } : account;
}

export async function updateAccount(
  context: ServiceContext,
  changes: Partial<BackupAccount>,
): Promise<BackupAccount | null> {
  await context.database.write(async (session) => {
    const account = await storedAccount.get(session);
    await storedAccount.set(session, account && { ...account, ...changes });
  });
  return loadAccount(context);
}

/** Returns null without a token, and in a build without an API address. */
export async function openConnection(
  { adapters: { backupTransport: transport, secureStorage } }: ServiceContext,
  signal: AbortSignal = new AbortController().signal,
): Promise<Required<Connection> | null> {
  const token = await secureStorage.getItem('backupToken');
  return transport && token !== null ? { transport, token, signal } : null;
}

export async function refreshOldToken(
  context: ServiceContext,
  connection: Connection,
): Promise<void> {
  const account = await context.database.read(storedAccount.get);
  if (!account || differenceInDays(Date.now(), account.tokenIssuedAt) < TOKEN_REFRESH_AGE_DAYS) {
    return;
  }
  const { token } = await postTokenRefresh(connection);
  await context.adapters.secureStorage.setItem('backupToken', token);
  await updateAccount(context, { tokenIssuedAt: Date.now() });
}

export async function expireSession(context: ServiceContext): Promise<BackupAccount | null> {
  await context.adapters.secureStorage.deleteItem('backupToken');
  return loadAccount(context);
}

/** Signing out works offline, so the request is not awaited and its failure is ignored. */
export function revokeToken(connection: Connection): void {
  postSignOut(connection).catch(() => undefined);
}

export async function signOut(context: ServiceContext): Promise<BackupAccount | null> {
  const connection = await openConnection(context);
  await context.adapters.secureStorage.deleteItem('backupToken');
  if (connection) {
    revokeToken(connection);
  }
  return updateAccount(context, { status: 'signedOut', restorePhase: null });
}

/** Erases the account and its backup on the server. The notebook stays on this phone. */
export async function deleteAccount(
  context: ServiceContext,
  connection: Connection,
): Promise<BackupAccount | null> {
  await sendAccountDeletion(connection);
  await context.adapters.secureStorage.deleteItem('backupToken');
  await context.database.write(resetServerState);
  return updateAccount(context, { status: 'signedOut', restorePhase: null, lastBackupAt: null });
}
