import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

import type { BackupTransport } from '../../adapters/BackupAdapters';
import { TRANSFER_TIMEOUT_MS } from '../../config/backup';
import { ApiError, NetworkError } from './errors';

export type Connection = { transport: BackupTransport; token?: string; signal?: AbortSignal };

export function getAuthorizationHeaders({ token }: Connection): Record<string, string> {
  return token === undefined ? {} : { Authorization: `Bearer ${token}` };
}

/** Throws `ApiError` or `NetworkError`. An axios error would carry the token and the request body. */
export async function requestJson<Body>(
  connection: Connection,
  config: AxiosRequestConfig & { url: string },
): Promise<Body> {
  try {
    const response = await axios.request<Body>({
      adapter: connection.transport.jsonAdapter,
      baseURL: connection.transport.apiUrl,
      signal: connection.signal,
      timeout: TRANSFER_TIMEOUT_MS,
      ...config,
      headers: { ...getAuthorizationHeaders(connection), ...config.headers },
    });
    // axios returns a body that is not JSON, such as a Wi-Fi login page, as a string.
    if (typeof response.data === 'string' && response.status !== 204) {
      throw new NetworkError(config.url);
    }
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }
    const { response } = error;
    throw response?.status
      ? new ApiError(config.url, response.status, response.data, response.headers['retry-after'])
      : new NetworkError(config.url);
  }
}
