import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const HOST = '127.0.0.1';
const WAIT_TIMEOUT_MS = 120_000;

const CLEAN_UP_SCRIPT = `
import os, sys, psycopg, redis
with psycopg.connect(os.environ["DATABASE_URL"], dbname="postgres", autocommit=True) as connection:
    connection.execute(f"drop database if exists {sys.argv[1]} with (force)")
client = redis.from_url(os.environ["REDIS_URL"])
for key in client.scan_iter(f"{sys.argv[1]}:*"):
    client.delete(key)
`;

export type RunningServer = {
  apiUrl: string;
  /** Waits for the next sign-in email to `email`, and returns its code. */
  readCode(email: string): Promise<string>;
  stop(): Promise<void>;
};

/**
 * Starts the Django API and a Celery worker with their own database, media directory and SMTP
 * inbox. They share only the PostgreSQL and Redis servers of DATABASE_URL and REDIS_URL.
 */
export async function startRealServer(): Promise<RunningServer> {
  const name = `pauta_e2e_${randomBytes(4).toString('hex')}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), name));
  const inbox = await startInbox();
  const databaseUrl = new URL(process.env.DATABASE_URL ?? `postgres://${HOST}:5432`);
  databaseUrl.pathname = name;
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      REDIS_URL: process.env.REDIS_URL ?? `redis://${HOST}:6379/0`,
      REDIS_KEY_PREFIX: name,
      MEDIA_ROOT: mediaDirectory,
      S3_BUCKET: '',
      EMAIL_URL: `smtp://${HOST}:${inbox.port}`,
      EMAIL_FROM: 'pauta@example.com',
      SECRET_KEY: randomBytes(40).toString('hex'),
      ALLOWED_HOSTS: HOST,
      REQUIRE_HTTPS: 'false',
      CORS_ORIGIN_REGEX: '^http://(localhost|127[.]0[.]0[.]1)(:[0-9]+)?$',
    },
  };
  const run = promisify(execFile);
  const python = (await run('poetry', ['env', 'info', '--executable'], options)).stdout.trim();
  const processes: ChildProcess[] = [];

  async function stopServer() {
    const runningProcesses = processes.filter(({ exitCode }) => exitCode === null);
    runningProcesses.forEach((child) => child.kill('SIGKILL'));
    await Promise.all(runningProcesses.map((child) => once(child, 'exit')));
    await inbox.close();
    await rm(mediaDirectory, { recursive: true, force: true });
    await run(python, ['-c', CLEAN_UP_SCRIPT, name], options);
  }

  try {
    await run(python, ['manage.py', 'create_database'], options);
    await run(python, ['manage.py', 'migrate'], options);
    const port = await findFreePort();
    for (const command of [
      // A test that blocks its event loop would otherwise reuse a socket that the server has closed.
      `uvicorn config.asgi:application --host ${HOST} --port ${port} --lifespan off --log-level warning --timeout-keep-alive 900`,
      'celery --quiet --app config worker --pool solo --without-mingle --without-gossip --loglevel error',
    ]) {
      processes.push(
        spawn(python, ['-m', ...command.split(' ')], { ...options, stdio: 'inherit' }),
      );
    }
    const apiUrl = `http://${HOST}:${port}`;
    await waitUntil(
      'GET /health',
      async () => (await fetch(`${apiUrl}/health`).catch(() => null))?.ok,
    );
    return { apiUrl, readCode: inbox.readCode, stop: stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}

async function startInbox() {
  const unreadMessages: { email: string; text: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        unreadMessages.push(...envelope.rcptTo.map(({ address }) => ({ email: address, text })));
        callback();
      }, callback);
    },
  });
  await once(server.listen(0, HOST), 'listening');

  return {
    port: (server.server.address() as AddressInfo).port,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
    readCode: (email: string) =>
      waitUntil(`an email to ${email}`, async () => {
        const index = unreadMessages.findIndex((message) => message.email === email);
        return index >= 0 && /^\s*(\d{6})\s*$/m.exec(unreadMessages.splice(index, 1)[0]!.text)?.[1];
      }),
  };
}

async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntil<Value>(subject: string, probe: () => Promise<Value | false | undefined>) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await probe();
    if (value) return value;
    await sleep(100);
  }
  throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting for ${subject}`);
}
