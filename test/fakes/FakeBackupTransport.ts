import axios, { AxiosError, type AxiosAdapter } from 'axios';

import type {
  BackupTransport,
  BinaryRequest,
  SocketHandlers,
} from '../../src/adapters/BackupAdapters';
import { readJson, type ServerRequest } from '../backupServer/http';
import { InMemoryBackupServer } from '../backupServer/InMemoryBackupServer';
import type { FakeNetwork } from './FakeNetwork';

/** Connects the app to an in-memory server. Devices that share a backup share `server`. */
export class FakeBackupTransport implements BackupTransport {
  readonly apiUrl = 'https://backup.test';
  server = new InMemoryBackupServer();

  constructor(private readonly network: FakeNetwork) {}

  readonly jsonAdapter: AxiosAdapter = async (config) => {
    const response = await this.send(
      {
        method: config.method?.toUpperCase() ?? 'GET',
        path: axios.getUri(config),
        headers: config.headers.toJSON(true) as Record<string, string>,
        body: Buffer.from(config.data ?? ''),
      },
      config.signal as AbortSignal | undefined,
      config.timeout,
    );
    if (!response) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const isJson = response.headers['content-type'] === 'application/json';
    const data = isJson ? readJson(response) : response.body.toString();
    const result = { ...response, statusText: '', data, config };
    if (config.validateStatus?.(response.status)) return result;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, result);
  };

  async fetchBinary(url: string, { method, headers, body, signal }: BinaryRequest) {
    const request = { method, path: url, headers, body: Buffer.from(body ?? []) };
    const response = await this.send(request, signal);
    if (!response) throw new TypeError('fetch failed');
    return {
      status: response.status,
      headers: { get: (name: string) => response.headers[name.toLowerCase()] ?? null },
      arrayBuffer: async () => new Uint8Array(response.body).buffer,
    };
  }

  openSocket(_url: string, protocols: string[], { onMessage, onClose }: SocketHandlers) {
    const token = protocols[1]?.replace('bearer.', '') ?? '';
    const closeSocket = this.server.openSocket(token, onMessage);
    if (!closeSocket) void Promise.resolve().then(onClose);
    return () => {
      closeSocket?.();
      onClose();
    };
  }

  /** Resolves null when there is no response: offline, dropped, aborted or timed out. */
  private async send(request: ServerRequest, signal?: AbortSignal, timeoutMs?: number) {
    if (!this.network.status.isConnected || signal?.aborted) return null;
    const path = request.path.replace(this.apiUrl, '');
    const headers = Object.fromEntries(
      Object.entries(request.headers).map(([name, value]) => [name.toLowerCase(), value]),
    );

    let abandon = () => {};
    const abandonment = new Promise<null>((resolve) => (abandon = () => resolve(null)));
    const timer = timeoutMs ? setTimeout(abandon, timeoutMs) : undefined;
    signal?.addEventListener('abort', abandon);
    try {
      return await Promise.race([this.server.handle({ ...request, path, headers }), abandonment]);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abandon);
    }
  }
}
