import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { readJson, type ServerRequest, type ServerResponse } from '../test/backupServer/http';
import { InMemoryBackupServer } from '../test/backupServer/InMemoryBackupServer';
import type { RunningServer } from '../test/backupServer/startRealServer';
import { test as serverTest } from './support/backupServer';

// The app's tests trust the in-memory server, so both servers must pass every test here.

type Target = {
  send(request: ServerRequest): Promise<ServerResponse>;
  readCode(email: string): Promise<string>;
};

function connectInMemory(): Target {
  const server = new InMemoryBackupServer();
  return {
    send: async (request) => (await server.handle(request))!,
    readCode: async (email) => server.codes.get(email) ?? '',
  };
}

function connectOverHttp({ apiUrl, readCode }: RunningServer): Target {
  return {
    readCode,
    async send({ method, path, headers, body }) {
      const init = { method, headers, body: body.length > 0 ? new Uint8Array(body) : undefined };
      const response = await fetch(apiUrl + path, init);
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: Buffer.from(await response.arrayBuffer()),
      };
    },
  };
}

function createClient(target: Target, token = '') {
  return async (route: string, content?: object, headers: Record<string, string> = {}) => {
    const [method = '', path = ''] = route.split(' ');
    const body = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content) ?? '');
    const response = await target.send({
      method,
      path,
      body,
      headers: {
        'content-type': Buffer.isBuffer(content) ? 'video/mp4' : 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = response.headers['content-type'] === 'application/json' && method !== 'HEAD';
    return { ...response, json: isJson ? readJson(response) : null };
  };
}

async function signIn(target: Target, email = `${randomUUID()}@example.com`) {
  const call = createClient(target);
  await call('POST /auth/request-code', { email });
  const { json } = await call('POST /auth/verify', { email, code: await target.readCode(email) });
  return createClient(target, json.token);
}

function createFolderWrite(fields: object = {}) {
  const data = { name: 'Maths', color: 'blue', speechLanguage: null, teacherLabel: null };
  const times = { createdAt: 1, updatedAt: 1, deletedAt: null, purgedAt: null };
  const ids = { id: randomUUID(), writeId: randomUUID(), baseRevision: null };
  return { type: 'folder', schemaVersion: 1, ...ids, ...times, data, ...fields };
}

function createVideoWrite(fileId: string) {
  const details = { posterFileId: null, durationSec: 1, width: null, height: null, caption: null };
  return createFolderWrite({
    type: 'block',
    data: {
      classId: randomUUID(),
      section: 'general',
      position: 1,
      authorRole: 'student',
      teacherLabel: null,
      contentVersion: randomUUID(),
      conflictOfId: null,
      content: { kind: 'video', fileId, ...details },
      files: [{ id: fileId, mime: 'video/mp4', sizeBytes: 10 }],
    },
  });
}

for (const serverName of ['in-memory', 'real']) {
  const test = serverTest.extend<{ target: Target; call: ReturnType<typeof createClient> }>({
    target: ({ server }, provide) =>
      provide(serverName === 'real' ? connectOverHttp(server) : connectInMemory()),
    call: async ({ target }, provide) => provide(await signIn(target)),
  });

  test.describe(`the ${serverName} server`, () => {
    test('accepts a code once, and no other code', async ({ target }) => {
      const call = createClient(target);
      const email = `${randomUUID()}@example.com`;
      expect((await call('POST /auth/request-code', { email })).status).toBe(204);
      const code = await target.readCode(email);
      const wrongCode = code === '000000' ? '000001' : '000000';

      const statuses = [];
      for (const candidate of [wrongCode, code, code]) {
        statuses.push((await call('POST /auth/verify', { email, code: candidate })).status);
      }

      expect(statuses).toEqual([401, 200, 401]);
    });

    test('refreshes a token that keeps working', async ({ target, call }) => {
      const { json } = await call('POST /auth/refresh');

      expect((await createClient(target, json.token)('GET /backup/usage')).status).toBe(200);
    });

    for (const route of ['POST /auth/sign-out', 'DELETE /account']) {
      test(`refuses the token after ${route}`, async ({ call }) => {
        expect((await call(route)).status).toBe(204);
        expect((await call('GET /backup/changes?since=')).status).toBe(401);
      });
    }

    test('returns a record with its revision and earlier writes', async ({ call }) => {
      const first = createFolderWrite();
      const { baseRevision, ...second } = createFolderWrite({ id: first.id, baseRevision: 1 });
      await call('POST /backup/changes', { records: [first] });
      await call('POST /backup/changes', { records: [{ ...second, baseRevision }] });

      expect((await call('GET /backup/changes?since=')).json).toEqual({
        records: [{ ...second, revision: 2, ancestorWriteIds: [first.writeId] }],
        cursor: expect.any(String),
        hasMore: false,
      });
    });

    test('accepts a repeated writeId and refuses a stale baseRevision', async ({ call }) => {
      const write = createFolderWrite();
      const results = [];
      for (const record of [write, write, createFolderWrite({ id: write.id })]) {
        results.push(...(await call('POST /backup/changes', { records: [record] })).json.results);
      }

      expect(results).toMatchObject([
        { status: 'accepted', revision: 1 },
        { status: 'accepted', revision: 1 },
        { status: 'stale_revision', current: { writeId: write.writeId } },
      ]);
    });

    test('rejects an unknown schemaVersion without failing the batch', async ({ call }) => {
      const records = [createFolderWrite({ schemaVersion: 2 }), createFolderWrite()];

      expect((await call('POST /backup/changes', { records })).json.results).toMatchObject([
        { status: 'rejected', code: 'unsupported_schema_version' },
        { status: 'accepted' },
      ]);
    });

    test('advances only a cursor that was the latest', async ({ call }) => {
      const { cursor } = (await call('GET /backup/changes?since=')).json;

      const first = await call('POST /backup/changes', { records: [createFolderWrite()], cursor });
      const since = encodeURIComponent(first.json.cursor);
      const page = await call(`GET /backup/changes?since=${since}`);
      const second = await call('POST /backup/changes', { records: [createFolderWrite()], cursor });

      expect(page.json.records).toEqual([]);
      expect(second.json.cursor).toBeNull();
    });

    test('pages through more than 500 records', async ({ call }) => {
      for (const length of [500, 1]) {
        const records = Array.from({ length }, () => createFolderWrite());
        await call('POST /backup/changes', { records });
      }

      const { json: first } = await call('GET /backup/changes?since=');
      const since = encodeURIComponent(first.cursor);
      const { json: second } = await call(`GET /backup/changes?since=${since}`);

      expect([first.records.length, first.hasMore]).toEqual([500, true]);
      expect([second.records.length, second.hasMore]).toEqual([1, false]);
    });

    test("refuses another account's cursor", async ({ target, call }) => {
      const { cursor } = (await (await signIn(target))('GET /backup/changes?since=')).json;
      const refusal = { status: 409, json: { code: 'foreign_cursor' } };

      const since = encodeURIComponent(cursor);
      expect(await call(`GET /backup/changes?since=${since}`)).toMatchObject(refusal);
      const batch = { records: [createFolderWrite()], cursor };
      expect(await call('POST /backup/changes', batch)).toMatchObject(refusal);
    });

    test('accepts a block only after its file', async ({ call }) => {
      const fileId = randomUUID();
      const write = createVideoWrite(fileId);

      const refusal = await call(`PUT /backup/blocks/${write.id}`, write);
      await call(`PUT /backup/media/${fileId}`, randomBytes(10));
      const acceptance = await call(`PUT /backup/blocks/${write.id}`, write);

      expect(refusal).toMatchObject({
        status: 409,
        json: { code: 'media_missing', missingFileIds: [fileId] },
      });
      expect(acceptance.json).toEqual({ remoteId: write.id, revision: 1 });
    });

    test('resumes an upload in chunks and serves a range of it', async ({ call }) => {
      const fileId = randomUUID();
      const path = `/backup/media/${fileId}`;
      const bytes = randomBytes(10);
      const putRange = (first: number, last: number) =>
        call(`PUT ${path}`, bytes.subarray(first, last + 1), {
          'content-range': `bytes ${first}-${last}/10`,
        });

      expect((await call(`HEAD ${path}`)).status).toBe(404);
      expect(await putRange(0, 3)).toMatchObject({ status: 202, json: { receivedBytes: 4 } });
      expect(await putRange(0, 3)).toMatchObject({ status: 202, json: { receivedBytes: 4 } });
      expect(await putRange(6, 9)).toMatchObject({ status: 409, json: { receivedBytes: 4 } });
      expect((await call(`HEAD ${path}`)).headers['upload-offset']).toBe('4');
      expect(await putRange(4, 9)).toMatchObject({ status: 200, json: { remoteId: fileId } });
      const download = await call(`GET ${path}`, undefined, { range: 'bytes=2-7' });
      expect([download.status, download.body]).toEqual([206, bytes.subarray(2, 8)]);
    });

    test('refuses a chunk with a wrong digest', async ({ call }) => {
      const digest = createHash('sha256').update('other').digest('base64');
      const headers = { 'content-digest': `sha-256=:${digest}:` };

      const response = await call(`PUT /backup/media/${randomUUID()}`, randomBytes(10), headers);

      expect(response).toMatchObject({ status: 400, json: { code: 'digest_mismatch' } });
    });

    test('refuses a file past the size limit', async ({ call }) => {
      const { maxFileBytes } = (await call('GET /backup/usage')).json;
      const headers = { 'content-range': `bytes 0-9/${maxFileBytes + 1}` };

      const response = await call(`PUT /backup/media/${randomUUID()}`, randomBytes(10), headers);

      expect(response).toMatchObject({ status: 413, json: { code: 'file_too_large' } });
    });
  });
}
