import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { BinaryRequest, BinaryResponse } from '../../adapters/BackupAdapters';
import { TRANSFER_TIMEOUT_MS } from '../../config/backup';
import type { ApiSchema } from '../../types/api';
import type { FileDescriptor } from '../../types/backup';
import { ApiError, hasStatus, NetworkError } from './errors';
import { getAuthorizationHeaders, type Connection } from './jsonClient';

type MediaResponse = Pick<BinaryResponse, 'status' | 'headers'> & { bytes: Uint8Array };

/** Returns the number of bytes that the server has, which is 0 for an unknown file. */
export async function getUploadOffset(connection: Connection, fileId: string): Promise<number> {
  try {
    const { headers } = await requestMedia(connection, fileId, { method: 'HEAD', headers: {} });
    return Number(headers.get('Upload-Offset'));
  } catch (error) {
    if (hasStatus(error, 404)) {
      return 0;
    }
    throw error;
  }
}

/** Returns the number of bytes that the server has afterwards. */
export async function putChunk(
  connection: Connection,
  file: FileDescriptor,
  offset: number,
  body: Uint8Array<ArrayBuffer>,
): Promise<number> {
  const sha256 = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, body));
  const headers = {
    'Content-Type': file.mime,
    'Content-Range': `bytes ${offset}-${offset + body.length - 1}/${file.sizeBytes}`,
    'Content-Digest': `sha-256=:${btoa(String.fromCharCode(...sha256))}:`,
  };
  const response = await requestMedia(connection, file.id, { method: 'PUT', headers, body });
  const result = parseJson(response) as ApiSchema<'StoredFile' | 'UploadProgress'> | null;
  if (!result) {
    throw new NetworkError(getMediaPath(file.id));
  }
  return 'remoteId' in result ? file.sizeBytes : result.receivedBytes;
}

export async function getChunk(
  connection: Connection,
  fileId: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
  const { bytes } = await requestMedia(connection, fileId, { method: 'GET', headers });
  if (bytes.length !== length) {
    throw new NetworkError(getMediaPath(fileId));
  }
  return bytes;
}

export async function getThumbnail(connection: Connection, fileId: string): Promise<Uint8Array> {
  const request = { method: 'GET', headers: {} } as const;
  return (await requestMedia(connection, `${fileId}/thumbnail`, request)).bytes;
}

function getMediaPath(resource: string): string {
  return `/backup/media/${resource}`;
}

async function requestMedia(
  connection: Connection,
  resource: string,
  request: Omit<BinaryRequest, 'signal'>,
): Promise<MediaResponse> {
  const { transport, signal } = connection;
  const path = getMediaPath(resource);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, TRANSFER_TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) {
    abort();
  }

  let response: MediaResponse;
  try {
    const rawResponse = await transport.fetchBinary(transport.apiUrl + path, {
      ...request,
      headers: { ...getAuthorizationHeaders(connection), ...request.headers },
      signal: controller.signal,
    });
    const bytes = await readBody(rawResponse, controller.signal);
    response = { status: rawResponse.status, headers: rawResponse.headers, bytes };
  } catch {
    throw new NetworkError(path);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }

  if (response.status >= 300) {
    throw new ApiError(path, response.status, parseJson(response));
  }
  return response;
}

/** On Android, expo/fetch never settles `arrayBuffer` when the connection drops during the body. */
function readBody(response: BinaryResponse, signal: AbortSignal): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', reject);
    response.arrayBuffer().then((buffer) => resolve(new Uint8Array(buffer)), reject);
  });
}

function parseJson({ bytes }: MediaResponse): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}
