import { randomInt, randomUUID } from 'node:crypto';

import type { ApiSchema } from '../../src/types/api';
import {
  createErrorResponse,
  createResponse,
  readJson,
  type ServerRequest,
  type ServerResponse,
} from './http';
import { InMemoryNotebook } from './InMemoryNotebook';

type Account = { userId: string; notebook: InMemoryNotebook };
type DeviceSession = Account & { email: string; sockets: Set<(message: string) => void> };

export type Fault = {
  /** Tested against "METHOD /path". */
  route: RegExp;
  /** The number of matching requests to let through first. */
  skipCount?: number;
  /** The number of requests to affect. The default is all. */
  count?: number;
  /** Holds the request until this settles. */
  delayUntil?: Promise<unknown>;
  /** Replaces the response, without handling the request. */
  response?: ServerResponse;
  /** A dropped response follows a request that was handled. */
  drop?: 'request' | 'response';
};

/** The backup API in memory. It can be set to delay, fail or refuse. */
export class InMemoryBackupServer {
  /** "METHOD /path" for each request, in order. */
  readonly requestLog: string[] = [];
  /** The last code that was sent to each address. */
  readonly codes = new Map<string, string>();
  /** Records that the server rejects as invalid. */
  readonly refusedIds = new Set<string>();
  readonly limits = { pageSize: 500, maxFileBytes: 2e9, maxAccountBytes: 20e9 };
  faults: Fault[] = [];
  private readonly accounts = new Map<string, Account>();
  private readonly sessions = new Map<string, DeviceSession>();

  getNotebook(email: string) {
    return this.getAccount(email).notebook;
  }

  /** Loses the account's records and files, and keeps its sessions. */
  resetNotebook(email: string) {
    const notebook = new InMemoryNotebook();
    this.getAccount(email).notebook = notebook;
    this.listSessions(email).forEach((session) => (session.notebook = notebook));
  }

  revokeSessions(email: string) {
    [...this.sessions]
      .filter(([, session]) => session.email === email)
      .forEach(([token]) => this.sessions.delete(token));
  }

  /** Returns a function that closes the socket, or null for an unknown token. */
  openSocket(token: string, send: (message: string) => void) {
    const session = this.sessions.get(token);
    if (!session) return null;
    session.sockets.add(send);
    send(JSON.stringify({ type: 'revision', cursor: session.notebook.getCursor() }));
    return () => session.sockets.delete(send);
  }

  /** Resolves null when the connection is dropped. */
  async handle(request: ServerRequest): Promise<ServerResponse | null> {
    const route = `${request.method} ${request.path.split('?')[0]}`;
    this.requestLog.push(route);
    const fault = this.takeFault(route);
    await fault?.delayUntil;
    if (fault?.drop === 'request') return null;
    const response = fault?.response ?? this.dispatch(route, request);
    return fault?.drop === 'response' ? null : response;
  }

  private takeFault(route: string) {
    const fault = this.faults.find((other) => other.count !== 0 && other.route.test(route));
    if (fault?.skipCount) {
      fault.skipCount -= 1;
      return undefined;
    }
    if (fault?.count) fault.count -= 1;
    return fault;
  }

  private dispatch(route: string, request: ServerRequest) {
    if (route === 'POST /auth/request-code') return this.requestCode(readJson(request));
    if (route === 'POST /auth/verify') return this.verifyCode(readJson(request));

    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    const session = this.sessions.get(token);
    if (!session) return createErrorResponse(401, token ? 'invalid_token' : 'not_authenticated');

    const previousCursor = session.notebook.getCursor();
    const response = route.includes(' /backup/')
      ? this.dispatchBackup(route, request, session.notebook)
      : this.dispatchAccount(route, token, session);
    const cursor = session.notebook.getCursor();
    if (cursor !== previousCursor) {
      this.listSessions(session.email)
        .flatMap((other) => (other === session ? [] : [...other.sockets]))
        .forEach((send) => send(JSON.stringify({ type: 'revision', cursor })));
    }
    return response;
  }

  private dispatchAccount(route: string, token: string, { userId, email }: DeviceSession) {
    switch (route) {
      case 'POST /auth/refresh':
        return createResponse(200, { token, userId });
      case 'POST /auth/sign-out':
        this.sessions.delete(token);
        return createResponse(204);
      case 'DELETE /account':
        this.revokeSessions(email);
        this.accounts.delete(email);
        return createResponse(204);
      default:
        return createErrorResponse(404, 'not_found');
    }
  }

  private dispatchBackup(route: string, request: ServerRequest, notebook: InMemoryNotebook) {
    const id = /[0-9a-f-]{36}/.exec(route)?.[0] ?? '{id}';
    switch (route.replace(id, '{id}')) {
      case 'GET /backup/changes': {
        const since = new URLSearchParams(request.path.split('?')[1]).get('since') ?? '';
        const revision = notebook.getRevision(since);
        return revision < 0
          ? createErrorResponse(409, 'foreign_cursor')
          : createResponse(200, notebook.listChanges(revision, this.limits.pageSize));
      }
      case 'POST /backup/changes':
        return this.writeBatch(notebook, readJson(request));
      case 'PUT /backup/blocks/{id}':
        return this.writeBlock(notebook, readJson(request));
      case 'PUT /backup/media/{id}':
        return notebook.media.receiveChunk(id, request, this.limits);
      case 'HEAD /backup/media/{id}':
        return notebook.media.getStatus(id);
      case 'GET /backup/media/{id}':
      case 'GET /backup/media/{id}/thumbnail':
        return notebook.media.download(id, request);
      case 'GET /backup/usage':
        return createResponse(200, {
          usedBytes: notebook.media.countBytes(),
          limitBytes: this.limits.maxAccountBytes,
          maxFileBytes: this.limits.maxFileBytes,
          maxRecordBytes: 16 * 2 ** 20,
          maxBatchBytes: 32 * 2 ** 20,
        } satisfies ApiSchema<'Usage'>);
      default:
        return createErrorResponse(404, 'not_found');
    }
  }

  private requestCode({ email }: ApiSchema<'CodeRequest'>) {
    this.codes.set(normalizeEmail(email), String(randomInt(100_000, 1_000_000)));
    return createResponse(204);
  }

  private verifyCode(verification: ApiSchema<'CodeVerification'>) {
    const email = normalizeEmail(verification.email);
    if (this.codes.get(email) !== verification.code) {
      return createErrorResponse(401, 'invalid_code');
    }
    this.codes.delete(email);
    const account = this.getAccount(email);
    const token = randomUUID();
    this.sessions.set(token, { ...account, email, sockets: new Set() });
    return createResponse(200, { token, userId: account.userId });
  }

  private writeBatch(notebook: InMemoryNotebook, { records, cursor = '' }: ApiSchema<'Batch'>) {
    const revision = notebook.getRevision(cursor);
    if (revision < 0) return createErrorResponse(409, 'foreign_cursor');
    const wasLatest = revision === notebook.getRevision(notebook.getCursor());
    const results = records.map((record) => this.writeRecord(notebook, record));
    return createResponse(200, { results, cursor: wasLatest ? notebook.getCursor() : null });
  }

  private writeBlock(notebook: InMemoryNotebook, write: ApiSchema<'BlockWrite'>) {
    const result = this.writeRecord(notebook, write);
    if (result.status === 'accepted') {
      return createResponse(200, { remoteId: result.id, revision: result.revision });
    }
    if (result.status === 'rejected') return createErrorResponse(400, result.code);
    const { id, status, ...fields } = result;
    return createErrorResponse(409, status, fields);
  }

  private writeRecord(
    notebook: InMemoryNotebook,
    write: ApiSchema<'RecordWrite'>,
  ): ApiSchema<'WriteResult'> {
    if (write.schemaVersion === 1 && !this.refusedIds.has(write.id)) return notebook.write(write);
    const code = write.schemaVersion === 1 ? 'invalid' : 'unsupported_schema_version';
    return { id: write.id, status: 'rejected', code, detail: code };
  }

  private getAccount(email: string) {
    const account = this.accounts.get(email) ?? {
      userId: randomUUID(),
      notebook: new InMemoryNotebook(),
    };
    this.accounts.set(email, account);
    return account;
  }

  private listSessions(email: string) {
    return [...this.sessions.values()].filter((session) => session.email === email);
  }
}

function normalizeEmail(email: string) {
  return email.trim().toLowerCase();
}
