import { INTERACTIVE_TIMEOUT_MS } from '../../config/backup';
import type { ApiSchema } from '../../types/api';
import type { Language } from '../../types/records';
import { requestJson, type Connection } from './jsonClient';

const timeout = INTERACTIVE_TIMEOUT_MS;

export function postCodeRequest(
  connection: Connection,
  data: ApiSchema<'CodeRequest'>,
  language: Language,
): Promise<void> {
  const headers = { 'Accept-Language': language };
  return requestJson(connection, {
    method: 'POST',
    url: '/auth/request-code',
    data,
    headers,
    timeout,
  });
}

export function postCodeVerification(
  connection: Connection,
  data: ApiSchema<'CodeVerification'>,
): Promise<ApiSchema<'Credentials'>> {
  return requestJson(connection, { method: 'POST', url: '/auth/verify', data, timeout });
}

export function postTokenRefresh(connection: Connection): Promise<ApiSchema<'Credentials'>> {
  return requestJson(connection, { method: 'POST', url: '/auth/refresh', timeout });
}

export function postSignOut(connection: Connection): Promise<void> {
  return requestJson(connection, { method: 'POST', url: '/auth/sign-out', timeout });
}

export function sendAccountDeletion(connection: Connection): Promise<void> {
  return requestJson(connection, { method: 'DELETE', url: '/account', timeout });
}

export function getUsage(connection: Connection): Promise<ApiSchema<'Usage'>> {
  return requestJson(connection, { url: '/backup/usage', timeout });
}
