import { createHash } from 'node:crypto';

import { createErrorResponse, createResponse, type ServerRequest } from './http';

type StoredFile = { mime: string; sizeBytes: number; bytes: Buffer };

/** One account's files, and the routes under /backup/media. */
export class InMemoryMedia {
  readonly files = new Map<string, StoredFile>();

  isComplete(fileId: string) {
    const file = this.files.get(fileId);
    return file !== undefined && file.bytes.length === file.sizeBytes;
  }

  countBytes() {
    return [...this.files.values()].reduce((total, file) => total + file.sizeBytes, 0);
  }

  getStatus(fileId: string) {
    const file = this.files.get(fileId);
    if (!file) return createResponse(404);
    const headers = {
      'upload-offset': String(file.bytes.length),
      'upload-length': String(file.sizeBytes),
    };
    return { ...createResponse(200), headers };
  }

  receiveChunk(
    fileId: string,
    { headers, body }: ServerRequest,
    limits: { maxFileBytes: number; maxAccountBytes: number },
  ) {
    const range = /^bytes (\d+)-\d+\/(\d+)$/.exec(headers['content-range'] ?? '');
    const offset = Number(range?.[1] ?? 0);
    const sizeBytes = Number(range?.[2] ?? body.length);
    const digest = `sha-256=:${createHash('sha256').update(body).digest('base64')}:`;
    const mime = headers['content-type'] ?? '';
    const file = this.files.get(fileId) ?? { mime, sizeBytes, bytes: Buffer.alloc(0) };

    if (sizeBytes > limits.maxFileBytes) {
      return createErrorResponse(413, 'file_too_large', { limit: limits.maxFileBytes });
    }
    if (!this.files.has(fileId) && this.countBytes() + sizeBytes > limits.maxAccountBytes) {
      return createErrorResponse(413, 'quota_exceeded', { limit: limits.maxAccountBytes });
    }
    if (offset > file.bytes.length) {
      return createErrorResponse(409, 'offset_mismatch', { receivedBytes: file.bytes.length });
    }
    if ((headers['content-digest'] ?? digest) !== digest) {
      return createErrorResponse(400, 'digest_mismatch');
    }

    const bytes = Buffer.concat([file.bytes, body.subarray(file.bytes.length - offset)]);
    this.files.set(fileId, { ...file, bytes });
    return this.isComplete(fileId)
      ? createResponse(200, { remoteId: fileId })
      : createResponse(202, { receivedBytes: bytes.length });
  }

  /** Also serves thumbnails, which here are the image itself. */
  download(fileId: string, { headers }: ServerRequest) {
    const file = this.files.get(fileId);
    if (!file || !this.isComplete(fileId)) return createErrorResponse(404, 'not_found');
    const range = /^bytes=(\d+)-(\d+)$/.exec(headers.range ?? '');
    return {
      status: range ? 206 : 200,
      headers: { 'content-type': file.mime },
      body: range ? file.bytes.subarray(Number(range[1]), Number(range[2]) + 1) : file.bytes,
    };
  }
}
